import type { Sector, TerminalZones } from '@boresight/shared/sector';
import { isEqual } from 'es-toolkit';
import type { BlockageValues, SkySurvey } from '../../types/blockage.types';
import { UserFacingError } from '../errors';
import { rotateRange } from './azimuthRanges';
import { reduceSectors } from './sectorCover';

export function pickSectorGeometry({ azStartDeg, azEndDeg, elMaxDeg }: Sector): Sector {
  return { azStartDeg, azEndDeg, elMaxDeg };
}

/** Null while the heading is the unmeasured default. */
export function getMeasuredHeadingDeg(values: BlockageValues): number | null {
  return values.headingSource === null ? null : values.headingDeg;
}

export function isAwaitingTrueNorth(sky: SkySurvey): boolean {
  return sky.northReference === 'magnetic' && sky.sectors.length > 0;
}

/** Text for the user on why the zones cannot be given in `frame` yet, or null when they can. */
export function findZoneProblem(
  values: BlockageValues,
  frame: 'north' | 'yaw' = 'north',
): string | null {
  if (isAwaitingTrueNorth(values)) {
    return 'The sectors are still measured from magnetic north. Set the site position in Blockage settings.';
  }
  if (frame === 'yaw' && values.sectors.length > 0 && values.headingSource === null) {
    return 'The heading is not measured. Enter it in Blockage pre-setup, then save the blockage settings.';
  }
  return null;
}

/** Zones against true north. Throws a `UserFacingError` while `findZoneProblem` reports one. */
export function getTerminalZones(values: BlockageValues, maxCount = Infinity): TerminalZones {
  const problem = findZoneProblem(values);
  if (problem !== null) {
    throw new UserFacingError(problem);
  }
  return {
    sectors: reduceSectors(values.sectors, maxCount).map(pickSectorGeometry),
    transmissionProhibited: values.transmissionProhibited,
  };
}

/** Azimuths clockwise from the antenna's front. */
export function rotateToYawFrame(sectors: readonly Sector[], headingDeg: number): Sector[] {
  return sectors.map((sector) => rotateRange(sector, -headingDeg));
}

function listZoneInputs(values: BlockageValues): unknown[] {
  const frame = values.sectors.length > 0 && [values.northReference, getMeasuredHeadingDeg(values)];
  return [values.sectors.map(pickSectorGeometry), values.transmissionProhibited, frame];
}

/** Whether a terminal that holds the zones of `previous` needs those of `next`. */
export function haveZonesChanged(previous: BlockageValues, next: BlockageValues): boolean {
  return !isEqual(listZoneInputs(previous), listZoneInputs(next));
}
