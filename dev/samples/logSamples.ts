import { calculateTiltDeg, normalizeDegrees } from '@boresight/mobile/src/domain/angles';
import { simulateLogRows, type LogScenario, type SimulatedRow } from './logSimulation';

const HOUR_S = 3600;
const TRACKING_FILE_DURATION_S = 76 * 60;

const TRACKING_HEADER =
  'TIMESTAMP,AVERAGE_SINR,TRACK_ID,SATELLITE_ID,UT_MODEL,PROCESS_RESET_COUNT,IF_PATH,' +
  'TARGET_COORD_SYS,ACTUAL_COORD_SYS,A0_TARGET_COORD0,A0_TARGET_COORD1,A0_ACTUAL_COORD0,' +
  'A0_ACTUAL_COORD1,RCM_TX_ACTUAL,RCM_RX_ACTUAL,A0_TRUE_NORTH,A0_ROLL,A0_PITCH,INTEGRATOR_PARAMS';

const STATUS_HEADER = 'Time,SINR (dB),Heading,Tilt,Temperature (°C)';

function formatAngles(...anglesDeg: number[]): string {
  return anglesDeg.map((angleDeg) => angleDeg.toFixed(3)).join();
}

function formatTrackingRow(row: SimulatedRow): string {
  const { timeMs, sinrDb, satelliteId, azimuthDeg, elevationDeg, yawDeg } = row;
  const parameters = {
    CALIBRATION_STATUS: 'Fine',
    MAX_SINR: Number(((sinrDb ?? 0) + 0.3).toFixed(2)),
    POINTING_SCORE: 97.5,
    POINTING_STATE: sinrDb === null ? 'Searching' : 'Tracking',
  };
  return [
    new Date(timeMs).toISOString(),
    sinrDb?.toFixed(2),
    410_000_000 + satelliteId,
    satelliteId,
    'SAMPLE1,1,0,HCS,APT',
    formatAngles(
      azimuthDeg,
      elevationDeg,
      normalizeDegrees(yawDeg - azimuthDeg),
      90 - elevationDeg,
    ),
    '14100000000,11200000000',
    formatAngles(yawDeg, row.rollDeg, row.pitchDeg),
    JSON.stringify({ INTEGRATOR_PARAMS: parameters }),
  ].join();
}

function formatStatusRow(row: SimulatedRow): string {
  const tiltDeg = calculateTiltDeg(row.pitchDeg, row.rollDeg);
  const values = [row.sinrDb, normalizeDegrees(row.yawDeg), tiltDeg, row.temperatureC];
  return [new Date(row.timeMs).toISOString(), ...values.map((value) => value?.toFixed(1))].join();
}

/** A log in the layout of a Hughes terminal, with its unquoted JSON cell. */
export function createTrackingLogText(scenario: LogScenario): string {
  const rows = Array.from(simulateLogRows(scenario), formatTrackingRow);
  return `${TRACKING_HEADER}\n${rows.join('\n')}\n`;
}

function createStatusLogText(scenario: LogScenario): string {
  const rows = Array.from(simulateLogRows(scenario), formatStatusRow);
  return `${STATUS_HEADER}\n${rows.join('\n')}\n`;
}

interface LogSample {
  name: string;
  description: string;
  /** The text of a log that ends at `endMs`. */
  createText(endMs: number): string;
}

function getPeriod(endMs: number, durationS: number): LogScenario {
  return { startMs: endMs - durationS * 1000, durationS };
}

export const LOG_SAMPLES: readonly LogSample[] = [
  {
    name: 'tracking-clear-sky.csv',
    description: 'Log: a healthy link, 76 minutes',
    createText: (endMs) => createTrackingLogText(getPeriod(endMs, TRACKING_FILE_DURATION_S)),
  },
  {
    name: 'tracking-dropouts.csv',
    description: 'Log: a hidden obstruction and rain, 8 hours',
    createText: (endMs) =>
      createTrackingLogText({
        ...getPeriod(endMs, 8 * HOUR_S),
        rowsPerSecond: 0.5,
        obstructions: [{ azStartDeg: 70, azEndDeg: 130, elMaxDeg: 66, lossDb: 14 }],
        rainLossesDb: [{ startS: 5 * HOUR_S, durationS: HOUR_S, peak: 5.5 }],
      }),
  },
  {
    name: 'status-hot-day.csv',
    description: 'Log: overheating and a mount that moved, 24 hours',
    createText: (endMs) =>
      createStatusLogText({
        ...getPeriod(endMs, 24 * HOUR_S),
        rowsPerSecond: 0.1,
        temperatureRisesC: [{ startS: 6 * HOUR_S, durationS: 7 * HOUR_S, peak: 35 }],
        mountShift: { atS: 17 * HOUR_S, pitchDeg: 3.2, yawDeg: 6 },
      }),
  },
];
