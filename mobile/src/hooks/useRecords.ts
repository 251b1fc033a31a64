import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { RecordStore } from '../store/records/recordStore';

export function useRecord<Value>(store: RecordStore<Value>, id: string): Value | undefined {
  return useStore(store, ({ records }) => records[id]);
}

/** The loaded records, in no defined order. */
export function useRecordList<Value>(store: RecordStore<Value>): Value[] {
  const records = useStore(store, (state) => state.records);
  return useMemo(() => Object.values(records), [records]);
}
