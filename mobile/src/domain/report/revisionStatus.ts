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

/** Changes with any printed value that is edited outside the report's own screens. */
export function createJobFingerprint(records: ReportRecords): string {
  const { job, installer, run, blockage, alignment, ephemerisUpload, zoneConfirmation } = records;
  return JSON.stringify([
    [getReportOutcome(job), job.setupRevision, job.antenna?.model, job.mountType, job.cnxType],
    [installer.name, installer.company],
    [
      alignment.target.tiltDeg,
      alignment.target.toleranceDeg,
      alignment.measuredAt,
      alignment.lteVerdict,
    ],
    [run?.finishedAt, blockage?.savedAt, ephemerisUpload?.updatedAt, zoneConfirmation?.confirmedAt],
  ]);
}

/** Whether the latest PDF still describes the job. New readings alone do not outdate it. */
export function isLatestRevisionCurrent(records: ReportRecords): boolean {
  const revision = records.report.revisions.at(-1);
  return (
    revision !== undefined &&
    records.report.status !== 'draft' &&
    revision.jobFingerprint === createJobFingerprint(records) &&
    describeSerialMismatch(revision, records.job) === null
  );
}
