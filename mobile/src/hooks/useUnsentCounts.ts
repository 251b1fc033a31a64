import { countBy } from 'es-toolkit';
import { mediaQueueStore } from '../store/mediaQueueStore';
import { profileStore } from '../store/profileStore';
import { reportShareStore } from '../store/reportShareStore';
import { warrantyStore } from '../store/warrantyStore';
import { useRecordList } from './useRecords';

export function useUnsentCounts(): { pendingCount: number; failedCount: number } {
  const items = [
    ...useRecordList(warrantyStore),
    ...useRecordList(reportShareStore),
    ...useRecordList(profileStore),
    ...useRecordList(mediaQueueStore),
  ];
  const { pending = 0, failed = 0 } = countBy(items, ({ status }) => status);
  return { pendingCount: pending, failedCount: failed };
}
