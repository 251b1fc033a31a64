import { range } from 'es-toolkit';
import type { Point, Shape, ShapeStyle, TextGeometry } from '../../types/drawing.types';
import { joinPaths } from '../drawing/shapes';
import { drawElevationRing } from './chartLayers';
import type { SkyProjection } from './skyProjection';

const CARDINAL_LABELS: Record<number, string> = { 0: 'N', 90: 'E', 180: 'S', 270: 'W' };
const RING_ELEVATIONS_DEG = [30, 60];
const RING_LABEL_AZIMUTH_DEG = 195;
const AZIMUTH_LABEL_ELEVATION_DEG = -13.5;

/** Half the height of a capital letter, as a fraction of the font size. */
const BASELINE_OFFSET = 0.36;

type LabelStyle = ShapeStyle & Partial<Pick<TextGeometry, 'fontSize' | 'fontWeight'>>;

export function drawCenteredLabel(
  { x, y }: Point,
  text: string,
  { fontSize = 13, ...style }: LabelStyle = {},
): Shape {
  const baselineY = y + fontSize * BASELINE_OFFSET;
  return { kind: 'text', x, y: baselineY, text, fontSize, textAnchor: 'middle', ...style };
}

export function drawGrid(projection: SkyProjection, minElevationDeg: number): Shape[] {
  const gridStyle: ShapeStyle = { stroke: 'outline', strokeWidth: 0.35 };
  const spokes = range(0, 360, 30).map((degree) => projection.getRadialPath(degree, 0, 90));
  return [
    ...joinPaths(spokes, gridStyle),
    ...RING_ELEVATIONS_DEG.map((degree) => drawElevationRing(projection, degree, gridStyle)),
    drawElevationRing(projection, minElevationDeg, { stroke: 'outline', strokeDasharray: '3 4' }),
  ];
}

function drawAzimuthLabel(projection: SkyProjection, azimuthDeg: number): Shape {
  const point = projection.getPoint(azimuthDeg, AZIMUTH_LABEL_ELEVATION_DEG);
  const cardinalLabel = CARDINAL_LABELS[azimuthDeg];
  return cardinalLabel
    ? drawCenteredLabel(point, cardinalLabel, { fontSize: 17, fontWeight: '700' })
    : drawCenteredLabel(point, String(azimuthDeg), { fill: 'textSecondary' });
}

export function drawScales(projection: SkyProjection): Shape[] {
  const ticks = range(0, 360, 10).map((degree) =>
    projection.getRadialPath(degree, 0, degree % 30 === 0 ? -4 : -2),
  );
  return [
    drawElevationRing(projection, 0, { stroke: 'outline', strokeWidth: 1.5 }),
    ...joinPaths(ticks, { stroke: 'outline', strokeWidth: 1.2 }),
    ...range(0, 360, 30).map((degree) => drawAzimuthLabel(projection, degree)),
    ...RING_ELEVATIONS_DEG.map((degree) =>
      drawCenteredLabel(projection.getPoint(RING_LABEL_AZIMUTH_DEG, degree), `${degree}°`),
    ),
  ];
}

/** An arrow from the zenith to the horizon in the direction of the antenna's front. */
export function drawHeadingArrow(projection: SkyProjection, headingDeg: number): Shape[] {
  const arrowhead = projection.getLinePath([
    { azimuthDeg: headingDeg, elevationDeg: -4 },
    { azimuthDeg: headingDeg + 3.5, elevationDeg: 7 },
    { azimuthDeg: headingDeg - 3.5, elevationDeg: 7 },
  ]);
  return [
    {
      kind: 'path',
      d: projection.getRadialPath(headingDeg, 7, 90),
      stroke: 'good',
      strokeWidth: 1.5,
    },
    { kind: 'path', d: `${arrowhead}Z`, fill: 'good', stroke: 'card', strokeWidth: 1 },
  ];
}
