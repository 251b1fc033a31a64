import { randomBytes } from 'node:crypto';

const TOKEN_BYTES = 20;
const TOKEN_PATH_PATTERN = /\/([0-9a-f]{40})$/;

/** Hexadecimal, because a messaging app can cut a link at a trailing `-` or `_`. */
export function createLinkToken(): string {
  return randomBytes(TOKEN_BYTES).toString('hex');
}

/** Returns the last segment of `path` when it has the form of a token. */
export function parseLinkToken(path: string): string | null {
  return TOKEN_PATH_PATTERN.exec(path)?.[1] ?? null;
}
