import type { Drawing, Shape } from '../../types/drawing.types';
import { getPointAtBearing } from '../angles';
import { drawDisc } from '../drawing/shapes';
import { formatDegrees } from '../format/units';
import { createDialDrawing, drawArc, drawRadialLine, type Dial } from './dial';

/** A quarter circle from the horizon to the zenith, with a line to the satellite. */
export function drawElevationGauge(elevationDeg: number | null, dial: Dial): Drawing {
  const radius = dial.size * 0.82;
  const origin = { x: dial.size * 0.09, y: dial.size * 0.91 };
  const shapes: Shape[] = [
    {
      kind: 'path',
      d: `M${origin.x} ${origin.y}v${-radius}a${radius} ${radius} 0 0 1 ${radius} ${radius}Z`,
      fill: 'sky',
    },
    drawRadialLine(origin, [0, radius], 90, { stroke: 'outline', strokeWidth: 2 }),
  ];
  if (elevationDeg !== null) {
    const bearingDeg = 90 - elevationDeg;
    shapes.push(
      drawArc(origin, radius * 0.36, [bearingDeg, 90], { stroke: 'action', strokeWidth: 1.25 }),
      drawRadialLine(origin, [0, radius], bearingDeg, { stroke: 'action', strokeWidth: 2.5 }),
      drawDisc(getPointAtBearing(origin, radius, bearingDeg), dial.isLarge ? 9 : 5, {
        fill: 'action',
      }),
    );
  }
  return createDialDrawing(dial, `Satellite elevation: ${formatDegrees(elevationDeg)}`, shapes);
}
