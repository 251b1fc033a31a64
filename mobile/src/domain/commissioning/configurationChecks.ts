import type { Sector, TerminalZones } from '@boresight/shared/sector';
import { getSignedAngleDifference } from '../angles';
import { formatDate } from '../format/dates';
import { formatCount } from '../format/units';
import { MAX_READING_GAP_MS } from '../readings/pollSchedule';
import { getRangeWidthDeg } from '../sky/azimuthRanges';
import { findZoneProblem } from '../sky/zones';
import type { CheckInputs, CheckVerdict } from './checkVerdict';

/** Allows for a terminal that stores angles as 32-bit floats. */
const ZONE_TOLERANCE_DEG = 0.001;

export const MISSING_BLOCKAGE_MESSAGE = 'This job has no saved blockage settings. Save them first.';

function isSameSector(first: Sector, second: Sector): boolean {
  const differences = [
    getSignedAngleDifference(first.azStartDeg, second.azStartDeg),
    getRangeWidthDeg(first) - getRangeWidthDeg(second),
    first.elMaxDeg - second.elMaxDeg,
  ];
  return differences.every((differenceDeg) => Math.abs(differenceDeg) <= ZONE_TOLERANCE_DEG);
}

function containsAllSectors(zones: TerminalZones, sectors: readonly Sector[]): boolean {
  return sectors.every((sector) => zones.sectors.some((other) => isSameSector(sector, other)));
}

/** The order of the sectors does not matter. */
export function areZonesEqual(first: TerminalZones, second: TerminalZones): boolean {
  return (
    first.transmissionProhibited === second.transmissionProhibited &&
    containsAllSectors(first, second.sectors) &&
    containsAllSectors(second, first.sectors)
  );
}

function describeZones({ sectors, transmissionProhibited }: TerminalZones): string {
  if (sectors.length === 0) {
    return 'No zones set';
  }
  const transmission = transmissionProhibited ? 'prohibited' : 'allowed';
  return `${formatCount(sectors.length, 'zone')}, transmission ${transmission}`;
}

export function evaluateZonesCheck({
  blockage,
  canSendZones,
  zoneConfirmation,
}: CheckInputs): CheckVerdict {
  if (zoneConfirmation) {
    const { zones, verifiedBy } = zoneConfirmation;
    return { outcome: 'passed', detail: describeZones(zones), verifiedBy };
  }
  if (!blockage) {
    return { outcome: 'failed', detail: MISSING_BLOCKAGE_MESSAGE };
  }
  // Values for entry by hand are also given against the heading.
  const problem = findZoneProblem(blockage, canSendZones ? 'north' : 'yaw');
  if (problem) {
    return { outcome: 'failed', detail: problem };
  }
  if (canSendZones) {
    return {
      outcome: 'waiting',
      detail: 'The terminal has not confirmed the zones yet.',
      advice: 'Move closer to its Wi-Fi, then try again.',
    };
  }
  return {
    outcome: 'unobservable',
    detail:
      blockage.sectors.length === 0
        ? 'This job has no zones. Check that the terminal’s own page lists none.'
        : 'Enter the values below on the terminal’s own page, and remove any other zones.',
  };
}

export function evaluateEphemerisCheck({ ephemerisUpload, reading }: CheckInputs): CheckVerdict {
  const isMissing = reading.ephemerisLoaded === false;
  const isJustUploaded =
    Math.abs(reading.at - (ephemerisUpload?.updatedAt ?? 0)) < MAX_READING_GAP_MS;
  // A poll that overlapped the upload still reports no ephemeris.
  if (ephemerisUpload?.status !== 'done' || (isMissing && isJustUploaded)) {
    return {
      outcome: 'waiting',
      detail: 'This job’s ephemeris is not on the terminal yet.',
      advice: 'Upload it.',
    };
  }
  if (isMissing) {
    return {
      outcome: 'failed',
      detail: 'The terminal no longer holds the ephemeris. Upload it again.',
    };
  }
  const { summary, fileName, verifiedBy } = ephemerisUpload;
  const detail =
    summary?.format === 'ltef'
      ? `${formatCount(summary.satelliteCount, 'satellite')}, issued ${formatDate(summary.issuedAt)}`
      : (fileName ?? 'Loaded on the terminal’s own page');
  return { outcome: 'passed', detail, verifiedBy };
}
