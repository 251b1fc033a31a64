import { range } from 'es-toolkit';
import { createByteSource, listColumns } from '../../../../test/support/logFixtures';
import { startOutboxHarness } from '../../../../test/support/outboxHarness';
import { createTaskRunner } from '../../services/scheduling/taskRunner.service';
import { listRecords } from '../records/recordStore';
import { cancelLogImport, importLog } from './logImportStore';
import { loadLogAnalysis, loadLogTable } from './logLoading';
import { deleteLog, logStore } from './logStore';

let harness;
let mediaStore;

function createInput(sinrValuesDb: number[]) {
  const rows = sinrValuesDb.map((sinrDb, index) => `${1741957200 + index},${sinrDb},1\n`);
  return {
    name: 'a.csv',
    openSource: async () => createByteSource(`t,sinr,tilt\n${rows.join('')}`),
  };
}

function loadTable({ id }) {
  return loadLogTable({ kind: 'file', id }, createTaskRunner());
}

beforeEach(async () => {
  harness = await startOutboxHarness();
  mediaStore = harness.ports.mediaStore;
});

afterEach(() => harness.stop());

test('a log of several parts loads as it was imported', async () => {
  const sinrValuesDb = range(33_000).map((index) => index % 9);
  const log = await importLog([createInput(sinrValuesDb)], null);
  expect(log.partKeys).toHaveLength(2);
  expect(listColumns(await loadTable(log)).sinrDb.join()).toBe(sinrValuesDb.join());
});

test('a joined file with no SINR column is no outage', async () => {
  const rows = range(60, 120).map((second) => `${1741957200 + second},30\n`);
  const temperatureInput = {
    name: 'b.csv',
    openSource: async () => createByteSource(`t,temp\n${rows.join('')}`),
  };
  const { id } = await importLog([createInput(Array(60).fill(6)), temperatureInput], null);
  expect((await loadLogAnalysis({ kind: 'file', id }, createTaskRunner())).findings).toEqual([]);
});

test('a file that cannot be opened is left out with a reason', async () => {
  const missingInput = { name: 'b.csv', openSource: () => Promise.reject(new Error('ENOENT')) };
  expect(await importLog([missingInput, createInput([4])], null)).toMatchObject({
    name: 'a.csv',
    sourceFiles: [{ refusal: expect.stringContaining('could not be opened') }, { refusal: null }],
  });
});

test('an import that is cancelled while it saves leaves nothing behind', async () => {
  jest.spyOn(mediaStore, 'put').mockImplementation(async (key, bytes) => {
    mediaStore.bytesByKey.set(key, bytes);
    cancelLogImport();
  });
  expect(await importLog([createInput([4])], null)).toBeNull();
  expect([...listRecords(logStore), ...mediaStore.bytesByKey.keys()]).toEqual([]);
});

test('a full disk fails the import and lists no log', async () => {
  mediaStore.shouldFail = true;
  jest.spyOn(harness.ports.files, 'writeCacheFile').mockRejectedValue(new Error('ENOSPC'));
  await expect(importLog([createInput([4])], null)).rejects.toThrow('ENOSPC');
  expect(listRecords(logStore)).toEqual([]);
});

test.each([0, 16, 20])('a part that is cut to %d bytes is reported as damaged', async (length) => {
  const log = await importLog([createInput([4, 5])], null);
  const [key] = log.partKeys;
  mediaStore.bytesByKey.set(key, mediaStore.bytesByKey.get(key).slice(0, length));
  await expect(loadTable(log)).rejects.toThrow('damaged');
});

test('deleting a log deletes its rows', async () => {
  await deleteLog(await importLog([createInput([4])], null));
  expect(mediaStore.bytesByKey.size).toBe(0);
});
