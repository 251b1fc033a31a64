import { retry } from 'es-toolkit';
import { WARRANTY_FIELDS } from '../support/warrantyFixtures';
import { adminAuth, database } from './support/adminSdk';
import {
  buildWarrantyRequest,
  callFunction,
  createCaller,
  expectRefusal,
  expectUnauthenticated,
} from './support/caller';
import { createUpload, downloadLink } from './support/reportUploads';

let caller;

/** The emulator's tokens are unsigned, so a test can age one without waiting. */
function backdateToken(idToken, ageSec) {
  const [header, payload] = idToken.split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
  const agedClaims = JSON.stringify({ ...claims, auth_time: claims.auth_time - ageSec });
  return `${header}.${Buffer.from(agedClaims).toString('base64url')}.`;
}

beforeEach(async () => {
  caller = await createCaller();
});

test('deletes the sign-in and every document of the user', async () => {
  const userReference = database.doc(`users/${caller.uid}`);
  await caller.call('registerWarranty', buildWarrantyRequest());
  await createUpload(caller).complete();

  await caller.call('deleteAccount');

  await expect(adminAuth.getUser(caller.uid)).rejects.toHaveProperty('code', 'auth/user-not-found');
  expect((await userReference.get()).exists).toBe(false);
  expect(await userReference.listCollections()).toHaveLength(0);
});

test('a deleted account’s link gives 404', async () => {
  const { url } = await createUpload(caller).complete();

  await caller.call('deleteAccount');

  expect((await downloadLink(url)).status).toBe(404);
});

test('another account’s link keeps working', async () => {
  const { url } = await createUpload(await createCaller()).complete();

  await caller.call('deleteAccount');

  expect((await downloadLink(url)).status).toBe(200);
});

test('a warranty stays, without the installer’s details', async () => {
  const { id } = await caller.call('registerWarranty', buildWarrantyRequest());

  await caller.call('deleteAccount');

  const query = database.collection('retainedWarranties').where('warrantyId', '==', id);
  const { docs } = await query.get();
  expect(docs.map((document) => document.data())).toEqual([
    { ...WARRANTY_FIELDS, warrantyId: id, registeredAt: expect.any(Number) },
  ]);
  expect(docs[0].id).not.toContain(caller.uid);
});

test('a repeat gives the same answer', async () => {
  const response = await caller.call('deleteAccount');

  expect(await caller.call('deleteAccount')).toEqual(response);
});

test('the token of a deleted account can store nothing', async () => {
  await caller.call('deleteAccount');

  await expectUnauthenticated(caller.call('registerWarranty', buildWarrantyRequest()));
});

test('refuses a sign-in that is an hour old', async () => {
  const call = callFunction(
    'deleteAccount',
    { userId: caller.uid },
    backdateToken(caller.idToken, 3600),
  );

  await expectRefusal(call, 'recentSignInRequired');
});

test('an account deleted by an administrator loses its links too', async () => {
  const { url } = await createUpload(caller).complete();

  await adminAuth.deleteUser(caller.uid);

  const expectNotFound = async () => expect((await downloadLink(url)).status).toBe(404);
  await retry(expectNotFound, { delay: 50, retries: 600 });
});
