import type { z } from 'zod';
import type { RecordFileStore } from './ports.types';

/** The subset of AsyncStorage that records use. */
interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface RecordBackends {
  keyValueStore: KeyValueStore;
  fileStore: RecordFileStore;
}

export interface RecordKind<Value> {
  /** Part of the storage key, so it never changes after a release. */
  name: string;
  version: number;
  schema: z.ZodType<Value>;
}

export interface RecordChange {
  kind: RecordKind<unknown>;
  id: string;
  /** Undefined deletes the record. */
  value: unknown;
}

/** A stored record that this version cannot open. Its text is preserved. */
export interface UnreadableRecord {
  key: string;
  cause: 'corrupt' | 'newerVersion';
  text: string;
}
