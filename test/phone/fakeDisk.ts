import { sumBy } from 'es-toolkit';

/** The storage behind fakeFileSystem.ts. Keys are decoded absolute paths. */
export const fakeDisk = {
  files: new Map<string, Uint8Array>(),
  directories: new Set<string>(),
  capacityBytes: Infinity,
  /** Once this many changes have succeeded, every later one throws, as if the app had been killed. */
  remainingChangeCount: Infinity,
};

export function resetFakeDisk() {
  Object.assign(fakeDisk, {
    files: new Map(),
    directories: new Set(['/app/documents', '/app/cache']),
    capacityBytes: Infinity,
    remainingChangeCount: Infinity,
  });
}

export function applyDiskChange(change: () => void) {
  if (fakeDisk.remainingChangeCount-- <= 0) {
    throw new Error('The process was killed');
  }
  change();
}

export function countBytesUnder(directoryPath: string) {
  const files = [...fakeDisk.files].filter(([path]) => path.startsWith(`${directoryPath}/`));
  return sumBy(files, ([, bytes]) => bytes.length);
}

resetFakeDisk();
