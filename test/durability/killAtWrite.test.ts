import { isEqual, range } from 'es-toolkit';
import fc from 'fast-check';
import { registerPorts } from '../../mobile/src/services/ports.service';
import { deleteJob } from '../../mobile/src/store/jobs/jobDeletion';
import {
  loadRecords,
  openRecordSession,
  useUnreadableRecordStore,
} from '../../mobile/src/store/records/recordSession';
import { listRecords, listRecordStores } from '../../mobile/src/store/records/recordStore';
import { sendLoopbackRequest } from '../phone/loopbackRequest';
import { createMemoryStoragePorts } from '../support/memoryStoragePorts';
import { setUpStandIn } from '../support/terminalHarness';
import { runWholeJob } from './support/jobScenario';
import { createRecordingDisk } from './support/recordingDisk';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: {},
  ImageManipulator: {
    manipulate(uri) {
      const size = { width: 800, height: 600 };
      const image = { ...size, saveAsync: async () => ({ ...size, uri }), release() {} };
      return { renderAsync: async () => image, release() {} };
    },
  },
}));

const USER_ID = 'user-1';
const JOB_COUNT = 5;

const { getStandIn } = setUpStandIn();

// A killed process leaves a prefix of its writes on disk. The jobs run once, and each kill
// replays a prefix. `shownStates[i]` is what the app showed as saved just before write i.
const writes = [];
const shownStates = [];
let isRecording = true;
let firstJobWriteCount = 0;

const disk = createRecordingDisk((write) => {
  if (isRecording) {
    writes.push(write);
    shownStates.push(getShownState());
  }
});

async function fetchFromStandIn(url, request) {
  const { status, headers, body } = await sendLoopbackRequest(url, request);
  return { status, headers: new Headers(headers), text: async () => body.toString() };
}

function getShownState() {
  return Object.fromEntries(
    listRecordStores().map((store) => [store.kind.name, store.getState().records]),
  );
}

function listMissingMedia() {
  return listRecordStores()
    .flatMap((store) =>
      listRecords(store).flatMap((record) => store.kind.listMediaKeys?.(record) ?? []),
    )
    .filter((key) => !disk.areas.media.has(key));
}

async function restartApp() {
  await openRecordSession(USER_ID);
  await Promise.all(listRecordStores().map((store) => loadRecords(store)));
  return getShownState();
}

/** The save in progress may be absent or present, but never partly. */
async function expectRecovery(writeIndex: number, partialWrites = []) {
  disk.replayWrites([...writes.slice(0, writeIndex), ...partialWrites]);
  const recoveredState = await restartApp();
  const shownState = shownStates[writeIndex];
  if (!isEqual(recoveredState, shownState)) {
    const nextState = shownStates.slice(writeIndex).find((state) => !isEqual(state, shownState));
    expect({ writeIndex, state: recoveredState }).toEqual({ writeIndex, state: nextState });
  }
  expect({ writeIndex, missingMedia: listMissingMedia() }).toEqual({
    writeIndex,
    missingMedia: [],
  });
  expect(useUnreadableRecordStore.getState()).toEqual({});
}

beforeAll(async () => {
  const { files } = createMemoryStoragePorts();
  registerPorts({
    ...disk.ports,
    files,
    config: { terminalAddress: getStandIn().address },
    keychain: { getItem: async () => null, setItem: async () => {}, removeItem: async () => {} },
    printer: {
      printToFile: (html) => files.writeCacheFile('print.pdf', Buffer.from(`%PDF-${html}`)),
    },
    wifi: {
      fetch: fetchFromStandIn,
      getInfo: async () => ({ isConnected: true, ssid: null, ipAddress: null }),
    },
  });
  await openRecordSession(USER_ID);
  const firstJobId = await runWholeJob();
  firstJobWriteCount = writes.length;
  for (let jobCount = 1; jobCount < JOB_COUNT; jobCount += 1) {
    await runWholeJob();
  }
  await deleteJob(firstJobId);
  isRecording = false;
  shownStates.push(getShownState());
});

test('the recorded jobs reach the reported state', () => {
  const jobs = Object.values(shownStates.at(-1).installation);
  expect(jobs.map((job) => job.state)).toEqual(Array(JOB_COUNT - 1).fill('reported'));
});

test('a kill at every write of a job loses nothing that was shown as saved', async () => {
  for (const writeIndex of range(firstJobWriteCount + 1)) {
    await expectRecovery(writeIndex);
  }
});

test('a kill at 1,000 random writes of several jobs loses nothing that was shown as saved', async () => {
  const [writeIndexes] = fc.sample(
    fc.subarray(range(writes.length), { minLength: 1000, maxLength: 1000 }),
    1,
  );
  for (const writeIndex of writeIndexes) {
    await expectRecovery(writeIndex);
  }
});

test('a key-value write that is cut off halfway loses nothing', async () => {
  for (const [writeIndex, write] of writes.slice(0, firstJobWriteCount).entries()) {
    if (write.area === 'entries' && write.value !== undefined) {
      await expectRecovery(writeIndex, [
        { ...write, value: write.value.slice(0, write.value.length / 2) },
      ]);
    }
  }
});

test('a wiped key-value store loses nothing', async () => {
  disk.replayWrites(writes.filter(({ area }) => area !== 'entries'));
  expect(await restartApp()).toEqual(shownStates.at(-1));
});
