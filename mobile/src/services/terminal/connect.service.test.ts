import { AppState, Platform } from 'react-native';
import { connectToTerminal } from './connect.service';
import { detectTerminal } from './detect.service';
import { TerminalError } from './terminalError';

jest.mock('./detect.service', () => ({ detectTerminal: jest.fn() }));
jest.mock('react-native', () => ({ AppState: {}, Platform: {} }));

const CONNECTION = { driver: {}, identity: {} };

beforeEach(() => {
  jest.useFakeTimers();
  Platform.OS = 'ios';
  AppState.currentState = 'active';
  AppState.addEventListener = jest.fn(() => ({ remove: jest.fn() }));
  detectTerminal.mockReset().mockRejectedValue(new TerminalError('unreachable'));
});

test('on iOS, connects once the local-network alert has been answered', async () => {
  const result = connectToTerminal({});
  AppState.currentState = 'inactive';
  await jest.advanceTimersByTimeAsync(60_000);
  detectTerminal.mockResolvedValue(CONNECTION);
  const [, onAppStateChange] = AppState.addEventListener.mock.calls[0];
  onAppStateChange('active');
  expect(await result).toBe(CONNECTION);
});

test('on iOS, a second failure names the Local Network setting', async () => {
  const result = connectToTerminal({}).catch((error) => error.message);
  await jest.runAllTimersAsync();
  expect(await result).toContain('Local Network');
});

test('on Android, a failure is reported without a retry', async () => {
  Platform.OS = 'android';
  await expect(connectToTerminal({})).rejects.toMatchObject({ code: 'unreachable' });
  expect(detectTerminal).toHaveBeenCalledTimes(1);
});

test('a rejected password is not sent again', async () => {
  detectTerminal.mockRejectedValue(new TerminalError('passwordRejected'));
  await expect(connectToTerminal({})).rejects.toMatchObject({ code: 'passwordRejected' });
  expect(detectTerminal).toHaveBeenCalledTimes(1);
});
