import type { StateAppearance } from '../../types/theme.types';
import { NOT_REPORTED_APPEARANCE } from './terminalLabels';

export const WARNING_TEMPERATURE_RANGE_C = { min: 50, max: 70 } as const;

type TemperatureBand = 'unknown' | 'normal' | 'warning' | 'critical';

export const TEMPERATURE_APPEARANCES: Record<TemperatureBand, StateAppearance> = {
  unknown: NOT_REPORTED_APPEARANCE,
  normal: { label: 'Normal', tone: 'good', icon: 'check-circle' },
  warning: { label: 'Warning', tone: 'caution', icon: 'alert-triangle' },
  critical: { label: 'Critical', tone: 'fault', icon: 'alert-octagon' },
};

/** Both ends of the warning range are warnings. */
export function getTemperatureBand(temperatureC: number | null): TemperatureBand {
  if (temperatureC === null) {
    return 'unknown';
  }
  if (temperatureC > WARNING_TEMPERATURE_RANGE_C.max) {
    return 'critical';
  }
  return temperatureC >= WARNING_TEMPERATURE_RANGE_C.min ? 'warning' : 'normal';
}

export function isOverTemperature(band: TemperatureBand): boolean {
  return band === 'warning' || band === 'critical';
}
