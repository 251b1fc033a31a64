import { createMemoryMediaStore } from './memoryMediaStore';

/** The ports that records and media are stored through. */
export function createMemoryStoragePorts() {
  const textsByName = new Map<string, string>();
  const cachedBytesByUri = new Map<string, Uint8Array>();
  return {
    mediaStore: createMemoryMediaStore(),
    recordFiles: {
      listNames: async () => [...textsByName.keys()],
      readText: async (name) => textsByName.get(name) ?? null,
      writeText: async (name, text) => void textsByName.set(name, text),
      deleteFile: async (name) => void textsByName.delete(name),
    },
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
