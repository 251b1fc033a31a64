import { Directory, Paths } from 'expo-file-system';
import { createTaskQueue } from '../src/services/scheduling/taskQueue.service';
import type { MediaStore, RecordFileStore } from '../src/types/ports.types';
import { deleteFile, listFileNames, resolveFile, writeFileAtomically } from './atomicFiles';

export const MEDIA_DIRECTORY = new Directory(Paths.document, 'media');
export const RECORD_DIRECTORY = new Directory(Paths.document, 'records');

// Media is read on a native thread, so a write must wait until the read has ended.
const enqueueTask = createTaskQueue();

export const deviceMediaStore: MediaStore = {
  put: (key, bytes) =>
    enqueueTask(async () => {
      writeFileAtomically(MEDIA_DIRECTORY, key, bytes);
    }),
  get: (key) =>
    enqueueTask(async () => {
      const file = resolveFile(MEDIA_DIRECTORY, key);
      return file.exists ? file.bytes() : null;
    }),
  url: async (key) => resolveFile(MEDIA_DIRECTORY, key).uri,
  delete: (key) => enqueueTask(async () => deleteFile(MEDIA_DIRECTORY, key)),
};

export const deviceRecordFiles: RecordFileStore = {
  listNames: async () => listFileNames(RECORD_DIRECTORY),
  async readText(name) {
    const file = resolveFile(RECORD_DIRECTORY, name);
    return file.exists ? file.textSync() : null;
  },
  async writeText(name, text) {
    writeFileAtomically(RECORD_DIRECTORY, name, new TextEncoder().encode(text));
  },
  deleteFile: async (name) => deleteFile(RECORD_DIRECTORY, name),
};
