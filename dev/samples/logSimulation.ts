import { containsAzimuth } from '@boresight/mobile/src/domain/sky/azimuthRanges';
import {
  getServingSatellite,
  type ServingSatellite,
} from '@boresight/mobile/src/domain/sky/constellation';
import type { Sector } from '@boresight/shared/sector';
import { randomLcg, randomNormal } from 'd3-random';
import { sumBy } from 'es-toolkit';
import { calculateSinrDb } from '../terminal/signalModel';

/** Rises smoothly to `peak` and falls again. `startS` counts from the start of the log. */
interface Pulse {
  startS: number;
  durationS: number;
  peak: number;
}

export interface LogScenario {
  startMs: number;
  durationS: number;
  rowsPerSecond?: number;
  seed?: number;
  latitudeDeg?: number;
  noiseDb?: number;
  obstructions?: readonly (Sector & { lossDb: number })[];
  rainLossesDb?: readonly Pulse[];
  temperatureRisesC?: readonly Pulse[];
  mountShift?: { atS: number; pitchDeg: number; yawDeg: number };
}

export interface SimulatedRow extends ServingSatellite {
  timeMs: number;
  /** Null while the modem has no lock. */
  sinrDb: number | null;
  yawDeg: number;
  pitchDeg: number;
  rollDeg: number;
  temperatureC: number;
}

const MIN_LOCKED_SINR_DB = -10;
const MOUNT_ATTITUDE = { yawDeg: -0.4, pitchDeg: 0.6, rollDeg: -0.3 };
const ATTITUDE_NOISE_DEG = 0.03;
const BASE_TEMPERATURE_C = 38;

function sumPulses(pulses: readonly Pulse[], elapsedS: number): number {
  return sumBy(pulses, ({ startS, durationS, peak }) => {
    const phase = (elapsedS - startS) / durationS;
    return phase > 0 && phase < 1 ? peak * Math.sin(Math.PI * phase) : 0;
  });
}

/** The same `scenario` always gives the same rows. */
export function* simulateLogRows(scenario: LogScenario): Generator<SimulatedRow> {
  const { startMs, durationS, rowsPerSecond = 5, seed = 1, latitudeDeg = 42 } = scenario;
  const { noiseDb = 0.4, obstructions = [], rainLossesDb = [], mountShift } = scenario;
  const getStandardNormal = randomNormal.source(randomLcg(seed))();
  let pass = { satelliteId: NaN, startS: NaN };
  for (let rowIndex = 0; rowIndex < Math.round(durationS * rowsPerSecond); rowIndex++) {
    const elapsedS = rowIndex / rowsPerSecond;
    const timeS = startMs / 1000 + elapsedS;
    const { satelliteId, azimuthDeg, elevationDeg } = getServingSatellite(latitudeDeg, timeS);
    if (satelliteId !== pass.satelliteId) {
      // In a sparse log, most handovers and their dips fall between two rows.
      const isRecent = getServingSatellite(latitudeDeg, timeS - 1).satelliteId !== satelliteId;
      pass = { satelliteId, startS: isRecent ? timeS : -Infinity };
    }
    const obstruction = obstructions.find(
      (sector) => elevationDeg < sector.elMaxDeg && containsAzimuth(sector, azimuthDeg),
    );
    const lossDb = (obstruction?.lossDb ?? 0) + sumPulses(rainLossesDb, elapsedS);
    const secondsSinceHandover = timeS - pass.startS;
    const sinrDb =
      calculateSinrDb({ timeS, elevationDeg, secondsSinceHandover }) -
      lossDb +
      noiseDb * getStandardNormal();
    const shift =
      mountShift && elapsedS >= mountShift.atS ? mountShift : { pitchDeg: 0, yawDeg: 0 };
    yield {
      timeMs: Math.round(timeS * 1000),
      satelliteId,
      azimuthDeg,
      elevationDeg,
      sinrDb: sinrDb < MIN_LOCKED_SINR_DB ? null : sinrDb,
      yawDeg: MOUNT_ATTITUDE.yawDeg + shift.yawDeg + ATTITUDE_NOISE_DEG * getStandardNormal(),
      pitchDeg: MOUNT_ATTITUDE.pitchDeg + shift.pitchDeg + ATTITUDE_NOISE_DEG * getStandardNormal(),
      rollDeg: MOUNT_ATTITUDE.rollDeg,
      temperatureC: BASE_TEMPERATURE_C + sumPulses(scenario.temperatureRisesC ?? [], elapsedS),
    };
  }
}
