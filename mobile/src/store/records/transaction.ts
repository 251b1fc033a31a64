import { assertSessionIsCurrent, getRecordSession, loadRecords } from './recordSession';
import { getRecord, type RecordStore } from './recordStore';

export interface Transaction {
  /** Sees this transaction's own changes. A record that is not loaded reads as undefined. */
  getRecord<Value>(store: RecordStore<Value>, id: string): Value | undefined;
  putRecord<Value>(store: RecordStore<Value>, id: string, value: NoInfer<Value>): void;
  deleteRecord<Value>(store: RecordStore<Value>, id: string): void;
}

type StagedChanges = Map<RecordStore<unknown>, Map<string, unknown>>;

function createTransaction(stagedChanges: StagedChanges): Transaction {
  function stageValue(store: RecordStore<unknown>, id: string, value: unknown): void {
    stagedChanges.set(store, (stagedChanges.get(store) ?? new Map()).set(id, value));
  }
  return {
    getRecord<Value>(store: RecordStore<Value>, id: string) {
      const stagedValues = stagedChanges.get(store);
      return stagedValues?.has(id) ? (stagedValues.get(id) as Value) : getRecord(store, id);
    },
    putRecord: stageValue,
    deleteRecord: (store, id) => stageValue(store, id, undefined),
  };
}

/**
 * Runs `stageChanges` against the latest state, writes its changes to disk atomically, and only
 * then updates memory. Transactions run one at a time, in call order.
 */
export async function runTransaction<Result>(
  stageChanges: (transaction: Transaction) => Result,
): Promise<Result> {
  const session = getRecordSession();
  return session.enqueueTask(async () => {
    assertSessionIsCurrent(session);
    const stagedChanges: StagedChanges = new Map();
    const result = stageChanges(createTransaction(stagedChanges));
    await session.service.commitChanges(
      [...stagedChanges].flatMap(([{ kind }, values]) =>
        [...values].map(([id, value]) => ({ kind, id, value })),
      ),
    );
    assertSessionIsCurrent(session);
    stagedChanges.forEach((values, store) => store.mergeRecords(values));
    return result;
  });
}

export function saveRecord<Value>(
  store: RecordStore<Value>,
  id: string,
  value: NoInfer<Value>,
): Promise<void> {
  return runTransaction((transaction) => transaction.putRecord(store, id, value));
}

export function deleteRecord<Value>(store: RecordStore<Value>, id: string): Promise<void> {
  return runTransaction((transaction) => transaction.deleteRecord(store, id));
}

/** Read-modify-write. Loads the record first when its store is not loaded at sign-in. */
export async function updateRecord<Value>(
  store: RecordStore<Value>,
  id: string,
  getNextValue: (currentValue: Value | undefined) => NoInfer<Value>,
): Promise<Value> {
  if (store.kind.scope !== 'account') {
    await loadRecords(store, [id]);
  }
  return runTransaction((transaction) => {
    const value = getNextValue(transaction.getRecord(store, id));
    transaction.putRecord(store, id, value);
    return value;
  });
}
