import { range } from 'es-toolkit';
import { createMemoryMediaStore } from '../../../../test/support/memoryMediaStore';
import { buildReading } from '../../../../test/support/readingFixtures';
import { toHistoryPoint } from '../../domain/readings/historyPoints';
import { registerPorts } from '../ports.service';
import {
  appendHistoryPoint,
  listHistoryFileKeys,
  MAX_SAVED_POINT_COUNT,
  readHistoryPoints,
} from './historyFiles.service';

const POINT = toHistoryPoint(buildReading());

let mediaStore;

beforeEach(() => {
  mediaStore = createMemoryMediaStore();
  registerPorts({ mediaStore });
});

async function writeHistory(pointCount) {
  const location = { id: 'UT12345678', userId: 'user' };
  for (const index of range(pointCount)) {
    await appendHistoryPoint({ ...location, savedPointCount: index }, { ...POINT, at: index });
  }
  return { ...location, savedPointCount: pointCount };
}

async function readTimes(location, pointCount) {
  return (await readHistoryPoints(location, pointCount)).map(({ at }) => at);
}

test('reads the newest points across files', async () => {
  expect(await readTimes(await writeHistory(250), 150)).toEqual(range(100, 250));
});

test('overwrites the oldest file once the ring is full', async () => {
  const pointCount = MAX_SAVED_POINT_COUNT + 250;

  const location = await writeHistory(pointCount);

  expect(await readTimes(location)).toEqual(range(250, pointCount));
  expect([...mediaStore.bytesByKey.keys()].sort()).toEqual(listHistoryFileKeys(location).sort());
});

test('a corrupt line costs only its own point', async () => {
  const location = await writeHistory(3);
  mediaStore.bytesByKey.get(listHistoryFileKeys(location)[0]).fill(0, 0, 10);

  expect(await readTimes(location)).toEqual([1, 2]);
});
