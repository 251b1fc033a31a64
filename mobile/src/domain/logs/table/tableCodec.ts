import { LOG_CHANNELS, type LogHeadings, type LogTable } from '../../../types/log.types';
import { listChannels } from './logTable';

// A stored table is its times, then each present channel in the order of LOG_CHANNELS.

function getRowBytes(channelCount: number): number {
  return Float64Array.BYTES_PER_ELEMENT + channelCount * Float32Array.BYTES_PER_ELEMENT;
}

export function encodeTable(table: LogTable): Uint8Array {
  const rowCount = table.timesMs.length;
  const channels = listChannels(table);
  const buffer = new ArrayBuffer(rowCount * getRowBytes(channels.length));
  new Float64Array(buffer, 0, rowCount).set(table.timesMs);
  channels.forEach(([, values], index) => {
    new Float32Array(buffer, rowCount * getRowBytes(index), rowCount).set(values);
  });
  return new Uint8Array(buffer);
}

/** Returns null unless `bytes` holds whole rows of the channels that `headings` names. */
export function decodeTable(bytes: Uint8Array, headings: LogHeadings): LogTable | null {
  const storedChannels = LOG_CHANNELS.filter((channel) => headings[channel] !== undefined);
  const rowCount = bytes.length / getRowBytes(storedChannels.length);
  if (!Number.isInteger(rowCount)) {
    return null;
  }
  // A copy, because `bytes` need not start at a multiple of 8.
  const { buffer } = new Uint8Array(bytes);
  const channels: LogTable['channels'] = {};
  storedChannels.forEach((channel, index) => {
    channels[channel] = new Float32Array(buffer, rowCount * getRowBytes(index), rowCount);
  });
  return { timesMs: new Float64Array(buffer, 0, rowCount), channels };
}
