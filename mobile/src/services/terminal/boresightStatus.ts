import type { StatusResponse } from '@boresight/shared/terminalApi';
import { calculateTiltDeg } from '../../domain/angles';
import type { TerminalStatus } from '../../types/reading.types';
import { getReportedMaximum, normalizeReportedAngle } from './reportedValues';

export function toTerminalStatus({ serial, ...response }: StatusResponse): TerminalStatus {
  const antennas = response.antennas.map((antenna) => ({
    ...antenna,
    yawDeg: normalizeReportedAngle(antenna.yawDeg),
  }));
  const activeAntenna = antennas.find((antenna) => antenna.carriesLink) ?? antennas[0];
  const pitchDeg = activeAntenna?.pitchDeg ?? null;
  const rollDeg = activeAntenna?.rollDeg ?? null;
  return {
    ...response,
    terminalSerial: serial,
    antennas,
    pitchDeg,
    rollDeg,
    tiltDeg: pitchDeg === null || rollDeg === null ? null : calculateTiltDeg(pitchDeg, rollDeg),
    yawDeg: activeAntenna?.yawDeg ?? null,
    azimuthDeg: normalizeReportedAngle(response.azimuthDeg),
    temperatureC: getReportedMaximum(antennas.map((antenna) => antenna.temperatureC)),
    targetSatId: activeAntenna?.targetSatId ?? null,
    cl: activeAntenna?.cl ?? null,
  };
}
