import { getPhoneLevel, type PhoneLevel } from '../domain/orientation/deviceOrientation';
import { watchDeviceAxes } from '../services/system/orientation.service';
import { useSensor, type SensorState } from './useSensor';

export function usePhoneLevel(isEnabled = true): SensorState<PhoneLevel> {
  const { isUnavailable, sample } = useSensor(watchDeviceAxes, { isEnabled });
  return { isUnavailable, sample: sample && getPhoneLevel(sample) };
}
