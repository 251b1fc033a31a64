import { trim } from 'es-toolkit';
import { takeCharacters } from './reportText';

// At 4 bytes for each character, the whole name stays under the 255 bytes that file systems allow.
const MAX_SITE_CHARACTERS = 50;

// ASCII other than letters and digits, then control, space, invisible and text-direction characters.
const SEPARATOR_PATTERN =
  /(?:[^A-Za-z0-9\u00a1-\uffff]|[\s\u00ad\u061c\u2000-\u206f\ufff0-\uffff])+/g;

/** Safe on any file system and in a header. Letters of every script are kept. */
export function createReportFileName(siteName: string, revisionNumber: number): string {
  const slug = trim(siteName.replace(SEPARATOR_PATTERN, '-'), '-');
  const shortSlug = trim(takeCharacters(slug, MAX_SITE_CHARACTERS), '-');
  return `${['Installation-report', shortSlug, `rev${revisionNumber}`].filter(Boolean).join('-')}.pdf`;
}
