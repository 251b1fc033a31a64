import type { TimeChartSpec } from '../../types/chart.types';
import { MIN_FLAT_PANEL_SINR_DB } from './onlineRule';
import { WARNING_TEMPERATURE_RANGE_C } from './temperatureBands';

export const SINR_THRESHOLDS: TimeChartSpec['thresholds'] = [
  { value: MIN_FLAT_PANEL_SINR_DB, color: 'fault' },
];

export const TEMPERATURE_THRESHOLDS: TimeChartSpec['thresholds'] = [
  { value: WARNING_TEMPERATURE_RANGE_C.min, color: 'caution' },
  { value: WARNING_TEMPERATURE_RANGE_C.max, color: 'fault' },
];
