import type { AntennaType } from '@boresight/shared/equipment';
import { millisecondsInSecond } from 'date-fns/constants';
import type { OfflineReason, Reading, TerminalStatus } from '../../types/reading.types';
import { clearImpossibleValues } from './valueLimits';

const STALE_INTERVAL_COUNT = 3;
export const MIN_FLAT_PANEL_SINR_DB = 0;

/** The earliest failed stage of the start-up sequence, since later stages depend on it. */
function diagnoseUnregistered(status: TerminalStatus): OfflineReason {
  if (status.antennaHealthy === false) {
    return 'antennaFault';
  }
  if (status.positionFix === 'none' || status.positionFix === '2d') {
    return 'noPositionFix';
  }
  if (status.ephemerisLoaded === false) {
    return 'noEphemeris';
  }
  if (status.blockageDetected) {
    return 'blocked';
  }
  return status.sinrDb === null && status.targetSatId === null ? 'noSatellite' : 'notRegistered';
}

function diagnoseStatus(
  status: TerminalStatus,
  antennaType: AntennaType | null,
): OfflineReason | null {
  if (status.serviceRegistered === null) {
    return 'serviceNotReported';
  }
  if (!status.serviceRegistered) {
    return diagnoseUnregistered(status);
  }
  const isFlatPanel = antennaType === 'flatSingle' || antennaType === 'flatDual';
  const hasMinimumSinr = status.sinrDb !== null && status.sinrDb >= MIN_FLAT_PANEL_SINR_DB;
  return isFlatPanel && !hasMinimumSinr ? 'lowSinr' : null;
}

export function createReading(
  reportedStatus: TerminalStatus,
  antennaType: AntennaType | null,
  receivedAt: number,
): Reading {
  const status = clearImpossibleValues(reportedStatus);
  const offlineReason = diagnoseStatus(status, antennaType);
  return { ...status, at: receivedAt, online: offlineReason === null, offlineReason };
}

/** The age is absolute, so setting the clock back cannot keep a reading fresh. */
function isReadingStale(reading: Reading, nowMs: number, statsIntervalSec: number): boolean {
  return (
    Math.abs(nowMs - reading.at) >= STALE_INTERVAL_COUNT * statsIntervalSec * millisecondsInSecond
  );
}

/** The online rule at `nowMs`. Null means online. */
export function getOfflineReason(
  reading: Reading,
  nowMs: number,
  statsIntervalSec: number,
): OfflineReason | null {
  return isReadingStale(reading, nowMs, statsIntervalSec) ? 'readingStale' : reading.offlineReason;
}

/** True when the service was not observed, so the time is neither uptime nor an outage. */
export function isServiceUnobserved(reason: OfflineReason | null): boolean {
  return reason === 'readingStale' || reason === 'serviceNotReported';
}
