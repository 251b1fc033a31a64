import type { Reading } from '../../types/reading.types';
import type { StateAppearance } from '../../types/theme.types';
import { formatDecibels } from '../format/units';
import { MIN_FLAT_PANEL_SINR_DB } from './onlineRule';
import { NOT_REPORTED_APPEARANCE } from './terminalLabels';

interface ServiceStage extends StateAppearance {
  name: string;
}

function createStage(
  name: string,
  isPassed: boolean | null,
  passedLabel: string,
  failedLabel = passedLabel,
): ServiceStage {
  if (isPassed === null) {
    return { name, ...NOT_REPORTED_APPEARANCE };
  }
  return isPassed
    ? { name, label: passedLabel, tone: 'good', icon: 'check-circle' }
    : { name, label: failedLabel, tone: 'fault', icon: 'x-circle' };
}

/** Some terminals report a position but not the kind of fix. */
function hasPositionFix({ positionFix, position }: Reading): boolean | null {
  return positionFix === null ? position && true : positionFix === '3d';
}

/** What service depends on, in the order in which a terminal starts. */
export function listServiceStages(reading: Reading): ServiceStage[] {
  const { sinrDb } = reading;
  const hasSignal = sinrDb === null ? null : sinrDb >= MIN_FLAT_PANEL_SINR_DB;
  return [
    createStage('Antenna', reading.antennaHealthy, 'Healthy', 'Fault'),
    createStage('Position', hasPositionFix(reading), 'Found', 'No fix'),
    createStage('Ephemeris', reading.ephemerisLoaded, 'Loaded', 'Missing'),
    createStage('Signal', hasSignal, formatDecibels(sinrDb)),
    createStage('Service', reading.serviceRegistered, 'Registered', 'Not registered'),
  ];
}
