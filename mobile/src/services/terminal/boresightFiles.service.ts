import {
  logRangeResponseSchema,
  MAX_EPHEMERIS_PART_BYTES,
  MAX_LOG_RANGE_BYTES,
  TERMINAL_API_PATHS,
} from '@boresight/shared/terminalApi';
import { attempt, clamp } from 'es-toolkit';
import { Base64 } from 'js-base64';
import type { ByteSource } from '../../types/ports.types';
import type { TerminalLogEntry } from '../../types/terminal.types';
import { computeSha256Hex, createId } from '../crypto.service';
import type { BoresightClient } from './boresightClient.service';
import { TerminalError } from './terminalError';

// `fetch` reports no upload progress, so even a small file goes in several parts.
const TARGET_PART_COUNT = 8;
const MIN_PART_BYTES = 8 * 1024;

export async function uploadEphemerisParts(
  client: BoresightClient,
  fileName: string,
  bytes: Uint8Array,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const uploadId = createId();
  const sizeBytes = bytes.length;
  const partBytes = clamp(
    Math.ceil(sizeBytes / TARGET_PART_COUNT),
    MIN_PART_BYTES,
    MAX_EPHEMERIS_PART_BYTES,
  );
  for (let offset = 0; offset < sizeBytes; offset += partBytes) {
    onProgress(offset / sizeBytes);
    const base64 = Base64.fromUint8Array(bytes.subarray(offset, offset + partBytes));
    await client.sendChange('POST', TERMINAL_API_PATHS.ephemerisPart, { uploadId, offset, base64 });
  }
  const sha256 = await computeSha256Hex(bytes);
  await client.sendChange('POST', TERMINAL_API_PATHS.ephemerisCommit, {
    uploadId,
    fileName,
    sizeBytes,
    sha256,
  });
  onProgress(1);
}

export function openLogSource(client: BoresightClient, entry: TerminalLogEntry): ByteSource {
  async function readPart(offset: number, length: number): Promise<Uint8Array> {
    const query = `name=${encodeURIComponent(entry.name)}&offset=${offset}&length=${length}`;
    const path = `${TERMINAL_API_PATHS.logRange}?${query}`;
    const { base64 } = await client.readResource(path, logRangeResponseSchema);
    const [, bytes] = attempt(() => Base64.toUint8Array(base64));
    if (bytes?.length !== length) {
      throw new TerminalError('malformedResponse');
    }
    return bytes;
  }

  return {
    sizeBytes: entry.sizeBytes,
    async readRange(offset, length) {
      const bytes = new Uint8Array(clamp(entry.sizeBytes - offset, 0, length));
      for (let index = 0; index < bytes.length; index += MAX_LOG_RANGE_BYTES) {
        const partLength = Math.min(MAX_LOG_RANGE_BYTES, bytes.length - index);
        bytes.set(await readPart(offset + index, partLength), index);
      }
      return bytes;
    },
    close() {},
  };
}
