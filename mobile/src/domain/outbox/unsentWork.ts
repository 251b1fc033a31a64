import type { OutboxEntry } from '../../types/outbox.types';

function describeEntry(entry: OutboxEntry): string[] {
  if (entry.kind === 'warranty') {
    return [`Warranty for ${entry.serial}, ${entry.site}`];
  }
  const isUpload = entry.kind === 'share' && entry.operation === 'share';
  return isUpload ? [`Link to ${entry.fileName}`] : [];
}

/** Names the customers' work that would never reach the server if the account were deleted. */
export function describeUnsentWork(entries: readonly OutboxEntry[]): string[] {
  return entries.filter(({ status }) => status !== 'sent').flatMap(describeEntry);
}
