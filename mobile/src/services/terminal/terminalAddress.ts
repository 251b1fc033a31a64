import { IPv4 } from 'ipaddr.js';
import { z } from 'zod';
import { getUserMessage } from '../../domain/errors';
import { TerminalError } from './terminalError';

const ADDRESS_PATTERN = /^(?:http:\/\/)?([\d.]+)(?::([1-9]\d{0,4}))?\/?$/i;
const MAX_PORT = 65_535;
const ALLOWED_RANGES = ['private', 'loopback'];

/**
 * Returns `host` or `host:port`. Host names are rejected, because DNS on an untrusted network can
 * resolve one to any address.
 */
export function parseTerminalAddress(text: string): string {
  // The decimal keypad of many locales has a comma and no point.
  const [, host = '', port] = ADDRESS_PATTERN.exec(text.trim().replaceAll(',', '.')) ?? [];
  if (!IPv4.isValidFourPartDecimal(host) || Number(port) > MAX_PORT) {
    throw new TerminalError('invalidAddress');
  }
  if (!ALLOWED_RANGES.includes(IPv4.parse(host).range())) {
    throw new TerminalError(
      'invalidAddress',
      'That is not a local address. A terminal’s starts with 192.168, 10, or 172.16 to 172.31.',
    );
  }
  return port ? `${host}:${port}` : host;
}

/** The same rule as a form field. */
export const terminalAddressSchema = z.string().transform((text, context) => {
  try {
    return parseTerminalAddress(text);
  } catch (error) {
    context.addIssue(getUserMessage(error));
    return z.NEVER;
  }
});
