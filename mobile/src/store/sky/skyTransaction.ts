import { difference } from 'es-toolkit';
import { listPhotoKeys } from '../../domain/sky/skySurvey';
import type { SkySurvey } from '../../types/blockage.types';
import { deleteUnreferencedMedia } from '../media/mediaQueueStore';
import type { RecordStore } from '../records/recordStore';
import { runTransaction, type Transaction } from '../records/transaction';

/** Commits `stageChanges`, then deletes the photos that record `id` of `stores` no longer names. */
export async function runSkyTransaction(
  stores: readonly RecordStore<SkySurvey>[],
  id: string,
  stageChanges: (transaction: Transaction) => void,
): Promise<void> {
  const unusedKeys = await runTransaction((transaction) => {
    const listReferencedKeys = (): string[] =>
      stores.flatMap((store) => listPhotoKeys(transaction.getRecord(store, id)));
    const previousKeys = listReferencedKeys();
    stageChanges(transaction);
    return difference(previousKeys, listReferencedKeys());
  });
  await deleteUnreferencedMedia(unusedKeys);
}
