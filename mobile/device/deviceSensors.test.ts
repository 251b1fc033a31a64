import { getForegroundPermissionsAsync, watchHeadingAsync } from 'expo-location';
import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';
import { deviceSensors } from './deviceSensors';

// Neither fake can request a permission, so a prompt would fail the test.
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => ({
  DeviceMotion: {
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
  },
}));

const listener = jest.fn();
const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  DeviceMotion.isAvailableAsync.mockResolvedValue(true);
  DeviceMotion.addListener.mockReturnValue(subscription);
  getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  watchHeadingAsync.mockResolvedValue(subscription);
});

test('names the rotation convention of the platform', () => {
  expect(deviceSensors.rotationConvention).toBe(Platform.OS);
});

test('watchRotation skips early events that have no rotation', async () => {
  await deviceSensors.watchRotation(listener);
  const [emitEvent] = DeviceMotion.addListener.mock.lastCall;
  emitEvent({ interval: 50 });
  emitEvent({ rotation: { alpha: 1, beta: 2, gamma: 3, timestamp: 4 } });
  expect(listener.mock.calls).toEqual([[{ alpha: 1, beta: 2, gamma: 3 }]]);
});

test('watchRotation resolves to null without the sensor', async () => {
  DeviceMotion.isAvailableAsync.mockResolvedValue(false);
  expect(await deviceSensors.watchRotation(listener)).toBeNull();
});

test('watchCompass reports valid magnetic headings only', async () => {
  await deviceSensors.watchCompass(listener);
  const [emitHeading] = watchHeadingAsync.mock.lastCall;
  emitHeading({ magHeading: -1, trueHeading: -1, accuracy: 0 });
  emitHeading({ magHeading: 5, trueHeading: -9, accuracy: 2 });
  expect(listener.mock.calls).toEqual([[{ magneticHeadingDeg: 5, accuracyLevel: 2 }]]);
});

test('watchCompass resolves to null without the location permission', async () => {
  getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await deviceSensors.watchCompass(listener)).toBeNull();
});

test.each(['watchRotation', 'watchCompass'])(
  'unsubscribing from %s stops the sensor',
  async (name) => {
    const unsubscribe = await deviceSensors[name](listener);
    unsubscribe();
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  },
);
