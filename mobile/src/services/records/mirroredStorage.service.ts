import { noop } from 'es-toolkit';
import type { RecordBackends } from '../../types/record.types';

export interface MirroredStorage {
  listKeys(): string[];
  /** Omits keys that do not exist. */
  readTexts(keys: readonly string[]): Promise<Map<string, string>>;
  readFileCopy(key: string): Promise<string | null>;
  /** Null deletes the key. Resolves only when both copies are written. */
  writeText(key: string, text: string | null): Promise<void>;
}

/** Keeps each value in the key-value store and in a file, and restores either from the other. */
export async function openMirroredStorage(
  { keyValueStore, fileStore }: RecordBackends,
  keyPrefix: string,
): Promise<MirroredStorage> {
  const hasPrefix = (key: string): boolean => key.startsWith(keyPrefix);
  const [storeKeys, fileNames] = await Promise.all([
    keyValueStore.getAllKeys(),
    fileStore.listNames(),
  ]);
  const keysWithFile = new Set(fileNames.filter(hasPrefix));
  const knownKeys = new Set([...storeKeys.filter(hasPrefix), ...keysWithFile]);

  async function writeFileCopy(key: string, text: string): Promise<void> {
    await fileStore.writeText(key, text);
    keysWithFile.add(key);
  }

  // A failed repair is retried at the next launch, and must not fail the read.
  async function repairCopies(key: string, storedText: string | null): Promise<string | null> {
    if (storedText !== null) {
      await writeFileCopy(key, storedText).catch(noop);
      return storedText;
    }
    const fileText = await fileStore.readText(key);
    if (fileText !== null) {
      await keyValueStore.setItem(key, fileText).catch(noop);
    }
    return fileText;
  }

  async function readTexts(keys: readonly string[]): Promise<Map<string, string>> {
    const existingKeys = keys.filter((key) => knownKeys.has(key));
    const entries = existingKeys.length > 0 ? await keyValueStore.multiGet(existingKeys) : [];
    const texts = new Map<string, string>();
    for (const [key, storedText] of entries) {
      const hasBothCopies = storedText !== null && keysWithFile.has(key);
      const text = hasBothCopies ? storedText : await repairCopies(key, storedText);
      if (text !== null) {
        texts.set(key, text);
      }
    }
    return texts;
  }

  // The file goes first: a file without its key-value entry would be restored.
  async function deleteCopies(key: string): Promise<void> {
    await fileStore.deleteFile(key);
    keysWithFile.delete(key);
    await keyValueStore.removeItem(key);
    knownKeys.delete(key);
  }

  async function writeCopies(key: string, text: string): Promise<void> {
    await writeFileCopy(key, text);
    try {
      await keyValueStore.setItem(key, text);
    } catch (error) {
      // Otherwise a record reported as not saved would appear at the next launch.
      if (!knownKeys.has(key)) {
        await deleteCopies(key).catch(noop);
      }
      throw error;
    }
    knownKeys.add(key);
  }

  return {
    listKeys: () => [...knownKeys],
    readTexts,
    readFileCopy: (key) => fileStore.readText(key),
    writeText: (key, text) => (text === null ? deleteCopies(key) : writeCopies(key, text)),
  };
}
