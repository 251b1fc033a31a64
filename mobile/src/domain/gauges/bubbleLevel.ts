import type { Attitude, LevelTarget } from '../../types/alignment.types';
import type { Drawing, Shape } from '../../types/drawing.types';
import { getPointAtBearing, RADIANS_PER_DEGREE } from '../angles';
import { drawDisc } from '../drawing/shapes';
import { formatDegrees } from '../format/units';
import { getLevelAppearance, listLevelCorrections } from '../readings/levelGuidance';
import {
  createDialDrawing,
  drawArc,
  drawDialFace,
  drawRadialLine,
  drawRimLabel,
  type Dial,
} from './dial';

const BUBBLE_RADIUS_RATIO = 0.18;
/** The rim lies this many tolerances beyond the target. */
const RANGE_IN_TOLERANCES = 3.5;

const SIDES = [
  { side: 'front', label: 'Front', bearingDeg: 0 },
  { side: 'right', label: 'Right', bearingDeg: 90 },
  { side: 'back', label: 'Back', bearingDeg: 180 },
  { side: 'left', label: 'Left', bearingDeg: 270 },
] as const;

function getBubbleDistance(tiltDeg: number, target: LevelTarget, dial: Dial): number {
  const rangeDeg = target.tiltDeg + RANGE_IN_TOLERANCES * target.toleranceDeg;
  return Math.min(tiltDeg / rangeDeg, 1) * dial.radius * (1 - BUBBLE_RADIUS_RATIO);
}

/** The zone holds the whole bubble exactly when the tilt is within tolerance. */
function drawTargetZone(target: LevelTarget, dial: Dial): Shape[] {
  const { tiltDeg, toleranceDeg } = target;
  const bubbleRadius = dial.radius * BUBBLE_RADIUS_RATIO;
  const outerRadius = getBubbleDistance(tiltDeg + toleranceDeg, target, dial) + bubbleRadius;
  const innerRadius = getBubbleDistance(tiltDeg - toleranceDeg, target, dial) - bubbleRadius;
  const outline = { stroke: 'good', strokeWidth: dial.isLarge ? 2 : 1.25 } as const;
  const zone = drawDisc(dial.center, outerRadius, { ...outline, fill: 'goodTint' });
  return innerRadius > 0
    ? [zone, drawDisc(dial.center, innerRadius, { ...outline, fill: 'inset' })]
    : [zone];
}

/** Like a spirit level's, the bubble moves to the high side. */
function drawBubble(attitude: Attitude, target: LevelTarget, dial: Dial): Shape {
  const bearingDeg = Math.atan2(-attitude.rollDeg, attitude.pitchDeg) / RADIANS_PER_DEGREE;
  const distance = getBubbleDistance(attitude.tiltDeg, target, dial);
  return drawDisc(
    getPointAtBearing(dial.center, distance, bearingDeg),
    dial.radius * BUBBLE_RADIUS_RATIO,
    { fill: getLevelAppearance(attitude, target).tone },
  );
}

function drawSides(attitude: Attitude | null, target: LevelTarget, dial: Dial): Shape[] {
  const corrections = attitude ? listLevelCorrections(attitude, target) : [];
  return SIDES.flatMap(({ side, label, bearingDeg }) => {
    if (!corrections.some(({ sideToRaise }) => sideToRaise === side)) {
      return [drawRimLabel(dial, bearingDeg, label, 'textSecondary')];
    }
    const arcRange = [bearingDeg - 35, bearingDeg + 35] as const;
    return [
      drawArc(dial.center, dial.radius, arcRange, { stroke: 'caution', strokeWidth: 6 }),
      drawRimLabel(dial, bearingDeg, `Raise ${side}`, 'caution'),
    ];
  });
}

/** The antenna from above, with its front at the top. */
export function drawBubbleLevel(
  attitude: Attitude | null,
  target: LevelTarget,
  dial: Dial,
): Drawing {
  const { center, radius, isLarge } = dial;
  const crosshair = [0, 90].map((bearingDeg) =>
    drawRadialLine(center, [-radius, radius], bearingDeg, { stroke: 'outline', strokeWidth: 0.75 }),
  );
  const description = `Bubble level. Tilt: ${formatDegrees(attitude?.tiltDeg ?? null)}`;
  return createDialDrawing(dial, description, [
    drawDialFace(dial),
    ...drawTargetZone(target, dial),
    ...crosshair,
    ...(isLarge ? drawSides(attitude, target, dial) : []),
    ...(attitude ? [drawBubble(attitude, target, dial)] : []),
  ]);
}
