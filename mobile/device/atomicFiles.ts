import { File, type Directory } from 'expo-file-system';

// expo-file-system writes in place, and its overwriting move deletes the destination first. So
// content goes from `name.partial` to `name.complete` to `name`, and a reader finishes the last
// move if the app was killed during it. Every step is synchronous, so writes cannot interleave.
const PARTIAL_SUFFIX = '.partial';
const COMPLETE_SUFFIX = '.complete';

function deleteIfPresent(file: File): void {
  if (file.exists) {
    file.delete();
  }
}

/** Returns the file at `path`, which may not exist, after finishing an interrupted write. */
export function resolveFile(directory: Directory, path: string): File {
  if (path.split('/').includes('..')) {
    throw new Error(`path "${path}" leaves ${directory.uri}`);
  }
  const file = new File(directory, path);
  const completeFile = new File(directory, path + COMPLETE_SUFFIX);
  if (completeFile.exists) {
    completeFile.moveSync(file, { overwrite: true });
  }
  return file;
}

export function writeFileAtomically(directory: Directory, path: string, bytes: Uint8Array): File {
  resolveFile(directory, path).parentDirectory.create({ intermediates: true, idempotent: true });
  const partialFile = new File(directory, path + PARTIAL_SUFFIX);
  try {
    partialFile.write(bytes);
    // Android makes one write() call and ignores a short count, which is how a full disk shows.
    if (partialFile.size !== bytes.length) {
      throw new Error(`ENOSPC: wrote ${partialFile.size} of ${bytes.length} bytes to ${path}`);
    }
  } catch (error) {
    deleteIfPresent(partialFile);
    throw error;
  }
  partialFile.moveSync(new File(directory, path + COMPLETE_SUFFIX));
  return resolveFile(directory, path);
}

export function deleteFile(directory: Directory, path: string): void {
  deleteIfPresent(resolveFile(directory, path));
}

export function listFileNames(directory: Directory): string[] {
  const names = (directory.exists ? directory.list() : [])
    .map((entry) => entry.name)
    .filter((name) => !name.endsWith(PARTIAL_SUFFIX))
    .map((name) =>
      name.endsWith(COMPLETE_SUFFIX) ? name.slice(0, -COMPLETE_SUFFIX.length) : name,
    );
  return [...new Set(names)];
}
