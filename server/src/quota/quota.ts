import { CLOUD_LIMITS } from '../../../shared/cloudApi';
import { createRefusal } from '../callable/refusal';

const { warrantiesPerUser, reportsPerUser, reportBytesPerUser } = CLOUD_LIMITS;

interface ReportUsage {
  reportCount: number;
  totalBytes: number;
}

/** Throws unless a user who has `warrantyCount` warranties may add one. */
export function assertWarrantyQuota(warrantyCount: number): void {
  if (warrantyCount >= warrantiesPerUser) {
    throw createRefusal('warrantyQuotaExceeded', `warrantyCount has reached ${warrantiesPerUser}`);
  }
}

/** Throws unless a user may add a report of `sizeBytes` to their current usage. */
export function assertReportQuota(
  { reportCount, totalBytes }: ReportUsage,
  sizeBytes: number,
): void {
  if (reportCount >= reportsPerUser) {
    throw createRefusal('reportQuotaExceeded', `reportCount has reached ${reportsPerUser}`);
  }
  if (totalBytes + sizeBytes > reportBytesPerUser) {
    throw createRefusal('reportQuotaExceeded', `totalBytes would exceed ${reportBytesPerUser}`);
  }
}
