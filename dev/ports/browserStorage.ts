import type {
  Keychain,
  MediaStore,
  RecordFileStore,
  StorageUsage,
} from '@boresight/mobile/src/types/ports.types';
import { sumBy } from 'es-toolkit';
import { createStore, del, get, keys, set, values } from 'idb-keyval';
import { assertDiskHasSpace } from '../device/simulatedDisk';
import { assertFileName, assertKeychainItem, assertRelativePath } from './deviceLimits';

interface StoredMedia {
  bytes: Uint8Array<ArrayBuffer>;
  mime: string;
}

const mediaDatabase = createStore('media', 'files');
const recordDatabase = createStore('records', 'files');
const keychainDatabase = createStore('keychain', 'items');

const objectUrlsByKey = new Map<string, string>();

export const browserMediaStore: MediaStore = {
  async put(key, bytes, mime) {
    assertRelativePath(key);
    assertDiskHasSpace();
    await set(key, { bytes: bytes.slice(), mime } satisfies StoredMedia, mediaDatabase);
    objectUrlsByKey.delete(key);
  },
  async get(key) {
    return (await get<StoredMedia>(key, mediaDatabase))?.bytes ?? null;
  },
  async url(key) {
    let url = objectUrlsByKey.get(key);
    if (!url) {
      // As on a phone, a missing key has a URI too, and only reading it fails.
      const media = await get<StoredMedia>(key, mediaDatabase);
      url = URL.createObjectURL(new Blob(media ? [media.bytes] : [], { type: media?.mime }));
      if (!media) {
        URL.revokeObjectURL(url);
      }
      objectUrlsByKey.set(key, url);
    }
    return url;
  },
  async delete(key) {
    await del(key, mediaDatabase);
    objectUrlsByKey.delete(key);
  },
};

export const browserRecordFiles: RecordFileStore = {
  listNames: () => keys<string>(recordDatabase),
  readText: async (name) => (await get<string>(name, recordDatabase)) ?? null,
  async writeText(name, text) {
    assertFileName(name);
    assertDiskHasSpace();
    await set(name, text, recordDatabase);
  },
  deleteFile: (name) => del(name, recordDatabase),
};

export const browserKeychain: Keychain = {
  async getItem(key) {
    assertKeychainItem(key);
    return (await get<string>(key, keychainDatabase)) ?? null;
  },
  async setItem(key, value) {
    assertKeychainItem(key, value);
    await set(key, value, keychainDatabase);
  },
  async removeItem(key) {
    assertKeychainItem(key);
    await del(key, keychainDatabase);
  },
};

export async function measureDocuments(): Promise<Omit<StorageUsage, 'cacheBytes'>> {
  return {
    recordBytes: new Blob(await values<string>(recordDatabase)).size,
    mediaBytes: sumBy(await values<StoredMedia>(mediaDatabase), ({ bytes }) => bytes.length),
  };
}
