import type { Installation } from '../../types/job.types';
import type { ReportRevision } from '../../types/report.types';
import type { ReportRecords } from '../../types/reportContent.types';
import { getReportOutcome } from './reportOutcome';

function formatSerials({ terminalSerial, secondSerial }: ReportRevision | Installation): string {
  return [terminalSerial, secondSerial].filter(Boolean).join(' and ');
}

/** A serial change does not reach an issued PDF, so the PDF is flagged instead. */
export function describeSerialMismatch(revision: ReportRevision, job: Installation): string | null {
  const [issuedSerials, jobSerials] = [revision, job].map(formatSerials);
  return issuedSerials === jobSerials
    ? null
    : `Issued for ${issuedSerials}. This job is now for ${jobSerials}.`;
}

/** Whether the latest PDF still describes the job. New readings alone do not outdate it. */
export function isLatestRevisionCurrent(records: ReportRecords): boolean {
  const { job, report, run, blockage, alignment, ephemerisUpload, zoneConfirmation } = records;
  const revision = report.revisions.at(-1);
  if (!revision || report.status === 'draft') {
    return false;
  }
  const changeTimesMs = [
    run?.finishedAt,
    blockage?.savedAt,
    alignment.measuredAt,
    alignment.lteCheckedAt,
    ephemerisUpload?.updatedAt,
    zoneConfirmation?.confirmedAt,
  ];
  return (
    describeSerialMismatch(revision, job) === null &&
    revision.outcome === getReportOutcome(job) &&
    changeTimesMs.every((timeMs) => (timeMs ?? 0) <= revision.generatedAt)
  );
}
