import fc from 'fast-check';
import { createEphemerisSample } from '../../../../dev/samples/ephemerisSample';
import { UserFacingError } from '../errors';
import { readEphemeris } from './ephemerisReader';

const ISSUED_AT = Date.UTC(2026, 6, 13, 11, 59, 41);
const SAMPLE = createEphemerisSample(ISSUED_AT, 4);
const SUMMARY = { format: 'ltef', satelliteCount: 4, issuedAt: ISSUED_AT };

const encodeText = (text) => new TextEncoder().encode(text);
const readText = (text) => readEphemeris(encodeText(text));

test('column 3 is GPS time, 18 s ahead of UTC', () => {
  const { summary } = readText('1,0,1400000018,0,0,0,0,0,0,0,0,0,0,0,0,0,16\n');
  expect(new Date(summary.issuedAt).toISOString()).toBe('2024-05-17T16:53:20.000Z');
});

test.each([
  ['no change', SAMPLE],
  ['a byte order mark', `\uFEFF${SAMPLE}`],
  ['CRLF', SAMPLE.replaceAll('\n', '\r\n')],
  ['no final line break', SAMPLE.trimEnd()],
  ['semicolons', SAMPLE.replaceAll(',', ';')],
  ['tabs', SAMPLE.replaceAll(',', '\t')],
  ['padded cells', SAMPLE.replaceAll(',', ', ')],
  ['quoted cells', SAMPLE.replace(/-?\d+/g, '"$&"')],
  ['grouped digits', SAMPLE.replace(/-?\d+/g, (cell) => `"${Number(cell).toLocaleString('en')}"`)],
  ['decimal zeros', SAMPLE.replace(/\d+/g, '$&.00')],
  ['negatives in brackets', SAMPLE.replace(/-(\d+)/g, '($1)')],
  ['empty rows', SAMPLE.replaceAll('\n', '\n,,,\n\n')],
  ['a trailing separator', SAMPLE.replaceAll('\n', ',\n')],
  ['a title', `Ephemeris, July\n2026-07-13\n\n${SAMPLE}`],
])('a file with %s gives the original summary and bytes', (_, text) => {
  expect(readText(text)).toEqual({ summary: SUMMARY, bytes: encodeText(SAMPLE) });
});

test('counts a repeated satellite once', () => {
  expect(readText(SAMPLE + SAMPLE).summary.satelliteCount).toBe(4);
});

test('dates a file by its oldest row', () => {
  const newerRows = createEphemerisSample(Date.UTC(2026, 8, 1), 2);
  expect(readText(newerRows + SAMPLE).summary.issuedAt).toBe(ISSUED_AT);
});

test.each([
  ['an empty file', '', 'is empty'],
  ['white space', ' \r\n', 'is empty'],
  ['a web page', '\n<!DOCTYPE html><title>Sign in</title>', 'web page'],
  ['a file over 5 MB', 'x'.repeat(5_000_001), 'over 5 MB'],
  ['a short row', SAMPLE.replace(',16\n', '\n'), 'line 1 is incomplete'],
  ['an empty last column', SAMPLE.replaceAll(',16\n', ',\n'), 'line 1 is incomplete'],
  ['a long row', `${SAMPLE.trimEnd()},5\n`, 'Line 4 of this file is damaged'],
  ['scientific notation', SAMPLE.replace(/\d{10}/g, '1.47E+09'), 'Line 1 has “1.47E+09”'],
])('rejects %s with the cause', (_, text, expectedMessage) => {
  expect(() => readText(text)).toThrow(expectedMessage);
});

test('rejects a file that is cut inside any row after the first', () => {
  for (let length = SAMPLE.indexOf('\n'); length < SAMPLE.length; length += 1) {
    if (SAMPLE[length] !== '\n' && SAMPLE[length - 1] !== '\n') {
      expect(() => readText(SAMPLE.slice(0, length))).toThrow('cut off');
    }
  }
});

test('rejects a file that is cut inside its first row', () => {
  expect(() => readText(SAMPLE.slice(0, 30))).toThrow('cut off');
});

test.each(['ONEWEB-0012\n1 44057U 19010A\n', '1,2,3\n4,5,6\n'])(
  'passes the unknown format %j on unchanged',
  (text) => {
    expect(readText(text)).toEqual({ summary: { format: 'unknown' }, bytes: encodeText(text) });
  },
);

test('a corrupted file is read as ltef or rejected with a message, never passed on as unknown', () => {
  fc.assert(
    fc.property(fc.nat(SAMPLE.length), fc.string({ unit: 'binary-ascii' }), (index, noise) => {
      let result;
      try {
        result = readText(SAMPLE.slice(0, index) + noise + SAMPLE.slice(index)).summary.format;
      } catch (error) {
        result = error instanceof UserFacingError ? 'rejected' : error;
      }
      expect(['ltef', 'rejected']).toContain(result);
    }),
  );
});
