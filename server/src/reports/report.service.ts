import type { Transaction } from 'firebase-admin/firestore';
import { CLOUD_LIMITS } from '../../../shared/cloudApi';
import { createRefusal } from '../callable/refusal';
import {
  getReportCollectionGroup,
  getShareLinkCollection,
  type ActiveReportDocument,
  type ReportDocument,
  type ReportReference,
} from '../database';
import { deleteParts } from './reportParts.service';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

export function getExpiryTime(lifetimeDays: number): number {
  return Date.now() + lifetimeDays * MS_PER_DAY;
}

export function requireActiveReport(report: ReportDocument | undefined): ActiveReportDocument {
  if (!report || report.status === 'revoked') {
    throw createRefusal('reportNotFound', 'The caller has no active report with this reportId');
  }
  return report;
}

function stageRevocation(
  transaction: Transaction,
  reference: ReportReference,
  report: ReportDocument | undefined,
): void {
  if (report?.status === 'shared') {
    transaction.delete(getShareLinkCollection().doc(report.linkToken));
  }
  const expiresAt = getExpiryTime(CLOUD_LIMITS.uploadLifetimeDays);
  transaction.set(reference, { status: 'revoked', expiresAt });
}

/** Deletes the link and the PDF. The tombstone is written for an unknown report too. */
export async function replaceWithTombstone(reference: ReportReference): Promise<void> {
  await reference.firestore.runTransaction(async (transaction) => {
    stageRevocation(transaction, reference, (await transaction.get(reference)).data());
  });
  await deleteParts(reference);
}

async function deleteReportIfExpired(reference: ReportReference, nowMs: number): Promise<void> {
  const isExpired = await reference.firestore.runTransaction(async (transaction) => {
    // The upload may have resumed since the query.
    const report = (await transaction.get(reference)).data();
    if (!report || report.expiresAt > nowMs) {
      return false;
    }
    stageRevocation(transaction, reference, report);
    return true;
  });
  if (isExpired) {
    // The report goes last, so an interruption never leaves parts that no query finds.
    await deleteParts(reference);
    await reference.delete();
  }
}

/** Deletes expired links, abandoned uploads and old tombstones. */
export async function deleteExpiredReports(nowMs: number): Promise<void> {
  const { docs } = await getReportCollectionGroup().where('expiresAt', '<=', nowMs).get();
  for (const { ref } of docs) {
    await deleteReportIfExpired(ref, nowMs);
  }
}
