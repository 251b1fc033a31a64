import { findTerminalJob } from '../domain/readings/terminalMatching';
import type { JobObservations, Observations } from '../domain/support/findings';
import { readWifiInfo } from '../services/wifiInfo.service';
import type { Installation } from '../types/job.types';
import { getAlignment } from './alignmentStore';
import { blockageStore } from './blockageStore';
import { getEphemerisFiles } from './ephemerisFileStore';
import { getEphemerisUpload } from './ephemerisStore';
import { jobStore, loadJobRecords } from './jobStore';
import { getRecord, listRecords } from './records/recordStore';
import { getLastTerminal } from './terminalConnection';
import { useTerminalStore } from './terminalStore';
import { pollReading } from './terminalWaits';
import { getZoneConfirmation } from './zoneConfirmationStore';

/** The job with `jobId`, or without one the job of the connected terminal. */
export function findSupportJob(jobId: string | undefined): Installation | undefined {
  const serial = useTerminalStore.getState().identity?.serial ?? null;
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
  const { identity } = useTerminalStore.getState();
  return {
    wifi,
    terminalSsid: identity && (getLastTerminal()?.ssid ?? null),
    terminal: identity && reading && { identity, reading },
    installation,
    ephemerisFileName: getEphemerisFiles()[0]?.fileName ?? null,
  };
}
