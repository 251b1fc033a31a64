import { millisecondsInMinute } from 'date-fns/constants';
import type { Installation } from '../../types/job.types';
import type { TerminalRecord } from '../../types/link.types';
import { findLatestJob } from '../jobs/jobQueries';

const MAX_VISIT_GAP_MS = 15 * millisecondsInMinute;

/** A serial that is not reported contradicts nothing. */
export function isOtherSerial(
  reportedSerial: string | null,
  expectedSerial: string | null,
): boolean {
  return reportedSerial !== null && reportedSerial !== expectedSerial;
}

/** An SSID that the phone does not reveal contradicts nothing. */
export function isOtherNetwork(ssid: string | null, expectedSsid: string | null): boolean {
  return ssid !== null && expectedSsid !== null && ssid !== expectedSsid;
}

type Fingerprint = Pick<TerminalRecord, 'serial' | 'ssid'>;

/**
 * Whether a poll was answered by another terminal. One failed path can omit the serial, so its
 * absence counts only after an interruption, during which the phone may have changed networks.
 */
export function isOtherTerminal(
  observed: Fingerprint,
  expected: Fingerprint,
  wasInterrupted: boolean,
): boolean {
  if (observed.serial !== null) {
    return observed.serial !== expected.serial;
  }
  return (
    isOtherNetwork(observed.ssid, expected.ssid) || (expected.serial !== null && wasInterrupted)
  );
}

/**
 * A terminal that reports no serial is taken to belong to the latest job until that is reported. An
 * older unfinished job is for another site.
 */
export function findTerminalJob(
  jobs: readonly Installation[],
  serial: string | null,
): Installation | undefined {
  if (serial !== null) {
    return findLatestJob(jobs, (job) => job.terminalSerial === serial);
  }
  const latestJob = findLatestJob(jobs);
  return latestJob?.state === 'reported' ? undefined : latestJob;
}

/**
 * Terminals share one default address. Without a serial, a connection continues a record only on
 * the same network and within one site visit.
 */
export function isSameTerminal(
  record: TerminalRecord,
  observation: Pick<TerminalRecord, 'serial' | 'ipAddress' | 'ssid' | 'lastSeen'>,
): boolean {
  if (record.serial !== null || observation.serial !== null) {
    return record.serial === observation.serial;
  }
  return (
    record.ipAddress === observation.ipAddress &&
    record.ssid === observation.ssid &&
    Math.abs(observation.lastSeen - record.lastSeen) < MAX_VISIT_GAP_MS
  );
}
