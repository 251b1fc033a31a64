import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { AppState } from 'react-native';
import { usePermissionStore } from '../store/system/permissionStore';
import { usePermission } from './usePermission';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

function setCameraStatus(status) {
  const response = { status, granted: status === 'granted', canAskAgain: true };
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);
}

function renderCameraRequest() {
  return renderHook(() => usePermission('camera', { shouldRequestOnMount: true })).result;
}

async function emitAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  await act(async () => listener(appState));
}

beforeEach(() => {
  usePermissionStore.setState(usePermissionStore.getInitialState());
  Camera.requestCameraPermissionsAsync.mockReset().mockReturnValue(new Promise(() => {}));
});

test('a granted permission is not requested again', async () => {
  setCameraStatus('granted');

  const result = renderCameraRequest();

  await waitFor(() => expect(result.current.state).toBe('granted'));
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('an unanswered Android prompt is not reported as a denial', async () => {
  setCameraStatus('undetermined');
  const result = renderCameraRequest();

  setCameraStatus('denied');
  await emitAppState('background');

  expect(result.current.state).toBe('checking');
});

test('a permission granted in Settings is read on return to the foreground', async () => {
  setCameraStatus('denied');
  const result = renderCameraRequest();
  await emitAppState('background');

  setCameraStatus('granted');
  await emitAppState('active');

  expect(result.current.state).toBe('granted');
});
