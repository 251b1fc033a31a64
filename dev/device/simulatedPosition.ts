import { useDeviceStore } from './deviceStore';
import { requestPermission } from './simulatedPermissions';

const ACCURACY_M = 5;

function reportPosition(onSuccess: PositionCallback, onError?: PositionErrorCallback | null): void {
  const { PERMISSION_DENIED, POSITION_UNAVAILABLE } = GeolocationPositionError;
  const isGranted = requestPermission('locationPermission');
  const { position } = useDeviceStore.getState();
  if (isGranted && position) {
    const coords = { ...position, accuracy: ACCURACY_M, altitude: null };
    onSuccess({ coords, timestamp: Date.now() } as GeolocationPosition);
  } else {
    const code = isGranted ? POSITION_UNAVAILABLE : PERMISSION_DENIED;
    onError?.({ code, PERMISSION_DENIED, POSITION_UNAVAILABLE } as GeolocationPositionError);
  }
}

/** A desktop browser would ask an online service for its position. */
export function simulatePosition(): void {
  navigator.geolocation.getCurrentPosition = reportPosition;
  navigator.geolocation.watchPosition = (onSuccess, onError) =>
    window.setInterval(() => reportPosition(onSuccess, onError), 1000);
  navigator.geolocation.clearWatch = (watchId) => window.clearInterval(watchId);
}
