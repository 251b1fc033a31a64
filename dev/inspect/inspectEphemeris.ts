import {
  assertEphemerisSize,
  readEphemeris,
} from '@boresight/mobile/src/domain/ephemeris/ephemerisReader';
import { readFile, stat } from 'node:fs/promises';

export async function inspectEphemeris(filePath: string): Promise<object> {
  assertEphemerisSize((await stat(filePath)).size);
  const { summary } = readEphemeris(await readFile(filePath));
  if (summary.format === 'unknown') {
    return summary;
  }
  return {
    format: summary.format,
    satellites: summary.satelliteCount,
    issuedAt: new Date(summary.issuedAt).toISOString(),
  };
}
