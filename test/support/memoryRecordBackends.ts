/** In-memory record backends. `beforeWrite` runs ahead of each mutation, and throws to fail it. */
export function createMemoryRecordBackends() {
  const entries = new Map<string, string>();
  const files = new Map<string, string>();

  const backends = {
    entries,
    files,
    beforeWrite(_key: string) {},
    keyValueStore: {
      getAllKeys: async () => [...entries.keys()],
      multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
      setItem: async (key, text) => writeEntry(entries, key, text),
      removeItem: async (key) => writeEntry(entries, key, null),
    },
    fileStore: {
      listNames: async () => [...files.keys()],
      readText: async (name) => files.get(name) ?? null,
      writeText: async (name, text) => writeEntry(files, name, text),
      deleteFile: async (name) => writeEntry(files, name, null),
    },
  };

  function writeEntry(target: Map<string, string>, key: string, text: string | null) {
    backends.beforeWrite(key);
    if (text === null) {
      target.delete(key);
    } else {
      target.set(key, text);
    }
  }

  return backends;
}

/** A `beforeWrite` hook that permits `writeCount` writes and fails every later one. */
export function failAfterWrites(writeCount: number) {
  let remainingCount = writeCount;
  return () => {
    remainingCount -= 1;
    if (remainingCount < 0) {
      throw new Error('ENOSPC: simulated write failure');
    }
  };
}
