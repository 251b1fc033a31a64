import { orderBy } from 'es-toolkit';
import type { DeliveryStatus, FailureReason, OutboxItem } from '../../types/outbox.types';
import { FAILURE_MESSAGES } from './refusalError';

const MAX_REFUSAL_COUNT = 3;
const STATUS_ORDER: readonly DeliveryStatus[] = ['failed', 'pending', 'sent'];

const PENDING_STATE = { status: 'pending', refusalCount: 0, failureReason: null } as const;

export function createOutboxItem(id: string, nowMs: number): OutboxItem {
  return { ...PENDING_STATE, id, revision: 1, queuedAt: nowMs };
}

/** Call after each edit, and to retry a failed item. */
export function requeueItem<Item extends OutboxItem>(item: Item): Item {
  return { ...item, ...PENDING_STATE, revision: item.revision + 1 };
}

export function markItemSent<Item extends OutboxItem>(item: Item): Item {
  return { ...item, status: 'sent', refusalCount: 0, failureReason: null };
}

export function markItemRefused<Item extends OutboxItem>(
  item: Item,
  failureReason: FailureReason,
): Item {
  const refusalCount = item.refusalCount + 1;
  const status = refusalCount < MAX_REFUSAL_COUNT ? 'pending' : 'failed';
  return { ...item, status, refusalCount, failureReason };
}

/** Failed items first, then pending, then sent; the newest first within each. */
export function sortByDeliveryStatus<Item extends OutboxItem>(items: readonly Item[]): Item[] {
  return orderBy(
    items,
    [({ status }) => STATUS_ORDER.indexOf(status), 'queuedAt'],
    ['asc', 'desc'],
  );
}

/** Undefined unless `item` has failed. */
export function getFailureMessage({ status, failureReason }: OutboxItem): string | undefined {
  return status === 'failed' && failureReason ? FAILURE_MESSAGES[failureReason] : undefined;
}
