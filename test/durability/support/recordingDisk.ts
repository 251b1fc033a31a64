import AsyncStorage from '@react-native-async-storage/async-storage';
import { createMemoryMediaStore } from '../../support/memoryMediaStore';
import { createMemoryRecordBackends } from '../../support/memoryRecordBackends';

export interface DiskWrite {
  area: 'entries' | 'files' | 'media';
  key: string;
  /** Undefined deletes the key. */
  value?: string | Uint8Array;
}

/** The key-value store, record files and media of one phone. It reports each write in order. */
export function createRecordingDisk(onWrite: (write: DiskWrite) => void) {
  const { entries, files, keyValueStore, fileStore } = createMemoryRecordBackends();
  const mediaStore = createMemoryMediaStore();
  const areas = { entries, files, media: mediaStore.bytesByKey };

  function applyWrite({ area, key, value }: DiskWrite) {
    if (value === undefined) {
      areas[area].delete(key);
    } else {
      areas[area].set(key, value);
    }
  }

  async function recordWrite(area: DiskWrite['area'], key: string, value?: DiskWrite['value']) {
    onWrite({ area, key, value });
    applyWrite({ area, key, value });
  }

  Object.assign(AsyncStorage, keyValueStore, {
    setItem: (key, text) => recordWrite('entries', key, text),
    removeItem: (key) => recordWrite('entries', key),
  });

  return {
    areas,
    ports: {
      recordFiles: {
        ...fileStore,
        // A phone replaces a file by deleting it and then moving the new one into place.
        writeText: (name, text) =>
          recordWrite('files', name).then(() => recordWrite('files', name, text)),
        deleteFile: (name) => recordWrite('files', name),
      },
      mediaStore: {
        ...mediaStore,
        put: (key, bytes) => recordWrite('media', key, bytes),
        delete: (key) => recordWrite('media', key),
      },
    },
    /** Leaves the disk as a process killed after `writes` would. */
    replayWrites(writes: DiskWrite[]) {
      Object.values(areas).forEach((area) => area.clear());
      writes.forEach(applyWrite);
    },
  };
}
