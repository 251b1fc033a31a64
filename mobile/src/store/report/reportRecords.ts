import type { Installation } from '../../types/job.types';
import type { ReportRecords } from '../../types/reportContent.types';
import { getProfile } from '../account/profileStore';
import { getAlignment } from '../commissioning/alignmentStore';
import { getCommissioningRun } from '../commissioning/commissioningStore';
import { getEphemerisUpload } from '../commissioning/ephemerisUploadStore';
import { getZoneConfirmation } from '../commissioning/zoneConfirmationStore';
import { getRecord } from '../records/recordStore';
import { blockageStore } from '../sky/blockageStore';
import { getReport } from './reportStore';
import { getServiceTest } from './serviceTestStore';
import { signatureStore } from './signatureStore';
import { getTerminalSnapshot } from './terminalSnapshotStore';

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
