import { clamp, range, round } from 'es-toolkit';
import type { Skyline, SweepResult } from '../../types/blockage.types';
import type { SkyDirection, SweepDraft } from '../../types/sweep.types';
import { getSignedAngleDifference, normalizeDegrees } from '../angles';

// A larger jump between two samples is a sensor glitch or a stall, not traced sky.
const MAX_SAMPLE_GAP_DEG = 30;

// Edges further apart than this were marked in reverse order, unless the top says otherwise.
const MAX_OBSTRUCTION_WIDTH_DEG = 270;
// A top marked this close to an edge does not tell on which side of it the obstruction lies.
const EDGE_MARGIN_DEG = 10;

export const EMPTY_SKYLINE: Skyline = new Array<null>(360).fill(null);

/** Raises `skyline` to a line that starts at `start` and runs `widthDeg` clockwise. */
function raiseSkyline(
  skyline: Skyline,
  start: SkyDirection,
  widthDeg: number,
  endElevationDeg: number,
): Skyline {
  const raisedSkyline = [...skyline];
  const getElevationAt = (azimuthDeg: number): number => {
    const fraction = clamp(
      (azimuthDeg - start.azimuthDeg) / Math.max(widthDeg, Number.EPSILON),
      0,
      1,
    );
    return start.elevationDeg + (endElevationDeg - start.elevationDeg) * fraction;
  };
  for (let degree = Math.floor(start.azimuthDeg); degree <= start.azimuthDeg + widthDeg; degree++) {
    const topDeg = clamp(Math.max(getElevationAt(degree), getElevationAt(degree + 1)), 0, 90);
    raisedSkyline[degree % 360] = Math.max(raisedSkyline[degree % 360] ?? 0, round(topDeg, 1));
  }
  return raisedSkyline;
}

/** Adds the crosshair's path between two consecutive samples. */
export function extendTrace(skyline: Skyline, from: SkyDirection, to: SkyDirection): Skyline {
  const turnDeg = getSignedAngleDifference(from.azimuthDeg, to.azimuthDeg);
  if (Math.abs(turnDeg) > MAX_SAMPLE_GAP_DEG) {
    return raiseSkyline(skyline, to, 0, to.elevationDeg);
  }
  const [start, end] = turnDeg < 0 ? [to, from] : [from, to];
  return raiseSkyline(skyline, start, Math.abs(turnDeg), end.elevationDeg);
}

/** Whether `top` lies well inside the arc that runs clockwise from `start` to `end`. */
function isBetween(start: SkyDirection, top: SkyDirection, end: SkyDirection): boolean {
  const offsetDeg = normalizeDegrees(top.azimuthDeg - start.azimuthDeg);
  const widthDeg = normalizeDegrees(end.azimuthDeg - start.azimuthDeg);
  return offsetDeg > EDGE_MARGIN_DEG && offsetDeg < widthDeg - EDGE_MARGIN_DEG;
}

export function traceObstruction(
  left: SkyDirection,
  top: SkyDirection,
  right: SkyDirection,
): Skyline {
  const widthDeg = normalizeDegrees(right.azimuthDeg - left.azimuthDeg);
  const maxWidthDeg = isBetween(right, top, left) ? 180 : MAX_OBSTRUCTION_WIDTH_DEG;
  if (widthDeg > maxWidthDeg && !isBetween(left, top, right)) {
    return traceObstruction(right, top, left);
  }
  const elevationDeg = Math.max(left.elevationDeg, top.elevationDeg, right.elevationDeg);
  return raiseSkyline(
    EMPTY_SKYLINE,
    { azimuthDeg: left.azimuthDeg, elevationDeg },
    widthDeg,
    elevationDeg,
  );
}

/** Where strokes overlap the higher one counts, so an obstruction is never traced away. */
export function mergeStrokes(strokes: readonly Skyline[]): Skyline {
  return strokes.reduce(
    (merged, stroke) =>
      merged.map((elevationDeg, degree) => {
        const strokeElevationDeg = stroke[degree] ?? null;
        return strokeElevationDeg === null
          ? elevationDeg
          : Math.max(elevationDeg ?? 0, strokeElevationDeg);
      }),
    EMPTY_SKYLINE,
  );
}

/** Rotates clockwise, to the nearest degree. */
export function rotateSkyline(skyline: Skyline, angleDeg: number): Skyline {
  return range(360).map(
    (degree) => skyline[normalizeDegrees(degree - Math.round(angleDeg))] ?? null,
  );
}

export function getSweepResult({ strokes, sightedOffsetDeg }: SweepDraft): SweepResult {
  const skyline = mergeStrokes(strokes);
  return sightedOffsetDeg === null
    ? { skyline, northReference: 'magnetic' }
    : {
        skyline: rotateSkyline(skyline, sightedOffsetDeg),
        northReference: 'true',
      };
}
