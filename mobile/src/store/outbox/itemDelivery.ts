import { sortBy } from 'es-toolkit';
import { markItemRefused, markItemSent, requeueItem } from '../../domain/outbox/deliveryState';
import { RefusalError } from '../../domain/outbox/refusalError';
import type { RetryTask } from '../../services/scheduling/retryScheduler.service';
import type { OutboxItem } from '../../types/outbox.types';
import { getRecordSession } from '../records/recordSession';
import { getRecord, listRecords, type RecordStore } from '../records/recordStore';
import { runTransaction } from '../records/transaction';

export interface DeliveryContext {
  /** The account that queued the item. */
  userId: string;
  /** Throws once the item has changed, or its account has signed out. */
  assertIsCurrent(): void;
}

export interface OutboxQueue<Item extends OutboxItem> {
  store: RecordStore<Item>;
  /** Must be idempotent. Resolves to the record to keep as sent, or to null to delete it. */
  sendItem(item: Item, context: DeliveryContext): Promise<Item | null>;
}

// A record is immutable, so `item` is current only while its store holds that same object. An edit,
// a deletion and a change of account each end that.

/** A null `nextItem` deletes the record. */
function replaceIfCurrent<Item extends OutboxItem>(
  store: RecordStore<Item>,
  item: Item,
  nextItem: Item | null,
): Promise<void> {
  return runTransaction((transaction) => {
    if (transaction.getRecord(store, item.id) !== item) {
      return;
    }
    if (nextItem) {
      transaction.putRecord(store, item.id, nextItem);
    } else {
      transaction.deleteRecord(store, item.id);
    }
  });
}

async function deliverItem<Item extends OutboxItem>(
  { store, sendItem }: OutboxQueue<Item>,
  item: Item,
): Promise<void> {
  const { userId } = getRecordSession();

  function assertIsCurrent(): void {
    if (getRecord(store, item.id) !== item) {
      throw new Error(`Revision ${item.revision} of ${store.kind.name} ${item.id} is obsolete`);
    }
  }

  try {
    assertIsCurrent();
    const sentItem = await sendItem(item, { userId, assertIsCurrent });
    await replaceIfCurrent(store, item, sentItem && markItemSent(sentItem));
  } catch (error) {
    if (error instanceof RefusalError) {
      await replaceIfCurrent(store, item, markItemRefused(item, error.reason));
    }
    throw error;
  }
}

/** One task for each pending item, oldest first. */
export function listDeliveryTasks<Item extends OutboxItem>(queue: OutboxQueue<Item>): RetryTask[] {
  const pendingItems = listRecords(queue.store).filter(({ status }) => status === 'pending');
  return sortBy(pendingItems, ['queuedAt']).map((item) => ({
    key: `${item.id}@${item.revision}`,
    run: () => deliverItem(queue, item),
  }));
}

export function retryItem<Item extends OutboxItem>(
  store: RecordStore<Item>,
  id: string,
): Promise<void> {
  return runTransaction((transaction) => {
    const item = transaction.getRecord(store, id);
    if (item?.status === 'failed') {
      transaction.putRecord(store, id, requeueItem(item));
    }
  });
}
