// Import this first: it fakes every native module that the shipped entry loads.
import { AbortController as PhoneAbortController } from 'abort-controller';
import './fakeBlobUtilModule';
import '../support/mockListLayout';
import { fakeFetch } from './fakeFetch';

// Node has these, and a phone does not.
delete globalThis.crypto;
delete Array.prototype.toSorted;
Object.assign(globalThis, { AbortController: PhoneAbortController, fetch: fakeFetch });

const mockGrantPermission = async () => ({ granted: true, status: 'granted', canAskAgain: true });

function mockCacheFile(name, text) {
  const { File, Paths } = jest.requireMock('expo-file-system');
  const file = new File(Paths.cache, name);
  file.write(new TextEncoder().encode(text));
  return { name, uri: file.uri, size: file.size };
}

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-secure-store', () => jest.requireActual('./fakeSecureStore'));
jest.mock('react-native-pdf', () => 'Pdf');

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { version: '1.0.0' } },
}));

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: {
    getCameraPermissionsAsync: mockGrantPermission,
    requestCameraPermissionsAsync: mockGrantPermission,
  },
}));

jest.mock('expo-sensors', () => ({
  DeviceMotion: {
    isAvailableAsync: async () => true,
    setUpdateInterval() {},
    addListener(listener) {
      const timer = setTimeout(listener, 0, { rotation: { alpha: 1, beta: 1, gamma: -3 } });
      return { remove: () => clearTimeout(timer) };
    },
  },
}));

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: mockGrantPermission,
  requestForegroundPermissionsAsync: mockGrantPermission,
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: async () => ({ coords: { latitude: 42, longitude: -71, accuracy: 5 } }),
}));

jest.mock('expo-document-picker', () => ({
  async getDocumentAsync() {
    const { createEphemerisSample } = jest.requireActual('../../dev/samples/ephemerisSample');
    return { assets: [mockCacheFile('ltef.csv', createEphemerisSample(Date.now()))] };
  },
}));

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: async () => null,
  launchImageLibraryAsync: async () => ({ assets: [mockCacheFile('picked.jpg', 'JPEG')] }),
}));

jest.mock('expo-image-manipulator', () => {
  const size = { width: 1200, height: 900 };
  const saveAsync = async () => ({ ...size, ...mockCacheFile('compressed.jpg', 'JPEG') });
  const renderAsync = async () => ({ ...size, saveAsync, release() {} });
  return {
    SaveFormat: {},
    ImageManipulator: { manipulate: () => ({ renderAsync, release() {} }) },
  };
});

jest.mock('expo-video', () => {
  const player = {
    status: 'readyToPlay',
    addListener: () => ({ remove() {} }),
    play() {},
    pause() {},
  };
  return { VideoView: 'VideoView', useVideoPlayer: () => player };
});

jest.mock('expo-print', () => ({
  printToFileAsync: async ({ html }) => mockCacheFile('printed.pdf', `%PDF-1.4\n${html}\n%%EOF`),
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.requireActual('react-native-gesture-handler/jestSetup');
