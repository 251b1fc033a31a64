import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordKind } from '../../types/record.types';

interface RecordStoreKind<Value> extends RecordKind<Value> {
  /**
   * `account`: loaded at sign-in.
   * `job`: keyed by installation id, loaded when that job opens and deleted with it.
   * `onDemand`: loaded only by `loadRecords`.
   */
  scope: 'account' | 'job' | 'onDemand';
  /** The media that is deleted together with the record's job or account. */
  listMediaKeys?(value: Value): string[];
}

interface RecordState<Value> {
  records: Readonly<Record<string, Value>>;
}

/** The in-memory copy of one kind of record. Only a committed transaction changes it. */
export interface RecordStore<Value> extends Omit<StoreApi<RecordState<Value>>, 'setState'> {
  kind: RecordStoreKind<Value>;
  /** Undefined removes the record. */
  mergeRecords(values: ReadonlyMap<string, Value | undefined>): void;
  clearRecords(): void;
}

const recordStores: RecordStore<unknown>[] = [];

/** Call at module level: sign-in loads the stores that exist by then. */
export function createRecordStore<Value>(kind: RecordStoreKind<Value>): RecordStore<Value> {
  const { setState, ...storeApi } = createStore<RecordState<Value>>(() => ({ records: {} }));
  const store: RecordStore<Value> = {
    ...storeApi,
    kind,
    mergeRecords(values) {
      const records = { ...storeApi.getState().records };
      for (const [id, value] of values) {
        if (value === undefined) {
          delete records[id];
        } else {
          records[id] = value;
        }
      }
      setState({ records });
    },
    clearRecords: () => setState({ records: {} }),
  };
  recordStores.push(store);
  return store;
}

export function listRecordStores(
  scope?: RecordStoreKind<unknown>['scope'],
): RecordStore<unknown>[] {
  return recordStores.filter((store) => scope === undefined || store.kind.scope === scope);
}

export function getRecord<Value>(store: RecordStore<Value>, id: string): Value | undefined {
  return store.getState().records[id];
}

export function listRecords<Value>(store: RecordStore<Value>): Value[] {
  return Object.values(store.getState().records);
}
