import type {
  RecordBackends,
  RecordChange,
  RecordKind,
  UnreadableRecord,
} from '../../types/record.types';
import { createTaskQueue } from '../scheduling/taskQueue.service';
import { openJournaledStorage, type WriteBatch } from './journaledStorage.service';
import { openMirroredStorage } from './mirroredStorage.service';
import { decodeRecord, encodeKeySegment, encodeRecord, type DecodedRecord } from './recordCodec';

export interface RecordsService {
  /** Values by id. Without `ids`, every record of `kind`. A storage failure rejects. */
  readRecords<Value>(kind: RecordKind<Value>, ids?: readonly string[]): Promise<Map<string, Value>>;
  /** Atomic, and durable once it resolves. */
  commitChanges(changes: readonly RecordChange[]): Promise<void>;
  deleteAllRecords(): Promise<void>;
}

/**
 * One owner's records. An unreadable record stays under its key, where a newer release can open
 * it, and is copied to a quarantine key before anything replaces it.
 */
export async function openRecordsService(
  backends: RecordBackends,
  ownerId: string,
  onUnreadableRecord: (record: UnreadableRecord) => void,
): Promise<RecordsService> {
  const ownerPrefix = `record.${encodeKeySegment(ownerId)}.`;
  const mirroredStorage = await openMirroredStorage(backends, ownerPrefix);
  const storage = await openJournaledStorage(mirroredStorage, `${ownerPrefix}journal`);
  const enqueueTask = createTaskQueue();
  const readableKeys = new Set<string>();

  function getRecordKey(kind: RecordKind<unknown>, id: string): string {
    return `${ownerPrefix}${kind.name}.${encodeKeySegment(id)}`;
  }

  function listKeysWithPrefix(prefix: string): string[] {
    return storage.listKeys().filter((key) => key.startsWith(prefix));
  }

  async function recoverFromFileCopy<Value>(
    kind: RecordKind<Value>,
    record: UnreadableRecord,
  ): Promise<DecodedRecord<Value>> {
    const fileText = record.cause === 'corrupt' ? await storage.readFileCopy(record.key) : null;
    const decoded = decodeRecord(kind, fileText ?? record.text);
    if (!decoded.isReadable) {
      onUnreadableRecord(record);
    }
    return decoded;
  }

  async function readRecords<Value>(
    kind: RecordKind<Value>,
    ids?: readonly string[],
  ): Promise<Map<string, Value>> {
    const keys =
      ids?.map((id) => getRecordKey(kind, id)) ?? listKeysWithPrefix(getRecordKey(kind, ''));
    const values = new Map<string, Value>();
    for (const [key, text] of await storage.readTexts(keys)) {
      let decoded = decodeRecord(kind, text);
      if (decoded.isReadable) {
        readableKeys.add(key);
      } else {
        decoded = await recoverFromFileCopy(kind, { key, text, cause: decoded.cause });
      }
      if (decoded.isReadable) {
        values.set(decoded.id, decoded.value);
      }
    }
    return values;
  }

  async function quarantineIfUnreadable(kind: RecordKind<unknown>, key: string): Promise<void> {
    const text = readableKeys.has(key) ? undefined : (await storage.readTexts([key])).get(key);
    if (text !== undefined && !decodeRecord(kind, text).isReadable) {
      const quarantinePrefix = `${ownerPrefix}quarantine.${key.slice(ownerPrefix.length)}.`;
      const quarantineKey = `${quarantinePrefix}${listKeysWithPrefix(quarantinePrefix).length}`;
      await storage.writeBatch(new Map([[quarantineKey, text]]));
    }
  }

  async function commitChanges(changes: readonly RecordChange[]): Promise<void> {
    const batch: WriteBatch = new Map();
    for (const { kind, id, value } of changes) {
      const key = getRecordKey(kind, id);
      batch.set(key, value === undefined ? null : encodeRecord(kind, id, value));
      await quarantineIfUnreadable(kind, key);
    }
    await storage.writeBatch(batch);
    batch.forEach((_text, key) => readableKeys.add(key));
  }

  async function deleteAllRecords(): Promise<void> {
    for (const key of storage.listKeys()) {
      await storage.writeBatch(new Map([[key, null]]));
    }
  }

  return {
    readRecords: (kind, ids) => enqueueTask(() => readRecords(kind, ids)),
    commitChanges: (changes) => enqueueTask(() => commitChanges(changes)),
    deleteAllRecords: () => enqueueTask(deleteAllRecords),
  };
}
