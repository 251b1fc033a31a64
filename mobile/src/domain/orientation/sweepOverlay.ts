import { range } from 'es-toolkit';
import type { Skyline } from '../../types/blockage.types';
import type { SkyDirection } from '../../types/sweep.types';
import type { Drawing, Shape } from '../../types/drawing.types';
import { collectRanges, getRangeWidthDeg } from '../sky/azimuthRanges';
import { DISC_PROJECTION, DISC_SIZE } from '../sky/skyChart';
import type { SkyProjection } from '../sky/skyProjection';

const CROSSHAIR_PATH =
  'M48 4v28M48 64v28M4 48h28M64 48h28M24 48a24 24 0 1 0 48 0a24 24 0 1 0-48 0M48 48h.01';

/** Outlined, so it shows against both bright sky and dark walls. */
export const CROSSHAIR: Drawing = {
  width: 96,
  height: 96,
  description: 'Crosshair',
  shapes: [
    { kind: 'path', d: CROSSHAIR_PATH, stroke: 'page', strokeWidth: 6 },
    { kind: 'path', d: CROSSHAIR_PATH, stroke: 'text', strokeWidth: 3 },
  ],
};

export function drawSkyline(projection: SkyProjection, skyline: Skyline): Shape {
  const outlines = collectRanges((degree) => skyline[degree] !== null).map((sweptRange) => {
    const degrees = range(
      sweptRange.azStartDeg,
      sweptRange.azStartDeg + getRangeWidthDeg(sweptRange) + 1,
    );
    const top = degrees.map((degree) => ({
      azimuthDeg: degree,
      elevationDeg: skyline[degree % 360] ?? 0,
    }));
    const horizon = degrees.reverse().map((degree) => ({ azimuthDeg: degree, elevationDeg: 0 }));
    return `${projection.getLinePath([...top, ...horizon])}Z`;
  });
  return { kind: 'path', d: outlines.join(''), fill: 'neutral' };
}

/** A transparent layer for the sky disc. */
export function drawAimMarker(aim: SkyDirection): Drawing {
  const { x, y } = DISC_PROJECTION.getPoint(aim.azimuthDeg, Math.max(aim.elevationDeg, 0));
  const bearingPath = DISC_PROJECTION.getRadialPath(aim.azimuthDeg, 0, 90);
  return {
    width: DISC_SIZE,
    height: DISC_SIZE,
    description: 'Where the camera points',
    shapes: [
      { kind: 'path', d: bearingPath, stroke: 'caution', strokeWidth: 2 },
      { kind: 'circle', cx: x, cy: y, r: 6, fill: 'caution', stroke: 'page', strokeWidth: 2 },
    ],
  };
}
