import { profileFieldsSchema } from '@boresight/shared/cloudApi';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { deleteField, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { resolveProjectPath } from '../../dev/processes/projectPaths';

const PROFILE_PATH = 'users/owner';
const STORED_DATA = { name: 'Stored', role: 'installer', email: 'owner@example.com', createdAt: 1 };

const OWNER_OPERATIONS_BY_PATH = {
  [PROFILE_PATH]: ['create', 'get', 'update'],
  'users/owner/warranties/w1': ['get', 'list'],
  'users/owner/reports/r1': ['get', 'list'],
  'users/owner/reports/r1/parts/0': [],
  'users/owner/plans/paid': [],
  'shareLinks/token': [],
  'retainedWarranties/w1': [],
  'quotas/owner': [],
};

let environment;
let clients;

function writeAsServer(path, data) {
  return environment.withSecurityRulesDisabled((context) =>
    context.firestore().doc(path).set(data),
  );
}

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    expect(error.code).toBe('permission-denied');
    return false;
  }
}

async function listAllowedOperations(client, path) {
  const reference = client.doc(path);
  const create = await isAllowed(reference.set({ name: 'Created' }));
  await writeAsServer(path, STORED_DATA);
  const results = {
    create,
    get: await isAllowed(reference.get({ source: 'server' })),
    list: await isAllowed(reference.parent.get({ source: 'server' })),
    update: await isAllowed(reference.update({ name: 'Updated' })),
    delete: await isAllowed(reference.delete()),
  };
  return Object.keys(results).filter((operation) => results[operation]);
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    // Its own project, because `clearFirestore` must not empty the one that the functions use.
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { rules: readFileSync(resolveProjectPath('server/firestore.rules'), 'utf8') },
  });
  clients = {
    owner: environment.authenticatedContext('owner', { role: 'installer' }).firestore(),
    otherUser: environment.authenticatedContext('other', { role: 'installer' }).firestore(),
    advancedUser: environment.authenticatedContext('senior', { role: 'advanced' }).firestore(),
    signedOutUser: environment.unauthenticatedContext().firestore(),
  };
});

beforeEach(() => environment.clearFirestore());

afterAll(() => environment.cleanup());

describe.each(Object.entries(OWNER_OPERATIONS_BY_PATH))('%s', (path, ownerOperations) => {
  test(`allows the owner only [${ownerOperations}]`, async () => {
    expect(await listAllowedOperations(clients.owner, path)).toEqual(ownerOperations);
  });

  test.each(['otherUser', 'advancedUser', 'signedOutUser'])('allows %s nothing', async (name) => {
    expect(await listAllowedOperations(clients[name], path)).toEqual([]);
  });
});

test.each(['warranties', 'reports', 'parts'])('nobody can query all %s', async (collectionId) => {
  for (const client of Object.values(clients)) {
    await assertFails(client.collectionGroup(collectionId).get());
  }
});

describe('the owner’s profile', () => {
  const FORBIDDEN_FIELDS = [
    { role: 'advanced' },
    { plan: 'paid' },
    { email: 'other@example.com' },
    { createdAt: 2 },
    { name: 'x'.repeat(121) },
    { name: 5 },
    { company: { role: 'advanced' } },
  ];

  test.each(['x', 'ż', '山'])('accepts the longest text of the form, in "%s"', async (letter) => {
    const { name, company } = profileFieldsSchema.shape;
    await writeAsServer(PROFILE_PATH, STORED_DATA);

    await assertSucceeds(
      clients.owner.doc(PROFILE_PATH).update({
        name: letter.repeat(name.maxLength),
        company: letter.repeat(company.maxLength),
      }),
    );
  });

  test.each(FORBIDDEN_FIELDS)('cannot be created with %j', async (fields) => {
    await assertFails(clients.owner.doc(PROFILE_PATH).set({ name: 'Owner', ...fields }));
  });

  test.each(FORBIDDEN_FIELDS)('cannot be updated with %j', async (fields) => {
    await writeAsServer(PROFILE_PATH, STORED_DATA);

    await assertFails(clients.owner.doc(PROFILE_PATH).update({ name: 'Owner', ...fields }));
  });

  test('cannot lose its role', async () => {
    await writeAsServer(PROFILE_PATH, STORED_DATA);

    await assertFails(clients.owner.doc(PROFILE_PATH).update({ role: deleteField() }));
    await assertFails(clients.owner.doc(PROFILE_PATH).set({ name: 'Owner' }));
  });

  test('cannot take a role from an advanced owner either', async () => {
    await assertFails(clients.advancedUser.doc('users/senior').set({ role: 'advanced' }));
  });
});
