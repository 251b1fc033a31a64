import { WARRANTY_FIELDS } from '../support/warrantyFixtures';
import { listDocuments } from './support/adminSdk';
import { buildWarrantyRequest, createCaller } from './support/caller';

let caller;

const listWarranties = ({ uid }) => listDocuments(`users/${uid}/warranties`);

beforeEach(async () => {
  caller = await createCaller();
});

test('stores the warranty under the caller and returns its id', async () => {
  const request = buildWarrantyRequest();

  expect(await caller.call('registerWarranty', request)).toEqual({ id: request.warrantyId });
  expect(await listWarranties(caller)).toMatchObject([
    { id: request.warrantyId, ...WARRANTY_FIELDS },
  ]);
});

test('a repeat returns the same id and changes nothing', async () => {
  const request = buildWarrantyRequest();
  const response = await caller.call('registerWarranty', request);
  const warranties = await listWarranties(caller);

  expect(await caller.call('registerWarranty', request)).toEqual(response);
  expect(await listWarranties(caller)).toEqual(warranties);
});

test('the highest revision wins in any order of arrival', async () => {
  const request = buildWarrantyRequest();

  for (const revision of [1, 3, 2]) {
    await caller.call('registerWarranty', { ...request, revision, site: `Site ${revision}` });
  }

  expect(await listWarranties(caller)).toMatchObject([{ site: 'Site 3' }]);
});

test('another user cannot overwrite a warranty by reusing its id', async () => {
  const request = buildWarrantyRequest();
  await caller.call('registerWarranty', request);

  const otherCaller = await createCaller();
  await otherCaller.call('registerWarranty', { ...request, revision: 2, site: 'Elsewhere' });

  expect(await listWarranties(caller)).toMatchObject([WARRANTY_FIELDS]);
});
