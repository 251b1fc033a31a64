import type { Extent } from '../../../types/chart.types';
import type { LogField } from '../../../types/log.types';
import { normalizeNumberText } from '../../format/numberText';
import { NO_SIGNAL_SINR_DB } from '../../readings/valueLimits';
import type { ValueColumn } from './logHeader';

const MAX_VALUE_LENGTH = 40;

/** Anything outside is a sentinel such as -999, or a value from another column. */
const VALID_EXTENTS: Record<LogField, Extent> = {
  sinrDb: { min: -99.999, max: 100 },
  yawDeg: { min: -360, max: 720 },
  tiltDeg: { min: -180, max: 180 },
  pitchDeg: { min: -360, max: 360 },
  rollDeg: { min: -360, max: 360 },
  temperatureC: { min: -100, max: 200 },
  azimuthDeg: { min: -360, max: 720 },
  elevationDeg: { min: -90, max: 90 },
  satelliteId: { min: 0, max: 2 ** 24 },
};

const GAP_PATTERN = /^(|-+|–|—|nan|#?n\/?a|null|none|nil|undefined|unknown)$/i;
const UNIT_PATTERN = /\s*(db|deg|[°º℃]|[°º]?\s?c)$/i;

/** The number in an identifier such as `406`, `406.0` or `ONEWEB-0406`, or NaN. */
export function parseSatelliteId(text: string): number {
  return parseInt(text.replace(/[.,]00?$/, '').replace(/\D/g, ''), 10);
}

/** Reads a number with a unit or with another minus sign. */
function parseFormattedNumber(text: string): number {
  const digits = normalizeNumberText(text.replace(UNIT_PATTERN, '')).replace(',', '.');
  return digits === '' ? NaN : Number(digits);
}

/** Returns a parser for the cells of a column, which gives NaN for a gap and null for bad text. */
export function createValueParser({
  field,
  convertUnit,
}: ValueColumn): (cell: string) => number | null {
  const { min, max } = VALID_EXTENTS[field];
  const parseText = field === 'satelliteId' ? parseSatelliteId : parseFormattedNumber;
  return (cell) => {
    // No measurement reaches 1,000, so a comma is always a decimal comma.
    let value = Number(cell) || Number(cell.replace(',', '.'));
    // Number() gives 0 for an empty cell, so a zero needs the full check too.
    if (!value) {
      const text = cell.trim();
      if (GAP_PATTERN.test(text)) {
        return NaN;
      }
      value = text.length > MAX_VALUE_LENGTH ? NaN : parseText(text);
    }
    value = convertUnit ? convertUnit(value) : value;
    if (value >= min && value <= max) {
      return value;
    }
    return field === 'sinrDb' && value === NO_SIGNAL_SINR_DB ? NaN : null;
  };
}
