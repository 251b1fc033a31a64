import type { OfflineReason, Reading } from '../../types/reading.types';
import type { StateAppearance } from '../../types/theme.types';
import { LTE_APPEARANCES } from './lteVerdict';
import { getServiceAppearance, OFFLINE_REASON_TEXTS } from './offlineReasons';
import { getTemperatureBand, isOverTemperature, TEMPERATURE_APPEARANCES } from './temperatureBands';

/** What the status card points out, so that a hidden widget cannot hide a problem. */
export function listReadingAlerts(
  reading: Reading,
  offlineReason: OfflineReason | null,
): StateAppearance[] {
  const alerts: StateAppearance[] = [];
  if (offlineReason) {
    const label = OFFLINE_REASON_TEXTS[offlineReason].title;
    alerts.push({ ...getServiceAppearance(offlineReason), label });
  }
  if (offlineReason === 'readingStale') {
    return alerts;
  }
  const band = getTemperatureBand(reading.temperatureC);
  if (isOverTemperature(band)) {
    const label = band === 'warning' ? 'The antenna is hot' : 'The antenna is overheating';
    alerts.push({ ...TEMPERATURE_APPEARANCES[band], label });
  }
  if (reading.lteInterference) {
    alerts.push({ ...LTE_APPEARANCES.detected, label: 'LTE interference detected' });
  }
  return alerts;
}
