import { UserFacingError } from '../../domain/errors';

const USER_MESSAGES = {
  invalidAddress: 'Enter the terminal’s local address as four numbers, such as 192.168.100.1.',
  noWifi: 'This phone is not on Wi-Fi. Join the terminal’s Wi-Fi, then try again.',
  blockedByVpn: 'A VPN on this phone is blocking the terminal. Switch it off, then try again.',
  unreachable:
    'No terminal answered at this address. Check that it has power and that this phone is on its Wi-Fi.',
  timeout:
    'The terminal did not answer in time. Check that this phone is on its Wi-Fi, and move closer.',
  passwordRequired: 'This terminal asks for a password. Enter it, then connect again.',
  passwordRejected: 'The terminal refused the password. Check it, then connect again.',
  notTerminal:
    'Another device answered at this address, such as a router or a Starlink dish. Join the terminal’s Wi-Fi, or check the address.',
  serialMismatch:
    'A different terminal now answers at this address. Nothing was changed on it. Join the right terminal’s Wi-Fi.',
  notFound: 'The terminal does not offer this. Its software may need an update.',
  malformedResponse: 'The terminal’s answer was cut off or unreadable. Move closer and try again.',
  serverError: 'The terminal is busy or still starting. Wait a minute, then try again.',
  rejected: 'The terminal refused the request.',
  roleDenied: 'Only a senior installer can do this. Ask support to change your role.',
} as const;

export type TerminalErrorCode = keyof typeof USER_MESSAGES;

const LINK_ERROR_CODES: readonly TerminalErrorCode[] = [
  'noWifi',
  'blockedByVpn',
  'unreachable',
  'timeout',
];

/** Every failure of a terminal call. `message` gives the likely cause in the user's words. */
export class TerminalError extends UserFacingError {
  readonly code: TerminalErrorCode;

  constructor(code: TerminalErrorCode, message: string = USER_MESSAGES[code]) {
    super(message);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: TerminalErrorCode[]): boolean {
  return error instanceof TerminalError && codes.includes(error.code);
}

/** True when no response arrived, so the terminal may or may not have received the request. */
export function isLinkError(error: unknown): boolean {
  return hasErrorCode(error, ...LINK_ERROR_CODES);
}
