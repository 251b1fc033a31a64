import { sumBy } from 'es-toolkit';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { createId } from '../src/services/crypto.service';
import type { FileAccess } from '../src/types/ports.types';
import { writeFileAtomically } from './atomicFiles';
import { MEDIA_DIRECTORY, RECORD_DIRECTORY } from './deviceStorage';

const EXPORT_DIRECTORY = new Directory(Paths.cache, 'Exports');

// The rest of the cache holds files that are in use: fonts, bundled assets and the HTTP cache.
const DISPOSABLE_DIRECTORIES = [
  EXPORT_DIRECTORY,
  ...['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'].map(
    (name) => new Directory(Paths.cache, name),
  ),
];

// Path separators, and what expo-file-system leaves unescaped but Android's URI parser rejects.
const UNSAFE_NAME_CHARACTERS = /[/\\[\]|^]/g;

function measureDirectory(directory: Directory): number {
  return directory.exists ? (directory.size ?? 0) : 0;
}

function listFilesRecursively(directory: Directory): File[] {
  return (directory.exists ? directory.list() : []).flatMap((entry) =>
    entry instanceof Directory ? listFilesRecursively(entry) : entry,
  );
}

export const deviceFiles: FileAccess = {
  readBytes: async (uri) => new File(uri).bytes(),

  async openByteSource(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      sizeBytes: handle.size ?? 0,
      async readRange(offset, length) {
        // On iOS, seeking a closed handle raises a native exception. Its offset reads as null.
        if (handle.offset === null) {
          throw new Error(`readRange() was called after close() on ${uri}`);
        }
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },

  async writeCacheFile(fileName, bytes) {
    const path = `${createId()}/${fileName.replace(UNSAFE_NAME_CHARACTERS, '_')}`;
    return writeFileAtomically(EXPORT_DIRECTORY, path, bytes).uri;
  },

  measureStorage: async () => ({
    recordBytes: measureDirectory(RECORD_DIRECTORY),
    mediaBytes: measureDirectory(MEDIA_DIRECTORY),
    cacheBytes: sumBy(DISPOSABLE_DIRECTORIES, measureDirectory),
  }),

  async clearCache(retainedUris) {
    // By name, because one file has several URIs: /var and /private/var on iOS.
    const retainedNames = new Set(retainedUris.map((uri) => Paths.basename(uri)));
    DISPOSABLE_DIRECTORIES.flatMap(listFilesRecursively)
      .filter((file) => !retainedNames.has(file.name))
      .forEach((file) => file.delete());
  },
};
