import { once } from 'es-toolkit';
import type { TerminalCredentials } from '../../types/link.types';
import { getPorts } from '../ports.service';
import { createSecretStorage } from './secrets.service';

// Each user has one entry: the credentials of the terminal that they connected to last.

export const NO_CREDENTIALS: TerminalCredentials = { username: '', password: '' };

const getSecretStorage = once(() => createSecretStorage(getPorts().keychain));

function getCredentialsKey(userId: string): string {
  return `terminalCredentials.${userId}`;
}

/** An unreadable keychain counts as empty: the terminal then asks for its password again. */
export async function readTerminalCredentials(userId: string): Promise<TerminalCredentials> {
  try {
    const text = await getSecretStorage().getItem(getCredentialsKey(userId));
    return text === null ? NO_CREDENTIALS : (JSON.parse(text) as TerminalCredentials);
  } catch {
    return NO_CREDENTIALS;
  }
}

export function deleteTerminalCredentials(userId: string): Promise<void> {
  return getSecretStorage().removeItem(getCredentialsKey(userId));
}

export function writeTerminalCredentials(
  userId: string,
  { username, password }: TerminalCredentials,
): Promise<void> {
  return password === ''
    ? deleteTerminalCredentials(userId)
    : getSecretStorage().setItem(getCredentialsKey(userId), JSON.stringify({ username, password }));
}
