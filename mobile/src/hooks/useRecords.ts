import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useMemo, useSyncExternalStore } from 'react';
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

const skipSubscription = (): (() => void) => noop;

/** For a long list: a screen lower in the stack does not render again for each save above it. */
export function useFocusedRecordList<Value>(store: RecordStore<Value>): Value[] {
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  const { records } = useSyncExternalStore(subscribe, store.getState);
  return useMemo(() => Object.values(records), [records]);
}
