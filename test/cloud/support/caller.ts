import { randomUUID } from 'node:crypto';
import { createEmulatorAccount } from '../../emulators/emulatorAccounts';
import { PROJECT_ID } from '../../emulators/emulatorHosts';
import { WARRANTY_FIELDS } from '../../support/warrantyFixtures';

async function postJson(url: string, body: object, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Rejects with the error object of the callable protocol: `{status, message, details}`. */
export async function callFunction(name: string, data: unknown, idToken?: string) {
  const url = `http://${process.env.FUNCTIONS_EMULATOR_HOST}/${PROJECT_ID}/us-central1/${name}`;
  const headers = idToken ? { Authorization: `Bearer ${idToken}` } : {};
  const { result, error } = await postJson(url, { data }, headers);
  return error ? Promise.reject(error) : result;
}

export async function signInCaller({ uid, email, password }) {
  const url = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator`;
  const { idToken } = await postJson(url, { email, password, returnSecureToken: true });
  const call = (name: string, data = {}) => callFunction(name, { userId: uid, ...data }, idToken);
  return { uid, email, password, idToken, call };
}

export async function createCaller(role = 'installer') {
  return signInCaller(await createEmulatorAccount({ role }));
}

export function expectRefusal(call: Promise<unknown>, refusalReason: string) {
  return expect(call).rejects.toMatchObject({ details: { refusalReason } });
}

/** The error has no `details`, so the app keeps its item pending. */
export function expectUnauthenticated(call: Promise<unknown>) {
  return expect(call).rejects.toEqual({ status: 'UNAUTHENTICATED', message: expect.any(String) });
}

export function buildWarrantyRequest(overrides = {}) {
  return { warrantyId: randomUUID(), revision: 1, ...WARRANTY_FIELDS, ...overrides };
}
