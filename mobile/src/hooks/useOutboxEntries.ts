import { useMemo } from 'react';
import { profileStore } from '../store/account/profileStore';
import { mediaQueueStore } from '../store/media/mediaQueueStore';
import { reportShareStore } from '../store/report/reportShareStore';
import { warrantyStore } from '../store/warranty/warrantyStore';
import type { OutboxEntry } from '../types/outbox.types';
import { useRecordList } from './useRecords';

/** The items of every queue, in any status. */
export function useOutboxEntries(): OutboxEntry[] {
  const warranties = useRecordList(warrantyStore);
  const shares = useRecordList(reportShareStore);
  const profiles = useRecordList(profileStore);
  const queuedMedia = useRecordList(mediaQueueStore);
  return useMemo(
    () => [
      ...warranties.map((item) => ({ ...item, kind: 'warranty' as const })),
      ...shares.map((item) => ({ ...item, kind: 'share' as const })),
      ...profiles.map((item) => ({ ...item, kind: 'profile' as const })),
      ...queuedMedia.map((item) => ({ ...item, kind: 'media' as const })),
    ],
    [warranties, shares, profiles, queuedMedia],
  );
}
