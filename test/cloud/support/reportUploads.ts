import { CLOUD_LIMITS, getReportPartRange } from '@boresight/shared/cloudApi';
import { hash, randomBytes, randomUUID } from 'node:crypto';

export const PART_BYTES = CLOUD_LIMITS.reportPartBytes;

export function createPdfBytes(sizeBytes = 1000) {
  const bytes = randomBytes(sizeBytes);
  bytes.write('%PDF-1.7');
  return bytes;
}

/** The steps of one upload, so that a test can run them in any order. */
export function createUpload(caller, bytes = createPdfBytes(), fileName = 'report.pdf') {
  const reportId = randomUUID();
  const file = { fileName, sizeBytes: bytes.length, sha256: hash('sha256', bytes) };
  const getPart = (partIndex) => bytes.subarray(...getReportPartRange(bytes.length, partIndex));
  const upload = {
    reportId,
    path: `users/${caller.uid}/reports/${reportId}`,
    start: (overrides = {}) =>
      caller.call('startReportUpload', { reportId, ...file, ...overrides }),
    sendPart: (partIndex, part = getPart(partIndex)) =>
      caller.call('uploadReportPart', { reportId, partIndex, base64: part.toString('base64') }),
    share: () => caller.call('shareReport', { reportId }),
    revoke: () => caller.call('revokeReport', { reportId }),
    async complete() {
      for (const partIndex of (await upload.start()).missingPartIndexes) {
        await upload.sendPart(partIndex);
      }
      return upload.share();
    },
  };
  return upload;
}

/** Sends no credentials, like a customer's browser. */
export async function downloadLink(url: string) {
  expect(new URL(url).host).toBe(process.env.FUNCTIONS_EMULATOR_HOST);
  const response = await fetch(url);
  const bytes = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: Object.fromEntries(response.headers), bytes };
}
