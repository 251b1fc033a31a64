import { compact } from 'es-toolkit';
import { OFFLINE_REASON_SYMPTOMS } from '../../constants/troubleshooting/symptoms';
import type { Reading } from '../../types/reading.types';
import type { SymptomId } from '../../types/troubleshooting.types';
import { getTemperatureBand, isOverTemperature } from '../readings/temperatureBands';

/** `reading` is null while no terminal responds. */
export function detectSymptoms(reading: Reading | null, isOffWifi: boolean): SymptomId[] {
  if (!reading) {
    return [isOffWifi ? 'noWifi' : 'noTerminal'];
  }
  const temperatureBand = getTemperatureBand(reading.temperatureC);
  return compact<SymptomId | false | null>([
    reading.offlineReason && OFFLINE_REASON_SYMPTOMS[reading.offlineReason],
    isOverTemperature(temperatureBand) && 'heat',
    reading.lteInterference && 'interference',
    reading.northCalibration === 'notStarted' && 'trueNorth',
  ]);
}
