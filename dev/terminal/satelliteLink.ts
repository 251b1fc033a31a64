import {
  getServingSatellite,
  type ServingSatellite,
} from '@boresight/mobile/src/domain/sky/constellation';
import type { TerminalControls } from './controls';
import { calculateSinrDb } from './signalModel';

interface SatelliteLink extends ServingSatellite {
  sinrDb: number;
}

const FROZEN_LINK: SatelliteLink = {
  satelliteId: 312,
  azimuthDeg: 148,
  elevationDeg: 67,
  sinrDb: 7.2,
};

export function getSatelliteLink(
  { skyMotion, position }: TerminalControls,
  nowMs: number,
): SatelliteLink {
  if (skyMotion === 'frozen') {
    return FROZEN_LINK;
  }
  const timeS = nowMs / 1000;
  const satellite = getServingSatellite(position.latitudeDeg, timeS);
  const previousSatellite = getServingSatellite(position.latitudeDeg, timeS - 1);
  const secondsSinceHandover =
    satellite.satelliteId === previousSatellite.satelliteId ? Infinity : 0;
  const sinrDb = calculateSinrDb({
    timeS,
    elevationDeg: satellite.elevationDeg,
    secondsSinceHandover,
  });
  return { ...satellite, sinrDb };
}
