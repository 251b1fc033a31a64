import { CLOUD_CALLS } from '@boresight/shared/cloudApi';
import { randomUUID } from 'node:crypto';
import { adminAuth } from './support/adminSdk';
import {
  buildWarrantyRequest,
  callFunction,
  createCaller,
  expectRefusal,
  expectUnauthenticated,
} from './support/caller';

const reportId = randomUUID();

const VALID_REQUESTS = {
  registerWarranty: buildWarrantyRequest(),
  startReportUpload: { reportId, fileName: 'a.pdf', sizeBytes: 3, sha256: 'a'.repeat(64) },
  uploadReportPart: { reportId, partIndex: 0, base64: 'AAAA' },
  shareReport: { reportId },
  revokeReport: { reportId },
  setRole: { email: 'colleague@example.com', role: 'advanced' },
  deleteAccount: {},
};

let caller;
let disabledCaller;

beforeAll(async () => {
  caller = await createCaller('advanced');
  disabledCaller = await createCaller('advanced');
  await adminAuth.updateUser(disabledCaller.uid, { disabled: true });
});

describe.each(Object.keys(CLOUD_CALLS))('%s', (name) => {
  const request = VALID_REQUESTS[name];

  test('rejects a missing token', () =>
    expectUnauthenticated(callFunction(name, { ...request, userId: caller.uid })));

  test('rejects a request that another account queued', () =>
    expectUnauthenticated(caller.call(name, { ...request, userId: disabledCaller.uid })));

  test('rejects the unexpired token of a disabled account', () =>
    expectUnauthenticated(disabledCaller.call(name, request)));

  test('refuses an empty request', () =>
    expectRefusal(callFunction(name, null, caller.idToken), 'invalidRequest'));

  test('refuses an unknown field', () =>
    expectRefusal(caller.call(name, { ...request, plan: 'paid' }), 'invalidRequest'));
});

test.each([
  ['registerWarranty', { serial: 'ab12' }],
  ['registerWarranty', { installDate: '2026-02-30' }],
  ['registerWarranty', { installDate: '2026-03-31T00:00:00Z' }],
  ['registerWarranty', { site: '  ' }],
  ['registerWarranty', { warrantyId: 'a/b/c' }],
  ['startReportUpload', { sizeBytes: 20 * 1024 * 1024 + 1 }],
  ['startReportUpload', { sizeBytes: 0 }],
  ['startReportUpload', { sha256: 'abc' }],
  ['uploadReportPart', { partIndex: -1 }],
  ['shareReport', { reportId: `${reportId}/parts/0` }],
  ['revokeReport', { reportId: '' }],
  ['setRole', { role: 'owner' }],
  ['setRole', { email: 'colleague' }],
])('%s refuses %j', (name, fields) =>
  expectRefusal(caller.call(name, { ...VALID_REQUESTS[name], ...fields }), 'invalidRequest'),
);
