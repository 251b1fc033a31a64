import { createMemoryMediaStore } from './memoryMediaStore';
import { createMemoryRecordBackends } from './memoryRecordBackends';

/** The ports that records and media are stored through. */
export function createMemoryStoragePorts() {
  const cachedBytesByUri = new Map<string, Uint8Array>();
  return {
    mediaStore: createMemoryMediaStore(),
    recordFiles: createMemoryRecordBackends().fileStore,
    files: {
      async readBytes(uri) {
        return cachedBytesByUri.get(uri) ?? Promise.reject(new Error(`ENOENT: ${uri}`));
      },
      async writeCacheFile(fileName, bytes) {
        const uri = `file:///cache/${fileName}`;
        cachedBytesByUri.set(uri, bytes);
        return uri;
      },
      async clearCache(retainedUris) {
        const uris = [...cachedBytesByUri.keys()].filter((uri) => !retainedUris.includes(uri));
        uris.forEach((uri) => cachedBytesByUri.delete(uri));
      },
    },
  };
}
