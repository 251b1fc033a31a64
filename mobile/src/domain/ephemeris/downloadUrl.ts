import { attempt } from 'es-toolkit';
import { z } from 'zod';

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
const DEFAULT_FILE_NAME = 'ltef.csv';

function parseUrl(text: string): URL | null {
  return attempt(() => new URL(SCHEME_PATTERN.test(text) ? text : `https://${text}`))[1];
}

/** An address typed without a scheme is read as https. */
export const downloadUrlSchema = z
  .string()
  .trim()
  .transform(parseUrl)
  .pipe(z.instanceof(URL, { error: 'Enter the file’s full address, as your operator gave it.' }))
  .refine((url) => url.protocol === 'https:', 'The address must start with https://.')
  .refine(
    (url) => !url.username && !url.password,
    'Leave the user name and password out of the address.',
  )
  .transform((url) => url.href);

export function getUrlFileName(url: string): string {
  return /[\w.-]+\.\w+$/.exec(new URL(url).pathname)?.[0] ?? DEFAULT_FILE_NAME;
}
