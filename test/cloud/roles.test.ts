import { retry } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { createUniqueEmail } from '../emulators/emulatorAccounts';
import { adminAuth, database } from './support/adminSdk';
import { createCaller, expectRefusal, signInCaller } from './support/caller';

// The value of ROLE_ADMIN_UIDS in the emulators.
const ROLE_ADMIN_UID = 'role-admin';

const readRoleClaim = async ({ uid }) => (await adminAuth.getUser(uid)).customClaims?.role;
const readProfile = async ({ uid }) => (await database.doc(`users/${uid}`).get()).data();

function waitForSignUpTrigger(user) {
  const expectProfile = async () => expect(await readProfile(user)).toBeDefined();
  return retry(expectProfile, { delay: 50, retries: 600 });
}

async function createRoleAdmin() {
  const account = { uid: ROLE_ADMIN_UID, email: createUniqueEmail(), password: randomUUID() };
  // An import replaces the account of an earlier run, and starts no trigger.
  await adminAuth.importUsers([{ uid: account.uid }]);
  await adminAuth.updateUser(account.uid, { email: account.email, password: account.password });
  await adminAuth.setCustomUserClaims(account.uid, { role: 'installer' });
  return signInCaller(account);
}

test('a new account gets the installer role', async () => {
  const user = await adminAuth.createUser({ email: createUniqueEmail() });

  await waitForSignUpTrigger(user);

  expect(await readRoleClaim(user)).toBe('installer');
  expect(await readProfile(user)).toMatchObject({ role: 'installer', email: user.email });
});

test.each([
  ['installer', 'advanced'],
  ['advanced', 'installer'],
])('an advanced user changes a colleague from %s to %s', async (previousRole, role) => {
  const [caller, colleague] = [await createCaller('advanced'), await createCaller(previousRole)];

  await caller.call('setRole', { email: colleague.email.toUpperCase(), role });

  expect(await readRoleClaim(colleague)).toBe(role);
  expect(await readProfile(colleague)).toMatchObject({ role });
});

test('a repeat gives the same answer', async () => {
  const caller = await createCaller('advanced');
  const assignment = { email: (await createCaller()).email, role: 'advanced' };

  expect(await caller.call('setRole', assignment)).toEqual(assignment);
  expect(await caller.call('setRole', assignment)).toEqual(assignment);
});

test('an installer cannot promote themselves', async () => {
  const caller = await createCaller();
  const assignment = { email: caller.email, role: 'advanced' };

  await expectRefusal(caller.call('setRole', assignment), 'roleRequired');
  expect(await readRoleClaim(caller)).toBe('installer');
});

test('a demoted user is refused although their token still says advanced', async () => {
  const [caller, colleague] = [await createCaller('advanced'), await createCaller()];
  await adminAuth.setCustomUserClaims(caller.uid, { role: 'installer' });
  const assignment = { email: colleague.email, role: 'advanced' };

  await expectRefusal(caller.call('setRole', assignment), 'roleRequired');
});

test('a uid that the deployment names becomes the first advanced user', async () => {
  const caller = await createRoleAdmin();

  await caller.call('setRole', { email: caller.email, role: 'advanced' });

  expect(await readRoleClaim(caller)).toBe('advanced');
});

test('an advanced user cannot demote themselves', async () => {
  const caller = await createCaller('advanced');

  await expectRefusal(
    caller.call('setRole', { email: caller.email, role: 'installer' }),
    'ownRole',
  );
});

test('only an advanced user learns that an e-mail has no account', async () => {
  const [advancedCaller, installer] = [await createCaller('advanced'), await createCaller()];
  const assignment = { email: createUniqueEmail(), role: 'advanced' };

  await expectRefusal(advancedCaller.call('setRole', assignment), 'accountNotFound');
  await expectRefusal(installer.call('setRole', assignment), 'roleRequired');
});
