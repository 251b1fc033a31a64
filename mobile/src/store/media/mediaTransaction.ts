import { noop } from 'es-toolkit';
import { assertSessionIsCurrent, getRecordSession } from '../records/recordSession';
import { runTransaction, type Transaction } from '../records/transaction';
import { deleteMedia, saveMedia } from './mediaQueueStore';

/** Stores a new file, then the records that name it. If they are not written, it is deleted. */
export async function saveMediaWithRecords<Result>(
  media: Parameters<typeof saveMedia>[0],
  stageChanges: (transaction: Transaction) => Result,
): Promise<Result> {
  const session = getRecordSession();
  let isStaged = false;
  await saveMedia(media);
  try {
    return await runTransaction((transaction) => {
      const result = stageChanges(transaction);
      isStaged = true;
      return result;
    });
  } catch (error) {
    if (isStaged) {
      // A sign-out also rejects a transaction that has reached the disk, whose file must stay.
      assertSessionIsCurrent(session);
    }
    await deleteMedia(media.key).catch(noop);
    throw error;
  }
}
