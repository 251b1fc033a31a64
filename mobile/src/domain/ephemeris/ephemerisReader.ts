import { MAX_EPHEMERIS_BYTES } from '@boresight/shared/terminalApi';
import type { EphemerisSummary } from '../../types/ephemeris.types';
import { UserFacingError } from '../errors';
import { summarizeLtefRows } from './ltefFormat';
import { createTruncationError, findLtefDelimiter, normalizeLtefLines } from './ltefNormalization';

/** Decoding is slow on a phone, so the format is recognized from the start of the file. */
const FORMAT_DETECTION_BYTES = 16 * 1024;

const WEB_PAGE_PATTERN = /<(!doctype html|html|head|body|meta|script|title)\b/i;
const LINE_BREAK_PATTERN = /\r\n?|\n/;
const PARTIAL_FIRST_ROW_PATTERN = /^\d+(,-?\d*){0,16}$/;

interface Ephemeris {
  summary: EphemerisSummary;
  /** The content to upload: ltef.csv as an operator writes it, or an unknown format unchanged. */
  bytes: Uint8Array;
}

/** Call it before reading a file whose size is known. */
export function assertEphemerisSize(sizeBytes: number): void {
  if (sizeBytes > MAX_EPHEMERIS_BYTES) {
    throw new UserFacingError(
      'This file is over 5 MB, and an ephemeris is about 45 KB. Check that it is the right file.',
    );
  }
}

/** A cut inside the last value leaves a well-formed row. Only the other rows can reveal it. */
function isLastValueTruncated(rows: readonly string[]): boolean {
  const lastValues = rows.map((row) => row.slice(row.lastIndexOf(',')));
  const finalValue = lastValues.pop() ?? '';
  return (
    lastValues.length > 0 &&
    lastValues.every((value) => value !== finalValue && value.startsWith(finalValue))
  );
}

function parseLtefRows(rows: readonly string[], hasFinalLineBreak: boolean): Ephemeris | null {
  const summary = summarizeLtefRows(rows);
  if (summary && !hasFinalLineBreak && isLastValueTruncated(rows)) {
    throw createTruncationError(rows.length);
  }
  return summary && { summary, bytes: new TextEncoder().encode(`${rows.join('\n')}\n`) };
}

function readLtef(bytes: Uint8Array, delimiter: string): Ephemeris | null {
  const text = new TextDecoder().decode(bytes);
  const content = text.trimEnd();
  const lines = content.split(LINE_BREAK_PATTERN);
  const hasFinalLineBreak = content.length < text.length;
  return (
    parseLtefRows(lines, hasFinalLineBreak) ??
    parseLtefRows(normalizeLtefLines(lines, delimiter), hasFinalLineBreak)
  );
}

/** Throws a `UserFacingError` for a file that no terminal could use. */
export function readEphemeris(bytes: Uint8Array): Ephemeris {
  assertEphemerisSize(bytes.length);
  const head = new TextDecoder().decode(bytes.subarray(0, FORMAT_DETECTION_BYTES)).trim();
  if (head === '') {
    throw new UserFacingError('This file is empty. Get the file again.');
  }
  if (WEB_PAGE_PATTERN.test(head)) {
    throw new UserFacingError(
      'This is a web page, perhaps a sign-in page, and not an ephemeris. Get the file itself.',
    );
  }
  const delimiter = findLtefDelimiter(head.split(LINE_BREAK_PATTERN));
  if (!delimiter && PARTIAL_FIRST_ROW_PATTERN.test(head)) {
    throw createTruncationError(1);
  }
  const ephemeris = delimiter ? readLtef(bytes, delimiter) : null;
  return ephemeris ?? { summary: { format: 'unknown' }, bytes };
}
