import { millisecondsInDay } from 'date-fns/constants';
import type { EphemerisSummary } from '../../types/ephemeris.types';
import { formatCount } from '../format/units';

/** Intellian's manual gives a 30-day update cycle. */
const MAX_AGE_DAYS = 30;
/** A full file has about 580. */
const MIN_SATELLITE_COUNT = 500;

/** Reasons why the installer must confirm the file before it is uploaded. */
export function getEphemerisWarnings(summary: EphemerisSummary, nowMs: number): string[] {
  if (summary.format === 'unknown') {
    return [];
  }
  const warnings: string[] = [];
  const ageDays = (nowMs - summary.issuedAt) / millisecondsInDay;
  if (ageDays > MAX_AGE_DAYS) {
    warnings.push(`It is over ${MAX_AGE_DAYS} days old.`);
  }
  if (ageDays < -1) {
    warnings.push('It is dated in the future. Check this phone’s date.');
  }
  if (summary.satelliteCount < MIN_SATELLITE_COUNT) {
    const count = formatCount(summary.satelliteCount, 'satellite');
    warnings.push(`It lists only ${count}. A full file has about 580.`);
  }
  return warnings;
}
