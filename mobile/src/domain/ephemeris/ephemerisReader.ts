import { MAX_EPHEMERIS_BYTES } from '@boresight/shared/terminalApi';
import type { EphemerisSummary } from '../../types/ephemeris.types';
import { UserFacingError } from '../errors';
import { summarizeLtefRows } from './ltefFormat';
import { createCutOffError, normalizeLtefLines } from './ltefNormalization';

const WEB_PAGE_PATTERN = /<(!doctype html|html|head|body|meta|script|title)\b/i;
const WEB_PAGE_SEARCH_LENGTH = 2000;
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
    throw createCutOffError(rows.length);
  }
  return summary && { summary, bytes: new TextEncoder().encode(`${rows.join('\n')}\n`) };
}

/** Throws a `UserFacingError` for a file that no terminal could use. */
export function readEphemeris(bytes: Uint8Array): Ephemeris {
  assertEphemerisSize(bytes.length);
  const text = new TextDecoder().decode(bytes);
  const content = text.trimEnd();
  if (content === '') {
    throw new UserFacingError('This file is empty. Get the file again.');
  }
  if (WEB_PAGE_PATTERN.test(content.trimStart().slice(0, WEB_PAGE_SEARCH_LENGTH))) {
    throw new UserFacingError(
      'This is a web page, perhaps a sign-in page, and not an ephemeris. Get the file itself.',
    );
  }
  const lines = content.split(/\r\n?|\n/);
  const hasFinalLineBreak = content.length < text.length;
  const ephemeris =
    parseLtefRows(lines, hasFinalLineBreak) ??
    parseLtefRows(normalizeLtefLines(lines), hasFinalLineBreak);
  if (!ephemeris && PARTIAL_FIRST_ROW_PATTERN.test(content)) {
    throw createCutOffError(1);
  }
  return ephemeris ?? { summary: { format: 'unknown' }, bytes };
}
