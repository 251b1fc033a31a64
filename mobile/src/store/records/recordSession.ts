import { create } from 'zustand';
import { UserFacingError } from '../../domain/errors';
import { getRecordBackends } from '../../services/records/recordBackends';
import { openRecordsService, type RecordsService } from '../../services/records/records.service';
import { createTaskQueue, type EnqueueTask } from '../../services/scheduling/taskQueue.service';
import type { UnreadableRecord } from '../../types/record.types';
import { getRecord, listRecordStores, type RecordStore } from './recordStore';

interface RecordSession {
  userId: string;
  service: RecordsService;
  /** Serializes loads and transactions. */
  enqueueTask: EnqueueTask;
  loadedJobIds: Set<string>;
}

const SIGNED_OUT_MESSAGE = 'You signed out before this finished. Sign in, then try again.';

let currentSession: RecordSession | null = null;

export const useUnreadableRecordStore = create<Record<string, UnreadableRecord>>(() => ({}));

export function getRecordSession(): RecordSession {
  if (!currentSession) {
    throw new UserFacingError(SIGNED_OUT_MESSAGE);
  }
  return currentSession;
}

/** Guards every step after an await, so one account's data never reaches another's stores. */
export function assertSessionIsCurrent(session: RecordSession): void {
  if (session !== currentSession) {
    throw new UserFacingError(SIGNED_OUT_MESSAGE);
  }
}

/** Loads `ids`, or every record of `store`, keeping those that are already in memory. */
export async function loadRecords<Value>(
  store: RecordStore<Value>,
  ids?: readonly string[],
): Promise<void> {
  const session = getRecordSession();
  const isMissing = (id: string): boolean => getRecord(store, id) === undefined;
  await session.enqueueTask(async () => {
    const values = await session.service.readRecords(store.kind, ids?.filter(isMissing));
    assertSessionIsCurrent(session);
    const newEntries = [...values].filter(([id]) => isMissing(id));
    if (newEntries.length > 0) {
      store.mergeRecords(new Map(newEntries));
    }
  });
}

/** Empties the stores. Nothing is deleted from the phone. */
export function closeRecordSession(): void {
  currentSession = null;
  listRecordStores().forEach((store) => store.clearRecords());
  useUnreadableRecordStore.setState({}, true);
}

export async function openRecordSession(userId: string): Promise<void> {
  closeRecordSession();
  const service = await openRecordsService(getRecordBackends(), userId, (record) => {
    if (currentSession?.userId === userId) {
      useUnreadableRecordStore.setState({ [record.key]: record });
    }
  });
  currentSession = { userId, service, enqueueTask: createTaskQueue(), loadedJobIds: new Set() };
  try {
    await Promise.all(listRecordStores('account').map((store) => loadRecords(store)));
  } catch (error) {
    // A failed read must not look like an empty account that can be saved over.
    closeRecordSession();
    throw error;
  }
}
