import type { Sector } from '@boresight/shared/sector';
import { clamp, sortBy } from 'es-toolkit';
import type { SkyDirection } from '../../types/sweep.types';
import {
  getSeparationDeg,
  getSignedAngleDifference,
  normalizeDegrees,
  RADIANS_PER_DEGREE,
} from '../angles';
import { getRangeCenterDeg, getRangeWidthDeg, isFullCircle } from './azimuthRanges';

export type SectorHandle = keyof Sector;

/** Each edge handle is offset from its edge, so that those of a narrow sector stay apart. */
const EDGE_HANDLE_OFFSETS_DEG = { azStartDeg: -9, azEndDeg: 9 };
const EDGE_HANDLE_ELEVATION_DEG = 0;
const TAP_TOLERANCE_DEG = 10;

export function listSectorHandles(sector: Sector): SectorHandle[] {
  return isFullCircle(sector) ? ['elMaxDeg'] : ['azStartDeg', 'azEndDeg', 'elMaxDeg'];
}

export function getHandleDirection(sector: Sector, handle: SectorHandle): SkyDirection {
  return handle === 'elMaxDeg'
    ? { azimuthDeg: getRangeCenterDeg(sector), elevationDeg: sector.elMaxDeg }
    : {
        azimuthDeg: sector[handle] + EDGE_HANDLE_OFFSETS_DEG[handle],
        elevationDeg: EDGE_HANDLE_ELEVATION_DEG,
      };
}

/** Moves a handle by `changeDeg`, to a whole degree. An edge stops short of the other edge. */
export function shiftHandle(sector: Sector, handle: SectorHandle, changeDeg: number): Sector {
  const valueDeg = Math.round(sector[handle] + changeDeg);
  if (handle === 'elMaxDeg') {
    return { ...sector, elMaxDeg: clamp(valueDeg, 0, 90) };
  }
  const widthDeg = getRangeWidthDeg(sector);
  const lowerLimitDeg = sector[handle] - (handle === 'azEndDeg' ? widthDeg : 360 - widthDeg);
  const edgeDeg = clamp(valueDeg, Math.round(lowerLimitDeg) + 1, Math.round(lowerLimitDeg) + 359);
  return { ...sector, [handle]: normalizeDegrees(edgeDeg) };
}

/** The sector after its `handle` is dragged to `pointer`. */
export function dragHandle(sector: Sector, handle: SectorHandle, pointer: SkyDirection): Sector {
  const { azimuthDeg } = getHandleDirection(sector, handle);
  const turnDeg = getSignedAngleDifference(azimuthDeg, pointer.azimuthDeg);
  if (handle !== 'elMaxDeg') {
    return shiftHandle(sector, handle, turnDeg);
  }
  // Measured along the sector's centre line, so a drag past the zenith does not fall again.
  const topDeg = 90 - (90 - pointer.elevationDeg) * Math.cos(turnDeg * RADIANS_PER_DEGREE);
  return shiftHandle(sector, handle, topDeg - sector.elMaxDeg);
}

function getDistanceToSectorDeg(sector: Sector, tap: SkyDirection): number {
  const offCenterDeg = getSeparationDeg(getRangeCenterDeg(sector), tap.azimuthDeg);
  return Math.max(
    offCenterDeg - getRangeWidthDeg(sector) / 2,
    tap.elevationDeg - sector.elMaxDeg,
    0,
  );
}

/** The sector at or near `tap`. Of several that contain it, the narrowest, so each can be reached. */
export function findTappedSector<Item extends Sector>(
  sectors: readonly Item[],
  tap: SkyDirection,
): Item | undefined {
  const getDistanceDeg = (sector: Sector): number => getDistanceToSectorDeg(sector, tap);
  const nearSectors = sectors.filter((sector) => getDistanceDeg(sector) <= TAP_TOLERANCE_DEG);
  return sortBy(nearSectors, [getDistanceDeg, getRangeWidthDeg])[0];
}
