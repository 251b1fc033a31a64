import type { Sector } from '@boresight/shared/sector';
import { zipWith } from 'es-toolkit';
import type { BlockageConfig } from '../../types/blockage.types';
import { FULL_CIRCLE, getRangeWidthDeg } from '../sky/azimuthRanges';
import { findZoneProblem, rotateToYawFrame } from '../sky/zones';

interface ManualZone {
  fromTrueNorth: Sector;
  fromHeading: Sector;
}

/** Whole degrees are quick to type. Rounding outwards means that a zone only ever grows. */
function roundOutwards(sector: Sector): Sector {
  const rounded = {
    azStartDeg: Math.floor(sector.azStartDeg),
    azEndDeg: Math.ceil(sector.azEndDeg),
    elMaxDeg: Math.ceil(sector.elMaxDeg),
  };
  const haveEndsMet =
    rounded.azStartDeg === rounded.azEndDeg || getRangeWidthDeg(rounded) < getRangeWidthDeg(sector);
  return haveEndsMet ? { ...rounded, ...FULL_CIRCLE } : rounded;
}

/** The values to enter on a terminal's own page. Empty until north and the heading are established. */
export function listManualZones(config: BlockageConfig): ManualZone[] {
  if (findZoneProblem(config, 'yaw') !== null) {
    return [];
  }
  return zipWith(
    config.sectors,
    rotateToYawFrame(config.sectors, config.headingDeg),
    (sector, yawSector) => ({
      fromTrueNorth: roundOutwards(sector),
      fromHeading: roundOutwards(yawSector),
    }),
  );
}
