import { chunk, range, retry, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { createMemoryStoragePorts } from '../support/memoryStoragePorts';
import { WARRANTY_FIELDS } from '../support/warrantyFixtures';
import { listDocuments } from './support/adminSdk';
import { launchAppProcess } from './support/appProcess';
import { createCaller } from './support/caller';
import { installFaultyNetwork } from './support/faultyNetwork';
import { downloadLink } from './support/reportUploads';

// The app's outbox and the Firebase SDK send 200 items of two accounts on one phone to the real
// functions, through a faulty network and a faulty MediaStore. Each launch is killed while it sends.

const ITEM_COUNT = 200;
const ITEMS_PER_LAUNCH = 34;
const FAULT_RATE = 0.4;
const KINDS = ['warranty', 'photo', 'warranty', 'share', 'warranty'];

const storagePorts = createMemoryStoragePorts();
const queuedItems = [];
const deliveredStates = [];
let foreignCaller;
let network;

function createSeededRandom() {
  const percentages = fc.sample(fc.noBias(fc.nat(99)), 5000);
  let index = 0;
  return () => percentages[index++ % percentages.length] / 100;
}

const createBytes = (name) => new Uint8Array(Buffer.from(`%PDF-1.7 ${name}`));

async function queueItem(app, { uid }, index) {
  const kind = KINDS[index % KINDS.length];
  const name = `${kind}-${index}`;
  const key = app.createMediaKey(kind, 'bin');
  if (kind === 'warranty') {
    await app.queueWarranties([{ ...WARRANTY_FIELDS, site: `${name} with a typo` }], null);
    const warranty = app.listRecords(app.warrantyStore).at(-1);
    await app.editWarranty(warranty, { ...WARRANTY_FIELDS, site: name });
  } else {
    await app.saveMedia({ key, mime: 'application/octet-stream', bytes: createBytes(name) });
  }
  if (kind === 'share') {
    await app.queueReportShare('job', { id: name, pdfKey: key, fileName: name });
  }
  queuedItems.push({ uid, kind, name, key });
}

/** Skips the backoff until at most `maxUnsentCount` items are unsent. */
function flushUntil(app, maxUnsentCount) {
  const stores = [app.warrantyStore, app.reportShareStore, app.mediaQueueStore];
  async function flushAndCheck() {
    app.flushOutbox();
    const unsentItems = stores.flatMap(app.listRecords).filter(({ status }) => status !== 'sent');
    expect(unsentItems.slice(maxUnsentCount)).toEqual([]);
  }
  return retry(flushAndCheck, { delay: 25, retries: 4000 });
}

function listQueuedItems(uid, kind) {
  return queuedItems.filter((item) => item.uid === uid && item.kind === kind);
}

const listSortedValues = (items, field) => sortBy(items, [field]).map((item) => item[field]);

beforeAll(async () => {
  const accounts = [await createCaller(), await createCaller()];
  const getRandom = createSeededRandom();
  foreignCaller = await createCaller();
  const foreignIdToken = foreignCaller.idToken;
  network = installFaultyNetwork({ faultRate: FAULT_RATE, getRandom, foreignIdToken });
  storagePorts.mediaStore.shouldFail = () => getRandom() < FAULT_RATE;

  for (const [launchIndex, itemIndexes] of chunk(range(ITEM_COUNT), ITEMS_PER_LAUNCH).entries()) {
    const account = accounts[launchIndex % accounts.length];
    const app = await launchAppProcess(storagePorts, account);
    for (const itemIndex of itemIndexes) {
      await queueItem(app, account, itemIndex);
      await flushUntil(app, ITEMS_PER_LAUNCH / 2);
    }
    app.kill();
  }

  for (const account of accounts) {
    const app = await launchAppProcess(storagePorts, account);
    await flushUntil(app, 0);
    deliveredStates.push({ uid: account.uid, shares: app.listRecords(app.reportShareStore) });
    app.kill();
  }
  await network.restore();
}, 300_000);

test('every kind of fault occurred', () => {
  expect(queuedItems).toHaveLength(ITEM_COUNT);
  expect([...network.unusedFaultNames]).toEqual([]);
});

test.each([
  ['warranty', 'warranties', 'site'],
  ['share', 'reports', 'fileName'],
])('each %s is stored once, under its own account', async (kind, collectionId, field) => {
  for (const { uid } of [...deliveredStates, foreignCaller]) {
    const documents = await listDocuments(`users/${uid}/${collectionId}`);

    expect(listSortedValues(documents, field)).toEqual(
      listSortedValues(listQueuedItems(uid, kind), 'name'),
    );
  }
});

test('each link opens its own PDF', async () => {
  const shares = deliveredStates.flatMap((state) => state.shares);
  expect(shares).toHaveLength(ITEM_COUNT / KINDS.length);

  for (const { link, fileName } of shares) {
    expect(new Uint8Array((await downloadLink(link.url)).bytes)).toEqual(createBytes(fileName));
  }
});

test('each photo and PDF is in the MediaStore', () => {
  const files = queuedItems.filter(({ kind }) => kind !== 'warranty');

  expect(storagePorts.mediaStore.bytesByKey).toEqual(
    new Map(files.map(({ key, name }) => [key, createBytes(name)])),
  );
});
