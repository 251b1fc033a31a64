import { createOutboxItem, requeueItem } from '../../domain/outbox/deliveryState';
import { RefusalError } from '../../domain/outbox/refusalError';
import { createId } from '../../services/crypto.service';
import { getPorts } from '../../services/ports.service';
import { encodeKeySegment } from '../../services/records/recordCodec';
import { createTaskQueue } from '../../services/scheduling/taskQueue.service';
import { queuedMediaSchema, type QueuedMedia } from '../../types/outbox.types';
import { assertSessionIsCurrent, getRecordSession } from '../records/recordSession';
import { createRecordStore, getRecord, listRecords } from '../records/recordStore';
import { deleteRecord, updateRecord } from '../records/transaction';

export const BINARY_MIME = 'application/octet-stream';

/** `sourceUri` is a cache file from a picker, the camera or the printer. */
type MediaInput = { key: string; mime: string } & ({ sourceUri: string } | { bytes: Uint8Array });

export const mediaQueueStore = createRecordStore({
  name: 'queuedMedia',
  version: 1,
  schema: queuedMediaSchema,
  scope: 'account',
});

// A system that is short of space empties the cache, so queued bytes are held in memory too.
const queuedBytesByKey = new Map<string, Uint8Array>();

// Keeps a retried put from overtaking a later save or delete of the same key.
const enqueueMediaWrite = createTaskQueue();

/** Returns a new key of the signed-in user, such as `userId/photos/id.jpg`. */
export function createMediaKey(directory: string, extension: string): string {
  return `${encodeKeySegment(getRecordSession().userId)}/${directory}/${createId()}.${extension}`;
}

async function dequeueMedia(key: string): Promise<void> {
  if (getRecord(mediaQueueStore, key)) {
    await deleteRecord(mediaQueueStore, key);
  }
  queuedBytesByKey.delete(key);
}

async function getCacheUri(input: MediaInput): Promise<string> {
  return 'sourceUri' in input
    ? input.sourceUri
    : getPorts().files.writeCacheFile(input.key.replaceAll('/', '-'), input.bytes, input.mime);
}

/** Stores the file, or queues it when the put fails. Rejects only when both fail. */
export async function saveMedia(input: MediaInput): Promise<void> {
  const { key, mime } = input;
  const { files, mediaStore } = getPorts();
  const session = getRecordSession();
  const bytes = 'bytes' in input ? input.bytes : await files.readBytes(input.sourceUri);

  async function queueMedia(): Promise<void> {
    const source = { mime, sourceUri: await getCacheUri(input) };
    assertSessionIsCurrent(session);
    await updateRecord(mediaQueueStore, key, (item) => ({
      ...(item ? requeueItem(item) : createOutboxItem(key, Date.now())),
      ...source,
    }));
    queuedBytesByKey.set(key, bytes);
  }

  await enqueueMediaWrite(() =>
    mediaStore.put(key, bytes, mime).then(() => dequeueMedia(key), queueMedia),
  );
}

async function readQueuedBytes({ id, sourceUri }: QueuedMedia): Promise<Uint8Array | null> {
  const { files } = getPorts();
  return queuedBytesByKey.get(id) ?? files.readBytes(sourceUri).catch(() => null);
}

/** Reads a stored or queued file. Resolves to null when `key` has neither. */
export async function readMedia(key: string): Promise<Uint8Array | null> {
  const item = getRecord(mediaQueueStore, key);
  return (item && (await readQueuedBytes(item))) ?? getPorts().mediaStore.get(key);
}

/** A URI for this launch only. */
export async function getMediaUrl(key: string): Promise<string> {
  return getRecord(mediaQueueStore, key)?.sourceUri ?? getPorts().mediaStore.url(key);
}

/** Deletes a stored or queued file. Succeeds when `key` has neither. */
export function deleteMedia(key: string): Promise<void> {
  return enqueueMediaWrite(async () => {
    await getPorts().mediaStore.delete(key);
    await dequeueMedia(key);
  });
}

/** Never rejects: no record references `keys`, so a failure only leaves an orphaned file. */
export async function deleteUnreferencedMedia(keys: readonly string[]): Promise<void> {
  await Promise.allSettled(keys.map(deleteMedia));
}

/** The cache files that `clearCache` must retain. */
export function listQueuedCacheUris(): string[] {
  return listRecords(mediaQueueStore).map(({ sourceUri }) => sourceUri);
}

/** The outbox's sender for this queue. Null tells it to delete the item. */
export function storeQueuedMedia({ id: key, mime, revision }: QueuedMedia): Promise<null> {
  return enqueueMediaWrite(async () => {
    if (getRecord(mediaQueueStore, key)?.revision === revision) {
      const bytes = await readMedia(key);
      if (!bytes) {
        throw new RefusalError('fileMissing');
      }
      await getPorts().mediaStore.put(key, bytes, mime);
      queuedBytesByKey.delete(key);
    }
    return null;
  });
}
