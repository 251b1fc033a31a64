import type { Attitude, LevelTarget } from '../../types/alignment.types';
import type { StateAppearance } from '../../types/theme.types';
import { formatDegrees } from '../format/units';
import { isWithinTolerance } from './levelRule';

export interface LevelCorrection {
  sideToRaise: 'front' | 'back' | 'left' | 'right';
  angleDeg: number;
}

/** Below this tilt the direction of the slope is sensor noise. */
const MIN_DIRECTIONAL_TILT_DEG = 1;

/** The target keeps the present direction of slope. A level antenna is pitched front up. */
function getTargetAngles(attitude: Attitude, target: LevelTarget): Omit<Attitude, 'tiltDeg'> {
  if (attitude.tiltDeg < MIN_DIRECTIONAL_TILT_DEG) {
    return { pitchDeg: target.tiltDeg, rollDeg: 0 };
  }
  const scale = target.tiltDeg / attitude.tiltDeg;
  return { pitchDeg: attitude.pitchDeg * scale, rollDeg: attitude.rollDeg * scale };
}

/** Largest first. Empty within tolerance. An axis within half the tolerance is left alone. */
export function listLevelCorrections(attitude: Attitude, target: LevelTarget): LevelCorrection[] {
  if (isWithinTolerance(attitude, target)) {
    return [];
  }
  const targetAngles = getTargetAngles(attitude, target);
  const pitchChangeDeg = targetAngles.pitchDeg - attitude.pitchDeg;
  const rollChangeDeg = targetAngles.rollDeg - attitude.rollDeg;
  const corrections: LevelCorrection[] = [
    { sideToRaise: pitchChangeDeg > 0 ? 'front' : 'back', angleDeg: Math.abs(pitchChangeDeg) },
    { sideToRaise: rollChangeDeg > 0 ? 'left' : 'right', angleDeg: Math.abs(rollChangeDeg) },
  ];
  return corrections
    .filter(({ angleDeg }) => angleDeg > target.toleranceDeg / 2)
    .sort((first, second) => second.angleDeg - first.angleDeg);
}

/** For example "Raise the back 6.4° and the left 2.0°". Null within tolerance. */
export function describeLevelCorrections(attitude: Attitude, target: LevelTarget): string | null {
  const phrases = listLevelCorrections(attitude, target).map(
    ({ sideToRaise, angleDeg }) => `the ${sideToRaise} ${formatDegrees(angleDeg)}`,
  );
  return phrases.length > 0 ? `Raise ${phrases.join(' and ')}` : null;
}

export function getLevelAppearance(attitude: Attitude, target: LevelTarget): StateAppearance {
  const isFlatTarget = target.tiltDeg === 0;
  return isWithinTolerance(attitude, target)
    ? { label: isFlatTarget ? 'Level' : 'On target', tone: 'good', icon: 'check-circle' }
    : { label: isFlatTarget ? 'Not level' : 'Off target', tone: 'caution', icon: 'alert-triangle' };
}
