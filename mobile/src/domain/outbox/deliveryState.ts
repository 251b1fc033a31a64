import type { FailureReason, OutboxItem } from '../../types/outbox.types';

const MAX_REFUSAL_COUNT = 3;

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
