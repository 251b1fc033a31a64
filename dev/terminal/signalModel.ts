import { clamp } from 'es-toolkit';

// Shaped after figure 3 of "Measuring the OneWeb Satellite Network" (TMA 2025).
const BEAM_PERIOD_S = 10;
const SCALLOP_DEPTH_DB = 3;
const HANDOVER_DIP_DB = -5;
const HANDOVER_DURATION_S = 1;
const MIN_SINR_DB = 2;
const MAX_SINR_DB = 9;
const LOSS_DB_PER_DEGREE = 0.08;

interface SignalConditions {
  timeS: number;
  elevationDeg: number;
  secondsSinceHandover: number;
}

/** A healthy link: stronger overhead, a scallop for each beam, and a dip at each handover. */
export function calculateSinrDb({
  timeS,
  elevationDeg,
  secondsSinceHandover,
}: SignalConditions): number {
  if (secondsSinceHandover < HANDOVER_DURATION_S) {
    return HANDOVER_DIP_DB;
  }
  const beamGain = Math.abs(Math.sin((Math.PI * timeS) / BEAM_PERIOD_S));
  const lossDb = LOSS_DB_PER_DEGREE * (90 - elevationDeg) + SCALLOP_DEPTH_DB * (1 - beamGain);
  return clamp(MAX_SINR_DB - lossDb, MIN_SINR_DB, MAX_SINR_DB);
}
