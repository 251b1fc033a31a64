import { range } from 'es-toolkit';
import { Base64 } from 'js-base64';
import type { Keychain } from '../../types/ports.types';
import { createTaskQueue } from '../scheduling/taskQueue.service';

// Some iOS releases reject keychain values over about 2 KB.
const CHUNK_LENGTH = 1800;

interface SecretManifest {
  /** Writes alternate between two slots, so an interrupted write keeps the previous value. */
  slot: 0 | 1;
  chunkCount: number;
}

function getChunkKeys(key: string, { slot, chunkCount }: SecretManifest): string[] {
  const encodedKey = Base64.encodeURI(key);
  return range(chunkCount).map((index) => `${encodedKey}.${slot}.${index}`);
}

/** Wraps `keychain` so that it accepts any key, such as Firebase's, and values of any length. */
export function createSecretStorage(keychain: Keychain): Keychain {
  const enqueueTask = createTaskQueue();

  async function readManifest(key: string): Promise<SecretManifest | null> {
    const text = await keychain.getItem(Base64.encodeURI(key));
    return text === null ? null : (JSON.parse(text) as SecretManifest);
  }

  async function removeChunks(key: string, manifest: SecretManifest | null): Promise<void> {
    const chunkKeys = manifest ? getChunkKeys(key, manifest) : [];
    await Promise.all(chunkKeys.map((chunkKey) => keychain.removeItem(chunkKey)));
  }

  async function getItem(key: string): Promise<string | null> {
    const manifest = await readManifest(key);
    if (!manifest) {
      return null;
    }
    const chunks = await Promise.all(
      getChunkKeys(key, manifest).map((chunkKey) => keychain.getItem(chunkKey)),
    );
    return chunks.includes(null) ? null : Base64.decode(chunks.join(''));
  }

  async function setItem(key: string, value: string): Promise<void> {
    const previousManifest = await readManifest(key);
    const encodedValue = Base64.encode(value);
    const manifest: SecretManifest = {
      slot: previousManifest?.slot === 0 ? 1 : 0,
      chunkCount: Math.ceil(encodedValue.length / CHUNK_LENGTH),
    };
    for (const [index, chunkKey] of getChunkKeys(key, manifest).entries()) {
      const offset = index * CHUNK_LENGTH;
      await keychain.setItem(chunkKey, encodedValue.slice(offset, offset + CHUNK_LENGTH));
    }
    await keychain.setItem(Base64.encodeURI(key), JSON.stringify(manifest));
    await removeChunks(key, previousManifest);
  }

  async function removeItem(key: string): Promise<void> {
    const manifest = await readManifest(key);
    await keychain.removeItem(Base64.encodeURI(key));
    await removeChunks(key, manifest);
  }

  return {
    getItem: (key) => enqueueTask(() => getItem(key)),
    setItem: (key, value) => enqueueTask(() => setItem(key, value)),
    removeItem: (key) => enqueueTask(() => removeItem(key)),
  };
}
