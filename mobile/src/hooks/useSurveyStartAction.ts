import type { ButtonProps } from '../components/base/Button';
import type { SkyTarget } from '../types/routes/sky.types';
import { useIsPermissionDenied } from './useIsPermissionDenied';
import { useSweepAction } from './useSweep';

/** The main action on an unsurveyed sky: the sweep, or typing when the camera is denied. */
export function useSurveyStartAction(target: SkyTarget, onTypeSector: () => void): ButtonProps {
  const sweepAction = useSweepAction(target);
  return useIsPermissionDenied('camera')
    ? { label: 'Type a sector', icon: 'plus', onPress: onTypeSector }
    : sweepAction;
}
