import { findTerminalJob } from '../../domain/readings/terminalMatching';
import type { JobObservations, Observations } from '../../domain/support/findings';
import { readWifiInfo } from '../../services/system/wifiInfo.service';
import type { Installation } from '../../types/job.types';
import { getAlignment } from '../commissioning/alignmentStore';
import { getEphemerisFiles } from '../commissioning/ephemerisFileStore';
import { getEphemerisUpload } from '../commissioning/ephemerisUploadStore';
import { getZoneConfirmation } from '../commissioning/zoneConfirmationStore';
import { jobStore, loadJobRecords } from '../jobs/jobStore';
import { getRecord, listRecords } from '../records/recordStore';
import { blockageStore } from '../sky/blockageStore';
import { getLastTerminal } from '../terminal/terminalConnection';
import { useLinkStore } from '../terminal/linkStore';
import { pollReading } from '../terminal/terminalWaits';

/** The job with `jobId`, or without one the job of the connected terminal. */
export function findSupportJob(jobId: string | undefined): Installation | undefined {
  const serial = useLinkStore.getState().identity?.serial ?? null;
  return jobId === undefined
    ? findTerminalJob(listRecords(jobStore), serial)
    : getRecord(jobStore, jobId);
}

async function readJobObservations(job: Installation): Promise<JobObservations> {
  await loadJobRecords(job.id);
  return {
    job,
    levelTarget: getAlignment(job.id).target,
    blockage: getRecord(blockageStore, job.id) ?? null,
    areZonesConfirmed: getZoneConfirmation(job.id) !== null,
    ephemerisUpload: getEphemerisUpload(job.id),
  };
}

/** Never rejects: the user is asked about whatever cannot be read. */
export async function readObservations(jobId: string | undefined): Promise<Observations> {
  const job = findSupportJob(jobId);
  const [wifi, reading, installation] = await Promise.all([
    readWifiInfo(),
    pollReading(),
    job ? readJobObservations(job).catch(() => null) : null,
  ]);
  const { identity } = useLinkStore.getState();
  return {
    wifi,
    terminalSsid: identity && (getLastTerminal()?.ssid ?? null),
    terminal: identity && reading && { identity, reading },
    installation,
    ephemerisFileName: getEphemerisFiles()[0]?.fileName ?? null,
  };
}
