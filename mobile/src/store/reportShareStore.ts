import { reportShareSchema } from '../types/outbox.types';
import { requeueItem } from '../domain/outbox/deliveryState';
import { createRecordStore, listRecords } from './records/recordStore';
import type { Transaction } from './records/transaction';

// Not deleted with the job: a link stays revocable for as long as it opens.
export const reportShareStore = createRecordStore({
  name: 'reportShare',
  version: 1,
  schema: reportShareSchema,
  scope: 'account',
});

/** Cancels the unfinished uploads of a job that `transaction` deletes. Its links stay open. */
export function stageShareCancellation(transaction: Transaction, installationId: string): void {
  for (const share of listRecords(reportShareStore)) {
    if (share.installationId === installationId && share.link === null) {
      const cancelledShare = requeueItem({ ...share, operation: 'revoke' as const });
      transaction.putRecord(reportShareStore, share.id, cancelledShare);
    }
  }
}
