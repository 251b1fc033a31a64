import type { Sector } from '@boresight/shared/sector';
import { range } from 'es-toolkit';
import type { AzimuthRange } from '../../types/blockage.types';
import type { Shape, ShapeStyle } from '../../types/drawing.types';
import type { SkyDirection } from '../../types/sweep.types';
import { drawDisc, joinPaths } from '../drawing/shapes';
import { getRangeWidthDeg } from './azimuthRanges';
import { getEnvelope } from './blockedArea';
import type { SatelliteRegion } from './satelliteRegion';
import type { SkyProjection } from './skyProjection';

const HATCH_SPACING_DEG = 6;
const OUTLINE_STEP_DEG = 2;

export function drawElevationRing(
  { center, getRadius }: SkyProjection,
  elevationDeg: number,
  style: ShapeStyle,
): Shape {
  return drawDisc(center, getRadius(elevationDeg), style);
}

/** The sky deepens towards the zenith. */
export function drawSkyBackground(projection: SkyProjection): Shape[] {
  return [
    drawElevationRing(projection, 0, { fill: 'sky' }),
    ...[15, 30, 45, 60].map((elevationDeg) =>
      drawElevationRing(projection, elevationDeg, { fill: 'action', fillOpacity: 0.025 }),
    ),
  ];
}

export function drawUncheckedRanges(
  projection: SkyProjection,
  uncheckedRanges: readonly AzimuthRange[],
): Shape[] {
  const wedges = uncheckedRanges.map((unchecked) =>
    projection.getSectorPath({ ...unchecked, elMaxDeg: 90 }),
  );
  const hatchLines = uncheckedRanges
    .flatMap((unchecked) =>
      range(0, getRangeWidthDeg(unchecked), HATCH_SPACING_DEG).map(
        (offsetDeg) => unchecked.azStartDeg + offsetDeg,
      ),
    )
    .map((azimuthDeg) => projection.getRadialPath(azimuthDeg, 0, 70));
  return [
    ...joinPaths(wedges, { fill: 'card', fillOpacity: 0.85 }),
    ...joinPaths(hatchLines, { stroke: 'outline', strokeWidth: 1.2, strokeDasharray: '0.1 7' }),
  ];
}

function getRegionEdge(region: SatelliteRegion, azimuthDeg: number): SkyDirection {
  const elevationDeg = region.lowestElevationsDeg[Math.floor(azimuthDeg) % 360] as number;
  return { azimuthDeg, elevationDeg };
}

export function drawSatelliteRegion(projection: SkyProjection, region: SatelliteRegion): Shape[] {
  const outline = range(0, 360, OUTLINE_STEP_DEG).map((degree) => getRegionEdge(region, degree));
  return [
    ...joinPaths([`${projection.getLinePath(outline)}Z`], {
      fill: 'action',
      fillOpacity: 0.2,
      stroke: 'action',
      strokeWidth: 1.2,
    }),
    ...joinPaths(region.passes.map(projection.getLinePath), {
      stroke: 'action',
      strokeWidth: 1.3,
      strokeDasharray: '0.1 3.5',
    }),
  ];
}

export function drawSectors(projection: SkyProjection, sectors: readonly Sector[]): Shape[] {
  return joinPaths(sectors.map(projection.getSectorPath), {
    fill: 'outline',
    fillOpacity: 0.6,
    stroke: 'neutral',
    strokeWidth: 1,
  });
}

/** The parts of `sectors` that reach into the satellites' region. */
export function drawServiceLoss(
  projection: SkyProjection,
  sectors: readonly Sector[],
  region: SatelliteRegion,
): Shape[] {
  const paths = getEnvelope(sectors).flatMap(({ azStartDeg, azEndDeg, elMaxDeg }) => {
    const lowerEdge = [...range(azStartDeg, azEndDeg, OUTLINE_STEP_DEG), azEndDeg]
      .map((azimuthDeg) => getRegionEdge(region, azimuthDeg))
      .map((edge) => ({ ...edge, elevationDeg: Math.min(edge.elevationDeg, elMaxDeg) }));
    if (lowerEdge.every(({ elevationDeg }) => elevationDeg === elMaxDeg)) {
      return [];
    }
    const upperEdge = lowerEdge.map((edge) => ({ ...edge, elevationDeg: elMaxDeg })).reverse();
    return `${projection.getLinePath([...lowerEdge, ...upperEdge])}Z`;
  });
  return joinPaths(paths, { fill: 'fault', fillOpacity: 0.9 });
}
