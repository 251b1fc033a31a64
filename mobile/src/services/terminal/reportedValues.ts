import { max } from 'd3-array';
import { isNotNil } from 'es-toolkit';
import { normalizeDegrees } from '../../domain/angles';

type ReportedNumber = number | null | undefined;

export function normalizeReportedAngle(angleDeg: ReportedNumber): number | null {
  return isNotNil(angleDeg) ? normalizeDegrees(angleDeg) : null;
}

export function getReportedMaximum(values: ReportedNumber[]): number | null {
  return max(values.filter(isNotNil)) ?? null;
}
