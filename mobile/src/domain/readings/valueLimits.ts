import type { TerminalStatus } from '../../types/reading.types';

/** Some terminals write this SINR when they have no signal. */
export const NO_SIGNAL_SINR_DB = -100;

/** Beyond these magnitudes a number is a sensor's error code, such as -9999, not a measurement. */
const MAX_MAGNITUDES: Partial<Record<keyof TerminalStatus, number>> = {
  sinrDb: 99,
  tiltDeg: 180,
  pitchDeg: 180,
  rollDeg: 180,
  yawDeg: 360,
  azimuthDeg: 360,
  elevationDeg: 90,
  northOffsetDeg: 360,
  temperatureC: 200,
};

function clearFields<Values extends object>(values: Values): Values {
  const clearedValues: Record<string, unknown> = {};
  for (const [field, maxMagnitude] of Object.entries(MAX_MAGNITUDES)) {
    const value = values[field as keyof Values];
    if (typeof value === 'number' && Math.abs(value) > maxMagnitude) {
      clearedValues[field] = null;
    }
  }
  return { ...values, ...clearedValues };
}

/** An impossible value becomes "not reported". */
export function clearImpossibleValues(status: TerminalStatus): TerminalStatus {
  return { ...clearFields(status), antennas: status.antennas.map(clearFields) };
}
