import { CryptoDigestAlgorithm, digest, getRandomBytes } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

/** Phones have no global `crypto`, so uuid takes its random bytes from expo-crypto. */
export function createId(): string {
  return createUuid({ random: getRandomBytes(16) });
}

export async function computeSha256Hex(bytes: Uint8Array): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
