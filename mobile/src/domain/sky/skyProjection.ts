import type { Sector } from '@boresight/shared/sector';
import { range } from 'es-toolkit';
import type { SkyDirection } from '../../types/sweep.types';
import type { Point } from '../../types/drawing.types';
import { getPointAtBearing, normalizeDegrees, RADIANS_PER_DEGREE } from '../angles';
import { getRangeWidthDeg, isFullCircle } from './azimuthRanges';

const ARCS_PER_EDGE = 3;

/** Maps the sky onto a disc: the zenith at the centre, the horizon at the rim, east clockwise. */
export interface SkyProjection {
  center: Point;
  getRadius(elevationDeg: number): number;
  /** A negative elevation gives a point outside the rim. */
  getPoint(azimuthDeg: number, elevationDeg: number): Point;
  getDirection(point: Point): SkyDirection;
  /** SVG path data for the area from the horizon up to the sector's top. */
  getSectorPath(sector: Sector): string;
  /** SVG path data for straight lines through `directions`. */
  getLinePath(directions: readonly SkyDirection[]): string;
  /** SVG path data for a line between two elevations at one azimuth. */
  getRadialPath(azimuthDeg: number, fromElevationDeg: number, toElevationDeg: number): string;
}

/** `upAzimuthDeg` is the azimuth at the top of the disc. */
export function createSkyProjection(
  center: Point,
  horizonRadius: number,
  upAzimuthDeg = 0,
): SkyProjection {
  function getRadius(elevationDeg: number): number {
    return (horizonRadius * (90 - elevationDeg)) / 90;
  }

  function getPoint(azimuthDeg: number, elevationDeg: number): Point {
    return getPointAtBearing(center, getRadius(elevationDeg), azimuthDeg - upAzimuthDeg);
  }

  function getDirection({ x, y }: Point): SkyDirection {
    const bearingDeg = Math.atan2(x - center.x, center.y - y) / RADIANS_PER_DEGREE;
    return {
      azimuthDeg: normalizeDegrees(bearingDeg + upAzimuthDeg),
      elevationDeg: 90 - (90 * Math.hypot(x - center.x, y - center.y)) / horizonRadius,
    };
  }

  function formatPoint(azimuthDeg: number, elevationDeg: number): string {
    const { x, y } = getPoint(azimuthDeg, elevationDeg);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  }

  /** Several short arcs, because SVG derives a long arc's centre imprecisely from its ends. */
  function formatArcs(azimuthsDeg: number[], elevationDeg: number, sweepFlag: 0 | 1): string {
    const radius = getRadius(elevationDeg).toFixed(2);
    return azimuthsDeg
      .map((azimuthDeg) => formatPoint(azimuthDeg, elevationDeg))
      .join(`A${radius} ${radius} 0 0 ${sweepFlag} `);
  }

  function getSectorPath(sector: Sector): string {
    const stepDeg = getRangeWidthDeg(sector) / ARCS_PER_EDGE;
    const azimuthsDeg = range(ARCS_PER_EDGE + 1).map((step) => sector.azStartDeg + step * stepDeg);
    const horizonEdge = formatArcs(azimuthsDeg, 0, 1);
    const topEdge = formatArcs([...azimuthsDeg].reverse(), sector.elMaxDeg, 0);
    return `M${horizonEdge}${isFullCircle(sector) ? 'ZM' : 'L'}${topEdge}Z`;
  }

  function getLinePath(directions: readonly SkyDirection[]): string {
    const points = directions.map(({ azimuthDeg, elevationDeg }) =>
      formatPoint(azimuthDeg, elevationDeg),
    );
    return `M${points.join('L')}`;
  }

  function getRadialPath(azimuthDeg: number, fromDeg: number, toDeg: number): string {
    return `M${formatPoint(azimuthDeg, fromDeg)}L${formatPoint(azimuthDeg, toDeg)}`;
  }

  return { center, getRadius, getPoint, getDirection, getSectorPath, getLinePath, getRadialPath };
}
