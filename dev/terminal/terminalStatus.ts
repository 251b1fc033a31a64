import { getSignedAngleDifference } from '@boresight/mobile/src/domain/angles';
import type { AntennaType } from '@boresight/shared/equipment';
import type { IdentityResponse, StatusResponse } from '@boresight/shared/terminalApi';
import { round } from 'es-toolkit';
import type { TerminalControls } from './controls';
import { getSatelliteLink } from './satelliteLink';
import type { StandInState } from './standInState';

const SOFTWARE_VERSION = '4.2.1';
const FOREIGN_SERIAL = 'UT99990000';
const LOW_SINR_DB = -2.5;
const BLOCKED_SINR_DB = -9;
const INTERFERENCE_LOSS_DB = 1.5;

const MODELS: Record<AntennaType, string> = {
  parabolic: 'Dish D70',
  flatSingle: 'Panel F10',
  flatDual: 'Panel F20',
};

export function getSerial({ failingCheck, serial }: TerminalControls): string {
  return failingCheck === 'terminal' ? FOREIGN_SERIAL : serial;
}

function getAntennaSerials(controls: TerminalControls): string[] {
  const isPair = controls.antennaType === 'flatDual' || controls.ppType;
  return isPair ? [getSerial(controls), controls.secondSerial] : [getSerial(controls)];
}

export function buildIdentity({ controls }: StandInState): IdentityResponse {
  return {
    serial: getSerial(controls),
    maxZoneCount: controls.maxZoneCount,
    vendor: 'Boresight',
    model: MODELS[controls.antennaType],
    antennaType: controls.antennaType,
    ppType: controls.ppType,
    swVersion: SOFTWARE_VERSION,
    antennas: getAntennaSerials(controls).map((serial) => ({
      serial,
      swVersion: SOFTWARE_VERSION,
    })),
  };
}

function applySignalFaults(
  { serviceFault, interference }: TerminalControls,
  sinrDb: number,
): number {
  if (serviceFault === 'blocked') {
    return BLOCKED_SINR_DB;
  }
  if (serviceFault === 'lowSinr') {
    return LOW_SINR_DB;
  }
  return round(interference === 'detected' ? sinrDb - INTERFERENCE_LOSS_DB : sinrDb, 2);
}

function getNorthCalibration(
  state: StandInState,
  nowMs: number,
): StatusResponse['northCalibration'] {
  if (!state.controls.northCalibrated) {
    return 'notStarted';
  }
  const isRunning = state.controls.failingCheck === 'trueNorth' || nowMs < state.calibrationEndsAt;
  return isRunning ? 'running' : 'complete';
}

function getInterference(state: StandInState, nowMs: number): boolean | null {
  const { interference } = state.controls;
  const hasVerdict = interference !== 'notMeasured' && nowMs >= state.interferenceTestEndsAt;
  return hasVerdict ? interference === 'detected' : null;
}

function buildAntennas(
  controls: TerminalControls,
  satelliteId: number | null,
): StatusResponse['antennas'] {
  const serials = getAntennaSerials(controls);
  return serials.map((serial, index) => {
    // The antennas of a pair take turns as satellites follow each other.
    const carriesLink = satelliteId !== null && index === satelliteId % serials.length;
    const idleState = satelliteId === null ? 'searching' : 'standby';
    const healthyState = carriesLink ? 'tracking' : idleState;
    return {
      serial,
      state: controls.failingCheck === 'antenna' ? 'fault' : healthyState,
      carriesLink,
      pitchDeg: controls.failingCheck === 'level' ? controls.pitchDeg + 6 : controls.pitchDeg,
      rollDeg: controls.rollDeg,
      yawDeg: controls.yawDeg,
      temperatureC: controls.temperatureC - index,
      targetSatId: carriesLink ? String(satelliteId) : null,
      cl: (-controls.rollDeg).toFixed(1),
    };
  });
}

/** Each stage depends on the one before: antenna, position, ephemeris, satellite, service. */
export function buildStatus(state: StandInState, nowMs: number): StatusResponse {
  const { controls } = state;
  const { failingCheck, serviceFault, ephemerisLoaded } = controls;
  const antennaHealthy = failingCheck !== 'antenna';
  const hasFix = failingCheck !== 'position' && serviceFault !== 'noFix';
  const isTracking = antennaHealthy && hasFix && ephemerisLoaded && serviceFault !== 'noSatellite';
  const isActivated = failingCheck !== 'service' && serviceFault !== 'notActivated';
  const blockageDetected = serviceFault === 'blocked';
  const link = isTracking ? getSatelliteLink(controls, nowMs) : null;
  const northCalibration = getNorthCalibration(state, nowMs);
  const northOffsetDeg = round(getSignedAngleDifference(0, controls.yawDeg), 2);
  return {
    serial: getSerial(controls),
    bootId: state.bootId,
    serviceRegistered:
      isTracking && isActivated && !blockageDetected && nowMs >= state.registrationEndsAt,
    antennaHealthy,
    sinrDb: link && applySignalFaults(controls, link.sinrDb),
    azimuthDeg: link && round(link.azimuthDeg, 2),
    elevationDeg: link && round(link.elevationDeg, 2),
    lteInterference: getInterference(state, nowMs),
    blockageDetected,
    ephemerisLoaded,
    positionFix: hasFix ? '3d' : 'none',
    position: hasFix ? controls.position : null,
    northCalibration,
    northOffsetDeg: northCalibration === 'complete' ? northOffsetDeg : null,
    antennas: buildAntennas(controls, link?.satelliteId ?? null),
  };
}
