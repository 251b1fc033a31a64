import type { CompassSample } from '../../types/ports.types';
import type { StateAppearance } from '../../types/theme.types';

export function getCompassAppearance(compass: CompassSample | null): StateAppearance {
  if (compass === null) {
    return { label: 'Compass unknown', tone: 'neutral', icon: 'help-circle' };
  }
  if (compass.accuracyLevel >= 3) {
    return { label: 'Compass good', tone: 'good', icon: 'compass' };
  }
  return compass.accuracyLevel === 2
    ? { label: 'Compass fair', tone: 'caution', icon: 'alert-triangle' }
    : { label: 'Compass poor', tone: 'fault', icon: 'alert-octagon' };
}
