import { jobStore, loadJobRecords } from './jobStore';
import { deleteMedia } from './mediaQueueStore';
import { listRecordStores } from './records/recordStore';
import { runTransaction } from './records/transaction';
import { stageShareCancellation } from './reportShareStore';

/** Records go before media, so an interruption never leaves a record without its files. */
export async function deleteJob(installationId: string): Promise<void> {
  await loadJobRecords(installationId);
  const mediaKeys = await runTransaction((transaction) => {
    stageShareCancellation(transaction, installationId);
    return [jobStore, ...listRecordStores('job')].flatMap((store) => {
      const record = transaction.getRecord(store, installationId);
      transaction.deleteRecord(store, installationId);
      return record === undefined ? [] : (store.kind.listMediaKeys?.(record) ?? []);
    });
  });
  await Promise.allSettled(mediaKeys.map(deleteMedia));
}
