import { z } from 'zod';
import { terminalIdentitySchema } from './terminal.types';

/**
 * `searching`: probing for the last terminal after a start. `rejoining`: the Wi-Fi settings were
 * changed. `otherTerminal`: a different device responds at the address.
 */
export type LinkState =
  'disconnected' | 'searching' | 'connected' | 'lost' | 'rebooting' | 'rejoining' | 'otherTerminal';

/** An outage that the user requested. Its failed polls are not a loss. */
export interface ExpectedOutage {
  linkState: 'rebooting' | 'rejoining';
  /** The boot during which the outage was requested. */
  bootId: string | null;
  requestedAt: number;
}

export interface Link {
  linkState: LinkState;
  /** Consecutive failed polls. */
  failureCount: number;
  expectedOutage: ExpectedOutage | null;
}

export interface LinkError {
  at: number;
  /** In the user's words. */
  message: string;
  /** A device responded, but asked for a password or rejected it. */
  needsPassword: boolean;
}

export interface TerminalCredentials {
  username: string;
  password: string;
}

export interface ConnectRequest extends TerminalCredentials {
  address: string;
}

export const terminalRecordSchema = terminalIdentitySchema.extend({
  /** The serial, or a generated id for a terminal that reports none. */
  id: z.string(),
  userId: z.string(),
  /** `host` or `host:port`. */
  ipAddress: z.string(),
  ssid: z.string().nullable(),
  lastSeen: z.number(),
  /** History points ever saved, including those that have since been overwritten. */
  savedPointCount: z.int().nonnegative(),
});
export type TerminalRecord = z.infer<typeof terminalRecordSchema>;
