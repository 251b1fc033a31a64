import type { FileAccess } from '@boresight/mobile/src/types/ports.types';
import { sumBy } from 'es-toolkit';
import { assertDiskHasSpace } from '../device/simulatedDisk';
import { measureDocuments } from './browserStorage';
import { assertFileName } from './deviceLimits';

// A reload empties the cache, as a phone's system may between two launches.
const cacheFilesByUri = new Map<string, File>();

export function getCacheFileName(uri: string): string | undefined {
  return cacheFilesByUri.get(uri)?.name;
}

async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`Reading ${uri} returned HTTP ${response.status}`);
  }
  return response.blob();
}

async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export const browserFiles: FileAccess = {
  readBytes: async (uri) => readBlobBytes(await readBlob(uri)),

  async openByteSource(uri) {
    const blob = await readBlob(uri);
    let isClosed = false;
    return {
      sizeBytes: blob.size,
      async readRange(offset, length) {
        if (isClosed) {
          throw new Error(`readRange() was called after close() on ${uri}`);
        }
        return readBlobBytes(blob.slice(offset, offset + length));
      },
      close() {
        isClosed = true;
      },
    };
  },

  async writeCacheFile(fileName, bytes, mime) {
    assertFileName(fileName);
    assertDiskHasSpace();
    const file = new File([bytes.slice()], fileName, { type: mime });
    const uri = URL.createObjectURL(file);
    cacheFilesByUri.set(uri, file);
    return uri;
  },

  async measureStorage() {
    const cacheBytes = sumBy([...cacheFilesByUri.values()], (file) => file.size);
    return { ...(await measureDocuments()), cacheBytes };
  },

  async clearCache(retainedUris) {
    for (const uri of cacheFilesByUri.keys()) {
      if (!retainedUris.includes(uri)) {
        URL.revokeObjectURL(uri);
        cacheFilesByUri.delete(uri);
      }
    }
  },
};
