import { hash } from 'node:crypto';
import { CLOUD_LIMITS, type ReportFile } from '../../../shared/cloudApi';
import { defineCallable } from '../callable/defineCallable';
import { createRefusal } from '../callable/refusal';
import { getReportLinkUrl, PDF_RUNTIME_OPTIONS } from '../config';
import { getReportCollection, getShareLinkCollection, type ReportReference } from '../database';
import { createLinkToken } from './linkToken';
import { getExpiryTime, requireActiveReport } from './report.service';
import { deleteParts, readReportBytes } from './reportParts.service';

const PDF_SIGNATURE = '%PDF-';

async function verifyUpload(
  reference: ReportReference,
  { sizeBytes, sha256 }: ReportFile,
): Promise<void> {
  const bytes = await readReportBytes(reference);
  if (bytes.length !== sizeBytes) {
    throw createRefusal('reportMismatch', `The parts hold ${bytes.length} of ${sizeBytes} bytes`);
  }
  if (hash('sha256', bytes) !== sha256) {
    // Any part may be the corrupt one, so the next attempt has to send them all.
    await deleteParts(reference);
    throw createRefusal('reportMismatch', `The parts do not have sha256 ${sha256}`);
  }
  if (bytes.toString('latin1', 0, PDF_SIGNATURE.length) !== PDF_SIGNATURE) {
    throw createRefusal('notPdf', `The file does not start with ${PDF_SIGNATURE}`);
  }
}

export const shareReport = defineCallable(
  'shareReport',
  async ({ userId, reportId }) => {
    const reference = getReportCollection(userId).doc(reportId);
    // Storing a part also writes the report, so no part can change during this transaction.
    const link = await reference.firestore.runTransaction(async (transaction) => {
      const report = requireActiveReport((await transaction.get(reference)).data());
      if (report.status === 'shared') {
        return report;
      }
      await verifyUpload(reference, report);
      const linkToken = createLinkToken();
      const expiresAt = getExpiryTime(CLOUD_LIMITS.linkLifetimeDays);
      transaction.create(getShareLinkCollection().doc(linkToken), { userId, reportId });
      transaction.update(reference, { status: 'shared', linkToken, expiresAt });
      return { linkToken, expiresAt };
    });
    return { url: getReportLinkUrl(link.linkToken), expiresAt: link.expiresAt };
  },
  PDF_RUNTIME_OPTIONS,
);
