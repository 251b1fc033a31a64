import type { TerminalControls } from './controls';

interface SatelliteLink {
  satelliteId: string;
  azimuthDeg: number;
  elevationDeg: number;
  sinrDb: number;
  /** The antennas of a pair take turns, one satellite each. */
  handoverCount: number;
}

const FROZEN_LINK: SatelliteLink = {
  satelliteId: '312',
  azimuthDeg: 148,
  elevationDeg: 67,
  sinrDb: 7.2,
  handoverCount: 0,
};

export function getSatelliteLink(controls: TerminalControls, nowMs: number): SatelliteLink {
  return FROZEN_LINK;
}
