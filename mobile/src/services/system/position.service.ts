import type { GeoPosition } from '@boresight/shared/equipment';
import { millisecondsInMinute } from 'date-fns/constants';
import { withTimeout } from 'es-toolkit';
import { Accuracy, getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';
import { UserFacingError } from '../../domain/errors';

const MAX_FIX_AGE_MS = 2 * millisecondsInMinute;
const MAX_FIX_ERROR_M = 100;
const FIX_TIMEOUT_MS = 30_000;

const FIX_OPTIONS = {
  // Lower accuracies rely on network positioning, which a site with no internet lacks.
  accuracy: Accuracy.High,
  // Android would ask for network positioning at each lookup, and reject a GPS fix if declined.
  mayShowUserSettingsDialog: false,
};

/** The caller has obtained the location permission. */
export async function readPhonePosition(): Promise<GeoPosition> {
  try {
    const { coords } =
      (await getLastKnownPositionAsync({
        maxAge: MAX_FIX_AGE_MS,
        requiredAccuracy: MAX_FIX_ERROR_M,
      })) ?? (await withTimeout(() => getCurrentPositionAsync(FIX_OPTIONS), FIX_TIMEOUT_MS));
    return { latitudeDeg: coords.latitude, longitudeDeg: coords.longitude };
  } catch (cause) {
    throw new UserFacingError(
      'The phone has no position fix. Switch location on and step into the open, or type the position.',
      { cause },
    );
  }
}
