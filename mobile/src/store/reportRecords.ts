import type { Installation } from '../types/job.types';
import type { ReportRecords } from '../types/reportContent.types';
import { getAlignment } from './alignmentStore';
import { blockageStore } from './blockageStore';
import { getCommissioningRun } from './commissioningStore';
import { getEphemerisUpload } from './ephemerisStore';
import { getProfile } from './profileStore';
import { getRecord } from './records/recordStore';
import { getReport } from './reportStore';
import { getServiceTest } from './serviceTestStore';
import { signatureStore } from './signatureStore';
import { getTerminalSnapshot } from './terminalSnapshotStore';
import { getZoneConfirmation } from './zoneConfirmationStore';

/** Each member keeps its identity until its record changes. */
export function getReportRecords(job: Installation): ReportRecords {
  return {
    job,
    report: getReport(job.id),
    installer: getProfile(),
    blockage: getRecord(blockageStore, job.id) ?? null,
    alignment: getAlignment(job.id),
    ephemerisUpload: getEphemerisUpload(job.id),
    run: getCommissioningRun(job.id),
    zoneConfirmation: getZoneConfirmation(job.id),
    snapshot: getTerminalSnapshot(job.id),
    serviceTest: getServiceTest(job.id),
    signatures: getRecord(signatureStore, job.id) ?? null,
  };
}
