import { useStore } from 'zustand';
import type { Installation } from '../../types/job.types';
import { getRecord, type RecordStore } from '../records/recordStore';
import { jobStore } from './jobStore';

type RecordSelector<Value> = (installationId: string) => Value | null;

/**
 * A getter and a hook for a job's record that an edit of the job can void. Both return null once
 * `isCurrent` is false. The job's records must be loaded.
 */
export function createCurrentRecordSelectors<Value>(
  store: RecordStore<Value>,
  isCurrent: (record: NoInfer<Value>, job: Installation) => boolean,
): [getCurrentRecord: RecordSelector<Value>, useCurrentRecord: RecordSelector<Value>] {
  function getCurrentRecord(installationId: string): Value | null {
    const record = getRecord(store, installationId);
    const job = getRecord(jobStore, installationId);
    return record && job && isCurrent(record, job) ? record : null;
  }

  function useCurrentRecord(installationId: string): Value | null {
    // The result depends on both stores, so the hook subscribes to both.
    useStore(jobStore, () => getCurrentRecord(installationId));
    return useStore(store, () => getCurrentRecord(installationId));
  }

  return [getCurrentRecord, useCurrentRecord];
}

export function hasCurrentSetup(record: { setupRevision: number }, job: Installation): boolean {
  return record.setupRevision === job.setupRevision;
}
