import type { StateAppearance } from '../../types/theme.types';
import { getSignedAngleDifference } from '../angles';
import { formatDegrees } from '../format/units';

/** Our own figure, not a maker's. */
const HEADING_TOLERANCE_DEG = 3;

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
