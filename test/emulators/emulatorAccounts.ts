import type { Role } from '@boresight/shared/role';
import { retry } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { fetchEmulatorHosts, PROJECT_ID } from './emulatorHosts';

const TRIGGER_POLLING = { delay: 100, retries: 600 };

export interface EmulatorAccount {
  uid: string;
  email: string;
  password: string;
}

interface AccountOptions {
  role?: Role;
  email?: string;
  password?: string;
}

/** The emulators give administrator rights to the token `owner`. */
async function callEmulator<Result>(url: string, body?: object): Promise<Result> {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${url} returned HTTP ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

export function createUniqueEmail(): string {
  return `installer-${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates the account in the Auth emulator, unless `email` has one, and gives it `role`. */
export async function createEmulatorAccount({
  role = 'installer',
  email = createUniqueEmail(),
  password = randomUUID(),
}: AccountOptions = {}): Promise<EmulatorAccount> {
  const { auth, firestore } = await fetchEmulatorHosts();
  const accountsUrl = `http://${auth}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts`;
  const usersUrl = `http://${firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents/users`;

  type User = { localId: string };
  const { users } = await callEmulator<{ users?: User[] }>(`${accountsUrl}:lookup`, {
    email: [email],
  });
  const { localId: uid } =
    users?.[0] ?? (await callEmulator<User>(accountsUrl, { email, password }));

  // The sign-up trigger sets the role, then writes the profile. Waiting keeps it from undoing `role`.
  await retry(() => callEmulator(`${usersUrl}/${uid}`), TRIGGER_POLLING);
  await callEmulator(`${accountsUrl}:update`, {
    localId: uid,
    customAttributes: JSON.stringify({ role }),
  });
  return { uid, email, password };
}
