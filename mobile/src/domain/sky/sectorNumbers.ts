import type { Sector } from '@boresight/shared/sector';
import { sortBy } from 'es-toolkit';
import type { Point, Shape } from '../../types/drawing.types';
import { drawDisc } from '../drawing/shapes';
import { getRangeCenterDeg } from './azimuthRanges';
import { drawCenteredLabel } from './chartScales';
import type { SkyProjection } from './skyProjection';

const BADGE_RADIUS = 10;
const BADGE_ELEVATIONS_DEG = [9, 23, 37];

function doBadgesOverlap(first: Point, second: Point): boolean {
  return Math.hypot(first.x - second.x, first.y - second.y) < 2 * BADGE_RADIUS;
}

/** Of two badges that would overlap, the taller sector's moves inwards. One with no room is left out. */
export function drawSectorNumbers(projection: SkyProjection, sectors: readonly Sector[]): Shape[] {
  const usedPoints: Point[] = [];
  return sortBy(sectors, ['elMaxDeg']).flatMap((sector): Shape[] => {
    const point = BADGE_ELEVATIONS_DEG.map((elevationDeg) =>
      projection.getPoint(getRangeCenterDeg(sector), elevationDeg),
    ).find((candidate) => !usedPoints.some((used) => doBadgesOverlap(used, candidate)));
    if (!point) {
      return [];
    }
    usedPoints.push(point);
    return [
      drawDisc(point, BADGE_RADIUS, { fill: 'card', stroke: 'neutral' }),
      drawCenteredLabel(point, String(sectors.indexOf(sector) + 1), { fontWeight: '700' }),
    ];
  });
}
