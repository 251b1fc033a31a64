import type { ButtonProps } from '../components/base/Button';
import type { SkyTarget } from '../types/routes/sky.types';
import { useAppNavigation } from './useAppNavigation';
import { useIsPermissionDenied } from './useIsPermissionDenied';

/** The main action on an unsurveyed sky: the sweep, or typing when the camera is denied. */
export function useSurveyStartAction(target: SkyTarget, onTypeSector: () => void): ButtonProps {
  const navigation = useAppNavigation();
  return useIsPermissionDenied('camera')
    ? { label: 'Type a sector', icon: 'plus', onPress: onTypeSector }
    : {
        label: 'Sweep the sky',
        icon: 'camera',
        onPress: () => navigation.navigate('Sweep', target),
      };
}
