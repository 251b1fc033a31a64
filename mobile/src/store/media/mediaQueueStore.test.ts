import { advanceRetries, startOutboxHarness } from '../../../../test/support/outboxHarness';
import { createOutboxItem } from '../../domain/outbox/deliveryState';
import { deleteJob } from '../jobs/jobDeletion';
import { createJob } from '../jobs/jobStore';
import { flushOutbox } from '../outbox/outbox';
import { listRecords } from '../records/recordStore';
import { saveRecord } from '../records/transaction';
import { updateReport } from '../report/reportStore';
import {
  createMediaKey,
  deleteMedia,
  getMediaUrl,
  listQueuedCacheUris,
  mediaQueueStore,
  readMedia,
  saveMedia,
} from './mediaQueueStore';

const BYTES = Uint8Array.of(1, 2, 3);
const mime = 'image/jpeg';

let harness;
let mediaStore;
let key;
let sourceUri;

beforeEach(async () => {
  harness = await startOutboxHarness();
  mediaStore = harness.ports.mediaStore;
  key = createMediaKey('photos', 'jpg');
  sourceUri = await harness.ports.files.writeCacheFile('picked.jpg', BYTES);
});

afterEach(() => harness.stop());

test('a key starts with the id of its user', () => {
  expect(key).toMatch(/^owner\/photos\/[\w-]+\.jpg$/);
});

test('a successful put queues nothing', async () => {
  await saveMedia({ key, mime, sourceUri });

  expect(mediaStore.bytesByKey.get(key)).toEqual(BYTES);
  expect(listRecords(mediaQueueStore)).toEqual([]);
});

test('an item whose cache file did not survive a restart fails with the reason', async () => {
  await harness.ports.files.clearCache([]);
  await saveRecord(mediaQueueStore, key, { ...createOutboxItem(key, 0), mime, sourceUri });

  await advanceRetries(3);

  expect(listRecords(mediaQueueStore)).toMatchObject([
    { status: 'failed', failureReason: 'fileMissing' },
  ]);
});

describe('after a failed put', () => {
  beforeEach(async () => {
    mediaStore.shouldFail = (operation) => operation === 'put';
    await saveMedia({ key, mime, sourceUri });
    await advanceRetries(5);
    mediaStore.shouldFail = () => false;
  });

  test('the file is readable', async () => {
    expect(await readMedia(key)).toEqual(BYTES);
    expect(await getMediaUrl(key)).toBe(sourceUri);
  });

  test('its cache file is listed for retention', () => {
    expect(listQueuedCacheUris()).toEqual([sourceUri]);
  });

  test('a retry stores it, even when the system has emptied the cache', async () => {
    await harness.ports.files.clearCache([]);

    await advanceRetries();

    expect(mediaStore.bytesByKey.get(key)).toEqual(BYTES);
    expect(listRecords(mediaQueueStore)).toEqual([]);
  });

  test('a retry does not overwrite a later save', async () => {
    await saveMedia({ key, mime, bytes: Uint8Array.of(9) });

    await advanceRetries();

    expect(await readMedia(key)).toEqual(Uint8Array.of(9));
  });

  test('a slow retry does not restore a deleted file', async () => {
    mediaStore.delayMs = 5000;
    flushOutbox();
    await jest.advanceTimersByTimeAsync(1000);
    mediaStore.delayMs = 0;

    await Promise.all([deleteMedia(key), advanceRetries()]);

    expect(await readMedia(key)).toBeNull();
  });

  test('deleting its job removes it from the queue', async () => {
    const job = await createJob();
    await updateReport(job.id, () => ({ photoKeys: [key] }));

    await deleteJob(job.id);

    expect(listRecords(mediaQueueStore)).toEqual([]);
  });
});
