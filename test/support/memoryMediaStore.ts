import type { MediaStore } from '@boresight/mobile/src/types/ports.types';
import { delay } from 'es-toolkit';
import { assertRelativePath } from '../../dev/ports/deviceLimits';

type Operation = keyof MediaStore;

export interface MemoryMediaStore extends MediaStore {
  bytesByKey: Map<string, Uint8Array>;
  /** An operation rejects, and changes nothing, when this returns true. */
  shouldFail: (operation: Operation, key: string) => boolean;
  /** Each operation waits this long before it takes effect. */
  delayMs: number;
}

export function createMemoryMediaStore(): MemoryMediaStore {
  async function startOperation(operation: Operation, key: string): Promise<void> {
    assertRelativePath(key);
    if (store.delayMs > 0) {
      await delay(store.delayMs);
    }
    if (store.shouldFail(operation, key)) {
      throw new Error(`MediaStore.${operation}("${key}") failed: EIO`);
    }
  }

  const store: MemoryMediaStore = {
    bytesByKey: new Map(),
    shouldFail: () => false,
    delayMs: 0,
    async put(key, bytes) {
      await startOperation('put', key);
      store.bytesByKey.set(key, new Uint8Array(bytes));
    },
    async get(key) {
      await startOperation('get', key);
      return store.bytesByKey.get(key)?.slice() ?? null;
    },
    async url(key) {
      await startOperation('url', key);
      return `memory:///${key}`;
    },
    async delete(key) {
      await startOperation('delete', key);
      store.bytesByKey.delete(key);
    },
  };
  return store;
}
