import { countBy } from 'es-toolkit';
import { useOutboxEntries } from './useOutboxEntries';

export function useUnsentCounts(): { pendingCount: number; failedCount: number } {
  const { pending = 0, failed = 0 } = countBy(useOutboxEntries(), ({ status }) => status);
  return { pendingCount: pending, failedCount: failed };
}
