import {
  getDeviceAxes,
  smoothDeviceAxes,
  type DeviceAxes,
} from '../../domain/orientation/deviceOrientation';
import type { CompassSample, Unsubscribe } from '../../types/ports.types';
import { getPorts } from '../ports.service';

/** Resolves to null when the sensor is unavailable. */
export type WatchSensor<Sample> = (
  listener: (sample: Sample) => void,
) => Promise<Unsubscribe | null>;

export const watchDeviceAxes: WatchSensor<DeviceAxes> = (listener) => {
  const { sensors } = getPorts();
  let smoothedAxes: DeviceAxes | null = null;
  let previousTimeMs = 0;
  return sensors.watchRotation((sample) => {
    const axes = getDeviceAxes(sample, sensors.rotationConvention);
    if (axes) {
      const timeMs = performance.now();
      smoothedAxes = smoothDeviceAxes(smoothedAxes ?? axes, axes, timeMs - previousTimeMs);
      previousTimeMs = timeMs;
      listener(smoothedAxes);
    }
  });
};

export const watchCompass: WatchSensor<CompassSample> = (listener) =>
  getPorts().sensors.watchCompass(listener);
