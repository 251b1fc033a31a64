import { round } from 'es-toolkit';
import type { StateAppearance } from '../../types/theme.types';
import { getSignedAngleDifference, normalizeDegrees } from '../angles';
import { formatDegrees } from '../format/units';

/** Our own figure, not a maker's. */
const HEADING_TOLERANCE_DEG = 3;

/** Rounds before it wraps, so 359.96 prints as 0.0 and never as 360.0. */
export function formatBearing(bearingDeg: number | null, fractionDigits = 1): string {
  const wrappedDeg = bearingDeg === null ? null : normalizeDegrees(round(bearingDeg, fractionDigits));
  return formatDegrees(wrappedDeg, fractionDigits);
}

/** The shorter turn to the target. Right is clockwise, seen from above. */
export function getHeadingAppearance(headingDeg: number, targetDeg: number): StateAppearance {
  const turnDeg = getSignedAngleDifference(headingDeg, targetDeg);
  if (Math.abs(turnDeg) <= HEADING_TOLERANCE_DEG) {
    return { label: 'On target', tone: 'good', icon: 'check-circle' };
  }
  const angleText = formatDegrees(Math.abs(turnDeg), 0);
  return turnDeg > 0
    ? { label: `Turn right ${angleText}`, tone: 'caution', icon: 'rotate-cw' }
    : { label: `Turn left ${angleText}`, tone: 'caution', icon: 'rotate-ccw' };
}
