import type { GeoPosition } from '@boresight/shared/equipment';
import type { Sector } from '@boresight/shared/sector';
import type { AzimuthRange, NorthReference } from '../../types/blockage.types';
import type { Drawing, Shape } from '../../types/drawing.types';
import { drawDisc, joinPaths } from '../drawing/shapes';
import { formatDegrees } from '../format/units';
import {
  drawElevationRing,
  drawSatelliteRegion,
  drawSectors,
  drawServiceLoss,
  drawSkyBackground,
  drawUncheckedRanges,
} from './chartLayers';
import { drawCenteredLabel, drawGrid, drawHeadingArrow, drawScales } from './chartScales';
import { getSatelliteRegion } from './satelliteRegion';
import { drawSectorNumbers } from './sectorNumbers';
import { formatSector, NORTH_LABELS } from './skyLabels';
import { createSkyProjection, type SkyProjection } from './skyProjection';
import { DEFAULT_MIN_ELEVATION_DEG } from './skySurvey';
import { rotateToYawFrame } from './zones';

/** A `SkySurvey` or a `BlockageConfig` fits as it is. */
export interface ChartSky {
  sectors: readonly Sector[];
  minElevationDeg?: number;
  northReference?: NorthReference;
  uncheckedRanges?: readonly AzimuthRange[];
  /** Adds the region of the serving satellites, and marks the sectors' parts inside it. */
  position?: GeoPosition | null;
}

export type SkyOverlay = (projection: SkyProjection) => Shape[];

export interface SkyChartOptions {
  /** `yaw` puts the antenna's front at the top. */
  frame?: 'north' | 'yaw';
  /** Null or absent when not measured. */
  headingDeg?: number | null;
  /** Labels each sector with its index plus one. */
  isNumbered?: boolean;
  selectedSector?: Sector;
  drawOverlay?: SkyOverlay;
}

export const SKY_CHART_WIDTH = 340;
const CHART_HEIGHT = 362;
const CHART_CENTER = { x: SKY_CHART_WIDTH / 2, y: SKY_CHART_WIDTH / 2 };
const CHART_HORIZON_RADIUS = 139;

export const NORTH_UP_PROJECTION = createSkyProjection(CHART_CENTER, CHART_HORIZON_RADIUS);

export const DISC_SIZE = 160;
export const DISC_PROJECTION = createSkyProjection({ x: DISC_SIZE / 2, y: DISC_SIZE / 2 }, 72);

function drawSky(projection: SkyProjection, sky: ChartSky, grid: Shape[]): Shape[] {
  const region = sky.position && getSatelliteRegion(sky.position.latitudeDeg);
  return [
    ...drawSkyBackground(projection),
    ...drawUncheckedRanges(projection, sky.uncheckedRanges ?? []),
    ...grid,
    ...(region ? drawSatelliteRegion(projection, region) : []),
    ...drawSectors(projection, sky.sectors),
    ...(region ? drawServiceLoss(projection, sky.sectors, region) : []),
  ];
}

function describeSky(sky: ChartSky, frameLabel: string, upAzimuthDeg: number): string {
  const sectorLabels = rotateToYawFrame(sky.sectors, upAzimuthDeg).map(formatSector);
  const blockage = sectorLabels.length > 0 ? `Blocked: ${sectorLabels.join('; ')}` : 'No sectors';
  const unchecked = sky.uncheckedRanges?.length ? ' Some sky is unchecked.' : '';
  return `Sky chart. ${frameLabel}. ${blockage}.${unchecked}`;
}

function getFrameLabel(sky: ChartSky, { frame, headingDeg = null }: SkyChartOptions): string {
  if (frame !== 'yaw') {
    return `${NORTH_LABELS[sky.northReference ?? 'true']} up`;
  }
  const heading = headingDeg === null ? 'not measured' : formatDegrees(headingDeg);
  return `Antenna front up, heading ${heading}`;
}

export function drawSkyChart(sky: ChartSky, options: SkyChartOptions = {}): Drawing {
  const { frame, headingDeg = null, isNumbered, selectedSector, drawOverlay } = options;
  const upAzimuthDeg = frame === 'yaw' ? (headingDeg ?? 0) : 0;
  const projection = createSkyProjection(CHART_CENTER, CHART_HORIZON_RADIUS, upAzimuthDeg);
  const grid = drawGrid(projection, sky.minElevationDeg ?? DEFAULT_MIN_ELEVATION_DEG);
  const frameLabel = getFrameLabel(sky, options);
  return {
    width: SKY_CHART_WIDTH,
    height: CHART_HEIGHT,
    description: describeSky(sky, frameLabel, upAzimuthDeg),
    shapes: [
      ...drawSky(projection, sky, grid),
      ...drawScales(projection),
      ...(headingDeg === null ? [] : drawHeadingArrow(projection, headingDeg)),
      ...joinPaths(selectedSector ? [projection.getSectorPath(selectedSector)] : [], {
        stroke: 'text',
        strokeWidth: 2.5,
      }),
      ...(isNumbered ? drawSectorNumbers(projection, sky.sectors) : []),
      drawCenteredLabel({ x: CHART_CENTER.x, y: CHART_HEIGHT - 10 }, frameLabel, {
        fill: sky.northReference === 'magnetic' ? 'caution' : 'textSecondary',
        fontWeight: '600',
      }),
      ...(drawOverlay?.(projection) ?? []),
    ],
  };
}

/** A square thumbnail with north up and no scales. */
export function drawSkyDisc(sky: ChartSky, drawOverlay?: SkyOverlay): Drawing {
  const northPoint = DISC_PROJECTION.getPoint(0, 5);
  return {
    width: DISC_SIZE,
    height: DISC_SIZE,
    description: describeSky(sky, getFrameLabel(sky, {}), 0),
    shapes: [
      ...drawSky(DISC_PROJECTION, sky, []),
      drawElevationRing(DISC_PROJECTION, 0, { stroke: 'outline', strokeWidth: 2 }),
      ...(drawOverlay?.(DISC_PROJECTION) ?? []),
      drawDisc(northPoint, 11, { fill: 'text' }),
      drawCenteredLabel(northPoint, 'N', { fill: 'card', fontSize: 15, fontWeight: '700' }),
    ],
  };
}
