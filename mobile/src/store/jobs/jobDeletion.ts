import { noop } from 'es-toolkit';
import { isDiskFullError } from '../../domain/errors';
import { deleteUnreferencedMedia } from '../media/mediaQueueStore';
import { listRecordStores, type RecordStore } from '../records/recordStore';
import { runTransaction, type Transaction } from '../records/transaction';
import { stageShareCancellation } from '../report/reportShareStore';
import { jobStore, loadJobRecords } from './jobStore';

/** `jobStore` comes first: once that record is gone, no other can be opened. */
function listJobStores(): RecordStore<unknown>[] {
  return [jobStore, ...listRecordStores('job')];
}

/** Returns the keys of the record's media. */
function stageRecordDeletion(
  transaction: Transaction,
  store: RecordStore<unknown>,
  installationId: string,
): string[] {
  const record = transaction.getRecord(store, installationId);
  transaction.deleteRecord(store, installationId);
  return record === undefined ? [] : (store.kind.listMediaKeys?.(record) ?? []);
}

async function deleteAtomically(installationId: string): Promise<void> {
  const mediaKeys = await runTransaction((transaction) => {
    stageShareCancellation(transaction, installationId);
    return listJobStores().flatMap((store) =>
      stageRecordDeletion(transaction, store, installationId),
    );
  });
  await deleteUnreferencedMedia(mediaKeys);
}

/** A transaction of one record writes no journal, so this needs no free space. */
async function deleteRecordByRecord(installationId: string): Promise<void> {
  for (const store of listJobStores()) {
    const mediaKeys = await runTransaction((transaction) =>
      stageRecordDeletion(transaction, store, installationId),
    );
    await deleteUnreferencedMedia(mediaKeys);
  }
  // An upload that is not cancelled fails by itself, since its PDF is gone.
  await runTransaction((transaction) => stageShareCancellation(transaction, installationId)).catch(
    noop,
  );
}

/** Records go before media, so an interruption never leaves a record without its files. */
export async function deleteJob(installationId: string): Promise<void> {
  await loadJobRecords(installationId);
  try {
    await deleteAtomically(installationId);
  } catch (error) {
    if (!isDiskFullError(error)) {
      throw error;
    }
    await deleteRecordByRecord(installationId);
  }
}
