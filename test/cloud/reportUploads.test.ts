import { CLOUD_LIMITS } from '@boresight/shared/cloudApi';
import { database } from './support/adminSdk';
import { createCaller, expectRefusal } from './support/caller';
import { createPdfBytes, createUpload, downloadLink, PART_BYTES } from './support/reportUploads';

let caller;

beforeAll(async () => {
  caller = await createCaller();
});

test('a resumed upload is asked only for its missing parts', async () => {
  const upload = createUpload(caller, createPdfBytes(2 * PART_BYTES + 1));
  expect(await upload.start()).toEqual({ missingPartIndexes: [0, 1, 2] });

  await upload.sendPart(1);

  expect(await upload.start()).toEqual({ missingPartIndexes: [0, 2] });
});

test('each step gives the same answer to a repeat', async () => {
  const upload = createUpload(caller);

  for (const runStep of [upload.start, () => upload.sendPart(0), upload.share, upload.revoke]) {
    const response = await runStep();
    expect(await runStep()).toEqual(response);
  }
});

test('refuses another file under the same reportId', async () => {
  const upload = createUpload(caller);
  await upload.start();

  await expectRefusal(upload.start({ sha256: '0'.repeat(64) }), 'reportMismatch');
});

test.each([
  ['too short', 0, 999],
  ['too long', 0, 1001],
  ['past the end', 1, 0],
])('refuses a part that is %s', async (_description, partIndex, length) => {
  const upload = createUpload(caller, createPdfBytes(1000));
  await upload.start();

  await expectRefusal(upload.sendPart(partIndex, Buffer.alloc(length)), 'invalidRequest');
});

test('refuses to share an incomplete upload, and keeps its parts', async () => {
  const upload = createUpload(caller, createPdfBytes(PART_BYTES + 1));
  await upload.start();
  await upload.sendPart(1);

  await expectRefusal(upload.share(), 'reportMismatch');
  expect(await upload.start()).toEqual({ missingPartIndexes: [0] });
});

test('refuses to share a corrupt upload, and asks for its parts again', async () => {
  const upload = createUpload(caller, createPdfBytes(1000));
  await upload.start();
  await upload.sendPart(0, createPdfBytes(1000));

  await expectRefusal(upload.share(), 'reportMismatch');
  expect(await upload.start()).toEqual({ missingPartIndexes: [0] });
});

test('refuses to share a file that is not a PDF', () =>
  expectRefusal(createUpload(caller, Buffer.from('<html></html>')).complete(), 'notPdf'));

test('a part sent after sharing does not change the PDF', async () => {
  const bytes = createPdfBytes(1000);
  const upload = createUpload(caller, bytes);
  const { url } = await upload.complete();

  await upload.sendPart(0, createPdfBytes(1000));

  expect((await downloadLink(url)).bytes).toEqual(bytes);
});

describe('another user’s report', () => {
  let otherCaller;
  let reportId;
  let url;

  beforeAll(async () => {
    otherCaller = await createCaller('advanced');
    const upload = createUpload(caller);
    reportId = upload.reportId;
    url = (await upload.complete()).url;
  });

  test('cannot be shared', () =>
    expectRefusal(otherCaller.call('shareReport', { reportId }), 'reportNotFound'));

  test('cannot be given a part', async () => {
    const request = { reportId, partIndex: 0, base64: createPdfBytes().toString('base64') };

    await expectRefusal(otherCaller.call('uploadReportPart', request), 'reportNotFound');
  });

  test('cannot be revoked', async () => {
    await otherCaller.call('revokeReport', { reportId });

    expect((await downloadLink(url)).status).toBe(200);
  });
});

test('a full quota refuses an upload until a report is revoked', async () => {
  const heavyUser = await createCaller();
  const [firstUpload, secondUpload] = [createUpload(heavyUser), createUpload(heavyUser)];
  await firstUpload.start();
  await database.doc(firstUpload.path).update({ sizeBytes: CLOUD_LIMITS.reportBytesPerUser });
  await expectRefusal(secondUpload.start(), 'reportQuotaExceeded');

  await firstUpload.revoke();

  expect(await secondUpload.start()).toEqual({ missingPartIndexes: [0] });
});
