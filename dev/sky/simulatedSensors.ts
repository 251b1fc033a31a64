import { RADIANS_PER_DEGREE } from '@boresight/mobile/src/domain/angles';
import type {
  OrientationSensors,
  RotationSample,
  Unsubscribe,
} from '@boresight/mobile/src/types/ports.types';
import { randomLcg, randomNormal } from 'd3-random';
import { mapValues } from 'es-toolkit';
import { useDeviceStore } from '../device/deviceStore';
import { useAimStore } from './aimStore';
import { createRotationSample } from './rotationSamples';

const ROTATION_INTERVAL_MS = 33;
const COMPASS_INTERVAL_MS = 200;
const NOISE_SEED = 1;

function startSampling(emitSample: () => void, intervalMs: number): Unsubscribe | null {
  if (!useDeviceStore.getState().hasSensors) {
    return null;
  }
  const timer = setInterval(emitSample, intervalMs);
  return () => clearInterval(timer);
}

function readRotation(getStandardNormal: () => number): RotationSample {
  const { rotationConvention, sensorNoiseDeg, isHeldSideways } = useDeviceStore.getState();
  const aim = useAimStore.getState();
  const raisedPosture = isHeldSideways ? 'sideways' : 'upright';
  const sample = createRotationSample(
    aim,
    aim.isRaised ? raisedPosture : 'flat',
    rotationConvention,
  );
  return mapValues(
    sample,
    (angle) => angle + getStandardNormal() * sensorNoiseDeg * RADIANS_PER_DEGREE,
  );
}

export const simulatedSensors: OrientationSensors = {
  get rotationConvention() {
    return useDeviceStore.getState().rotationConvention;
  },

  async watchRotation(listener) {
    const getStandardNormal = randomNormal.source(randomLcg(NOISE_SEED))();
    return startSampling(() => listener(readRotation(getStandardNormal)), ROTATION_INTERVAL_MS);
  },

  async watchCompass(listener) {
    if (useDeviceStore.getState().locationPermission !== 'granted') {
      return null;
    }
    return startSampling(() => {
      const accuracyLevel = useDeviceStore.getState().compassAccuracyLevel;
      listener({ magneticHeadingDeg: useAimStore.getState().azimuthDeg, accuracyLevel });
    }, COMPASS_INTERVAL_MS);
  },
};
