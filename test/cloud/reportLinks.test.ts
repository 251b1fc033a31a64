import { CLOUD_LIMITS } from '@boresight/shared/cloudApi';
import { deleteExpiredReports } from '../../server/src/reports/report.service';
import { database, listDocuments } from './support/adminSdk';
import { createCaller, expectRefusal } from './support/caller';
import { createPdfBytes, createUpload, downloadLink } from './support/reportUploads';

const MS_PER_DAY = 86_400_000;

let caller;

const expireReport = ({ path }) => database.doc(path).update({ expiresAt: Date.now() - 1 });

async function countDocuments({ path, reportId }) {
  return {
    report: Number((await database.doc(path).get()).exists),
    parts: (await listDocuments(`${path}/parts`)).length,
    links: (await database.collection('shareLinks').where('reportId', '==', reportId).get()).size,
  };
}

beforeAll(async () => {
  caller = await createCaller();
});

test('a PDF of the maximum size downloads byte for byte without signing in', async () => {
  const bytes = createPdfBytes(CLOUD_LIMITS.reportBytes);
  const upload = createUpload(caller, bytes);

  const download = await downloadLink((await upload.complete()).url);

  expect(download.bytes.equals(bytes)).toBe(true);
  await upload.revoke();
});

test('a link expires after 90 days', async () => {
  const { expiresAt } = await createUpload(caller).complete();

  expect(Math.round((expiresAt - Date.now()) / MS_PER_DAY)).toBe(90);
});

test('a download opens inline and is never cached', async () => {
  const { url } = await createUpload(caller).complete();

  expect((await downloadLink(url)).headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': expect.stringMatching(/^inline; filename="?report\.pdf"?$/),
    'cache-control': 'private, no-store',
    'x-content-type-options': 'nosniff',
  });
});

test.each(['Łódź 東京.pdf', 'a"\r\nSet-Cookie: b.pdf'])(
  'the file name %j stays text in its header',
  async (fileName) => {
    const { url } = await createUpload(caller, createPdfBytes(), fileName).complete();

    const { headers } = await downloadLink(url);

    expect(decodeURIComponent(headers['content-disposition'].split("UTF-8''")[1])).toBe(fileName);
  },
);

test.each([
  ['a changed character', (url) => url.replace(/.$/, (last) => (last === '0' ? '1' : '0'))],
  ['a missing character', (url) => url.slice(0, -1)],
  ['an extra character', (url) => `${url}0`],
  ['no token', (url) => url.replace(/\w+$/, '')],
])('a link with %s gives 404', async (_description, alterUrl) => {
  const { url } = await createUpload(caller).complete();

  expect((await downloadLink(alterUrl(url))).status).toBe(404);
});

test('an expired link gives 404 before the clean-up has run', async () => {
  const upload = createUpload(caller);
  const { url } = await upload.complete();

  await expireReport(upload);

  expect((await downloadLink(url)).status).toBe(404);
});

test('a revoked link gives 404 and its PDF is deleted', async () => {
  const upload = createUpload(caller);
  const { url } = await upload.complete();

  await upload.revoke();

  expect((await downloadLink(url)).status).toBe(404);
  expect(await countDocuments(upload)).toMatchObject({ parts: 0, links: 0 });
});

test('an upload that arrives after its own revocation is refused', async () => {
  const upload = createUpload(caller);

  await upload.revoke();

  await expectRefusal(upload.complete(), 'reportNotFound');
});

describe('the clean-up', () => {
  test('deletes an expired link with its parts', async () => {
    const upload = createUpload(caller);
    await upload.complete();
    await expireReport(upload);

    await deleteExpiredReports(Date.now());

    expect(await countDocuments(upload)).toEqual({ report: 0, parts: 0, links: 0 });
  });

  test('deletes an abandoned upload with its parts', async () => {
    const upload = createUpload(caller);
    await upload.start();
    await upload.sendPart(0);
    await expireReport(upload);

    await deleteExpiredReports(Date.now());

    expect(await countDocuments(upload)).toEqual({ report: 0, parts: 0, links: 0 });
  });

  test('keeps a link that has not expired', async () => {
    const upload = createUpload(caller);
    await upload.complete();

    await deleteExpiredReports(Date.now());

    expect(await countDocuments(upload)).toEqual({ report: 1, parts: 1, links: 1 });
  });
});
