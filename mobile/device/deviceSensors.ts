import { getForegroundPermissionsAsync, watchHeadingAsync } from 'expo-location';
import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';
import type { OrientationSensors } from '../src/types/ports.types';

const ROTATION_INTERVAL_MS = 50;

export const deviceSensors: OrientationSensors = {
  rotationConvention: Platform.OS === 'ios' ? 'ios' : 'android',

  // Attitude needs no permission. DeviceMotion's own request is for step counting, so it is not made.
  async watchRotation(listener) {
    if (!(await DeviceMotion.isAvailableAsync())) {
      return null;
    }
    DeviceMotion.setUpdateInterval(ROTATION_INTERVAL_MS);
    const subscription = DeviceMotion.addListener(({ rotation }) => {
      // Android omits `rotation` until its rotation vector sensor has reported once.
      if (rotation) {
        listener({ alpha: rotation.alpha, beta: rotation.beta, gamma: rotation.gamma });
      }
    });
    return () => subscription.remove();
  },

  async watchCompass(listener) {
    // Without the permission, iOS rejects and Android stays silent.
    if (!(await getForegroundPermissionsAsync()).granted) {
      return null;
    }
    const subscription = await watchHeadingAsync(({ magHeading, accuracy }) => {
      // iOS reports an invalid heading as a negative one.
      if (magHeading >= 0) {
        listener({ magneticHeadingDeg: magHeading, accuracyLevel: accuracy });
      }
    });
    return () => subscription.remove();
  },
};
