import { createReading } from '../../mobile/src/domain/readings/onlineRule';
import type { AntennaStatus, Reading, TerminalStatus } from '../../mobile/src/types/reading.types';
import type { TerminalIdentity } from '../../mobile/src/types/terminal.types';

const SERIAL = 'UT12345678';
const READING_TIME_MS = Date.UTC(2026, 6, 13, 12);

const ANTENNA_VALUES = {
  pitchDeg: 0.4,
  rollDeg: -0.3,
  yawDeg: 181,
  temperatureC: 38,
  targetSatId: '412',
  cl: '0.3',
};

export function buildIdentity(overrides: Partial<TerminalIdentity> = {}): TerminalIdentity {
  return {
    serial: SERIAL,
    vendor: 'Boresight',
    model: 'Panel F10',
    antennaType: 'flatSingle',
    ppType: false,
    swVersion: '4.2.1',
    antennas: [{ serial: SERIAL, swVersion: '4.2.1' }],
    ...overrides,
  };
}

export function buildAntennaStatus(overrides: Partial<AntennaStatus> = {}): AntennaStatus {
  return { ...ANTENNA_VALUES, serial: SERIAL, state: 'tracking', carriesLink: true, ...overrides };
}

/** A healthy, level terminal in service. */
export function buildStatus(overrides: Partial<TerminalStatus> = {}): TerminalStatus {
  return {
    ...ANTENNA_VALUES,
    terminalSerial: SERIAL,
    bootId: 'boot-1',
    serviceRegistered: true,
    antennaHealthy: true,
    sinrDb: 7.5,
    tiltDeg: 0.5,
    azimuthDeg: 20,
    elevationDeg: 65,
    lteInterference: false,
    blockageDetected: false,
    ephemerisLoaded: true,
    positionFix: '3d',
    position: { latitudeDeg: 42.36, longitudeDeg: -71.06 },
    northCalibration: 'complete',
    northOffsetDeg: -179,
    antennas: [buildAntennaStatus()],
    ...overrides,
  };
}

/** A flat panel's reading. The online rule sets `online` and `offlineReason` unless overridden. */
export function buildReading(overrides: Partial<Reading> = {}): Reading {
  return { ...createReading(buildStatus(overrides), 'flatSingle', READING_TIME_MS), ...overrides };
}
