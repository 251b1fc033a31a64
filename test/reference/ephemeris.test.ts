import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { inspectEphemeris } from '../../dev/inspect/inspectEphemeris';
import { readEphemeris } from '../../mobile/src/domain/ephemeris/ephemerisReader';

const FILE_PATH = path.join(process.env.REFERENCE_DATA_DIRECTORY, 'ephemeris/ltef.csv');

test('the real ephemeris has its known satellite count and time', async () => {
  expect(await inspectEphemeris(FILE_PATH)).toEqual({
    format: 'ltef',
    satellites: 5,
    issuedAt: '2026-07-13T11:59:41.000Z',
  });
});

test('the real ephemeris is uploaded byte for byte', () => {
  const content = readFileSync(FILE_PATH);
  expect(Buffer.from(readEphemeris(content).bytes)).toEqual(content);
});
