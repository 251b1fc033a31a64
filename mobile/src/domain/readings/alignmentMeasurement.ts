import type { AlignmentMeasurement } from '../../types/alignment.types';
import type { Reading } from '../../types/reading.types';
import { normalizeDegrees } from '../angles';
import type { PhoneLevel } from '../orientation/deviceOrientation';
import { listAttitudes } from './levelRule';

export function getTerminalMeasurement(reading: Reading | null): AlignmentMeasurement {
  const antennas = reading && listAttitudes(reading.antennas);
  const headingDeg = reading?.yawDeg ?? null;
  return {
    level: antennas && { source: 'terminal', antennas },
    heading:
      headingDeg === null ? null : { source: 'terminal', headingDeg, northReference: 'true' },
  };
}

/** The heading stays magnetic while `declinationDeg` is unknown. */
export function getPhoneMeasurement(
  phoneLevel: PhoneLevel | null,
  declinationDeg: number | null,
): AlignmentMeasurement {
  const antennas = phoneLevel && listAttitudes([phoneLevel]);
  return {
    level: antennas && { source: 'phone', antennas },
    heading: phoneLevel && {
      source: 'phone',
      headingDeg: normalizeDegrees(phoneLevel.magneticHeadingDeg + (declinationDeg ?? 0)),
      northReference: declinationDeg === null ? 'magnetic' : 'true',
    },
  };
}

export function mergeMeasurements(
  preferred: AlignmentMeasurement,
  fallback: AlignmentMeasurement,
): AlignmentMeasurement {
  return {
    level: preferred.level ?? fallback.level,
    heading: preferred.heading ?? fallback.heading,
  };
}
