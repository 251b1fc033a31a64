import { isNotNil, maxBy } from 'es-toolkit';
import type { Attitude, LevelTarget } from '../../types/alignment.types';
import type { AntennaStatus } from '../../types/reading.types';
import { calculateTiltDeg } from '../angles';

/** Our own default, not a maker's figure. */
export const DEFAULT_LEVEL_TARGET: LevelTarget = { tiltDeg: 0, toleranceDeg: 2 };

/** Absorbs the rounding error of acos(cos x), so a tilt exactly at the tolerance passes. */
const EPSILON_DEG = 1e-6;

type ReportedAngles = Pick<AntennaStatus, 'pitchDeg' | 'rollDeg'>;

export function getAttitude({ pitchDeg, rollDeg }: ReportedAngles): Attitude | null {
  return pitchDeg === null || rollDeg === null
    ? null
    : { pitchDeg, rollDeg, tiltDeg: calculateTiltDeg(pitchDeg, rollDeg) };
}

/** One attitude for each antenna, or null unless every antenna reports both angles. */
export function listAttitudes(antennas: readonly ReportedAngles[]): Attitude[] | null {
  const attitudes = antennas.map(getAttitude);
  return attitudes.length > 0 && attitudes.every(isNotNil) ? attitudes : null;
}

export function isWithinTolerance({ tiltDeg }: Attitude, target: LevelTarget): boolean {
  return Math.abs(tiltDeg - target.tiltDeg) <= target.toleranceDeg + EPSILON_DEG;
}

/** One antenna outside the tolerance fails the terminal, even if the other reports nothing. */
export function evaluateLevel(
  antennas: readonly ReportedAngles[],
  target: LevelTarget,
): 'withinTolerance' | 'outOfTolerance' | 'notReported' {
  const worstAttitude = findWorstAttitude(antennas, target);
  if (worstAttitude && !isWithinTolerance(worstAttitude, target)) {
    return 'outOfTolerance';
  }
  return listAttitudes(antennas) ? 'withinTolerance' : 'notReported';
}

/** The reported attitude that is furthest from the target. */
export function findWorstAttitude(
  antennas: readonly ReportedAngles[],
  target: LevelTarget,
): Attitude | null {
  const attitudes = antennas.map(getAttitude).filter(isNotNil);
  return maxBy(attitudes, ({ tiltDeg }) => Math.abs(tiltDeg - target.tiltDeg)) ?? null;
}
