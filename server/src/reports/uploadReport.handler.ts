import { AggregateField, type Transaction } from 'firebase-admin/firestore';
import { CLOUD_LIMITS, getReportPartRange, type ReportFile } from '../../../shared/cloudApi';
import { defineCallable } from '../callable/defineCallable';
import { createRefusal } from '../callable/refusal';
import { PDF_RUNTIME_OPTIONS } from '../config';
import { getPartCollection, getReportCollection, type ReportReference } from '../database';
import { assertReportQuota } from '../quota/quota';
import { getExpiryTime, requireActiveReport } from './report.service';
import { listMissingPartIndexes } from './reportParts.service';

const { uploadLifetimeDays } = CLOUD_LIMITS;

/** The whole of `sizeBytes` counts towards the quota before the first part arrives. */
async function stageNewUpload(
  transaction: Transaction,
  reference: ReportReference,
  file: ReportFile,
): Promise<void> {
  const usageQuery = reference.parent.where('sizeBytes', '>', 0).aggregate({
    reportCount: AggregateField.count(),
    totalBytes: AggregateField.sum('sizeBytes'),
  });
  assertReportQuota((await transaction.get(usageQuery)).data(), file.sizeBytes);
  const expiresAt = getExpiryTime(uploadLifetimeDays);
  transaction.create(reference, { ...file, status: 'uploading', expiresAt });
}

/** Starts or resumes an upload. */
export const startReportUpload = defineCallable(
  'startReportUpload',
  async ({ userId, reportId, ...file }) => {
    const reference = getReportCollection(userId).doc(reportId);
    await reference.firestore.runTransaction(async (transaction) => {
      const report = (await transaction.get(reference)).data();
      if (!report) {
        return stageNewUpload(transaction, reference, file);
      }
      const { sizeBytes, sha256 } = requireActiveReport(report);
      if (sizeBytes !== file.sizeBytes || sha256 !== file.sha256) {
        throw createRefusal('reportMismatch', 'reportId has another sizeBytes or sha256');
      }
    });
    return { missingPartIndexes: await listMissingPartIndexes(reference, file.sizeBytes) };
  },
);

export const uploadReportPart = defineCallable(
  'uploadReportPart',
  async ({ userId, reportId, partIndex, base64 }) => {
    const reference = getReportCollection(userId).doc(reportId);
    const bytes = Buffer.from(base64, 'base64');
    await reference.firestore.runTransaction(async (transaction) => {
      const report = requireActiveReport((await transaction.get(reference)).data());
      const [start, end] = getReportPartRange(report.sizeBytes, partIndex);
      if (start >= end || bytes.length !== end - start) {
        const message = `partIndex ${partIndex} with ${bytes.length} bytes does not fit sizeBytes ${report.sizeBytes}`;
        throw createRefusal('invalidRequest', message);
      }
      // A shared PDF is immutable, so a repeated part is acknowledged without being stored.
      if (report.status === 'uploading') {
        transaction.set(getPartCollection(reference).doc(String(partIndex)), { bytes });
        transaction.update(reference, { expiresAt: getExpiryTime(uploadLifetimeDays) });
      }
    });
    return { partIndex };
  },
  PDF_RUNTIME_OPTIONS,
);
