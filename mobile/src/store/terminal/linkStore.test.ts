import AsyncStorage from '@react-native-async-storage/async-storage';
import { delay } from 'es-toolkit';
import { AppState } from 'react-native';
import { createMemoryStoragePorts } from '../../../../test/support/memoryStoragePorts';
import { buildIdentity, buildStatus } from '../../../../test/support/readingFixtures';
import { registerPorts } from '../../services/ports.service';
import { connectToTerminal } from '../../services/terminal/connect.service';
import { TerminalError } from '../../services/terminal/terminalError';
import { openRecordSession } from '../records/recordSession';
import { updateSettings } from '../settings/preferencesStore';
import { useReadingHistoryStore } from './readingHistoryStore';
import { changeWifiSettings, rebootTerminal } from './terminalCommands';
import { connectTerminal, disconnectTerminal, startTerminalSession } from './terminalConnection';
import { requestFastPolling, selectNeedsPassword, useLinkStore } from './linkStore';

jest.mock('../../services/terminal/connect.service');
jest.mock('../account/accountStore', () => ({ getCurrentRole: () => 'advanced' }));
jest.useFakeTimers();

const REQUEST = { address: '127.0.0.1:9', username: '', password: 'roof-key' };

const secrets = new Map();
const keychain = {
  getItem: async (key) => secrets.get(key) ?? null,
  setItem: async (key, value) => void secrets.set(key, value),
  removeItem: async (key) => void secrets.delete(key),
};
const appStateListeners = new Set();

let driver, ports, ssid, stopSession;

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const getLinkState = () => useLinkStore.getState().linkState;
const listRecentPoints = () => useReadingHistoryStore.getState().recentPoints;
const refusePoll = () => Promise.reject(new TerminalError('unreachable'));
const hangPoll = () => delay(3000).then(() => Promise.reject(new TerminalError('timeout')));

function setAppState(appState) {
  AppState.currentState = appState;
  appStateListeners.forEach((listener) => listener(appState));
}

async function connectAndSettle() {
  await connectTerminal(REQUEST);
  await advanceSeconds(0);
  driver.getStatus.mockClear();
}

async function launchApp(userId = 'user') {
  stopSession?.();
  await openRecordSession(userId);
  stopSession = startTerminalSession();
  await advanceSeconds(0);
}

beforeEach(async () => {
  AppState.currentState = 'active';
  AppState.addEventListener = (_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  driver = {
    getStatus: jest.fn(async () => buildStatus()),
    getIdentity: async () => buildIdentity(),
    rebootTerminal: jest.fn(),
    setWifiSettings: jest.fn(),
  };
  connectToTerminal.mockReset().mockResolvedValue({ driver, identity: buildIdentity() });
  ssid = 'Terminal-Setup';
  ports = { ...createMemoryStoragePorts(), keychain, wifi: { getInfo: async () => ({ ssid }) } };
  registerPorts(ports);
  await AsyncStorage.clear();
  await launchApp();
  await connectAndSettle();
});

describe('polling', () => {
  test('polls once for each statistics interval', async () => {
    await advanceSeconds(35);

    expect(driver.getStatus).toHaveBeenCalledTimes(3);
  });

  test('reads again within 2 s after a SINR dip', async () => {
    driver.getStatus.mockResolvedValueOnce(buildStatus({ sinrDb: -5 }));

    await advanceSeconds(12);

    expect(useLinkStore.getState().reading.online).toBe(true);
    expect(driver.getStatus).toHaveBeenCalledTimes(2);
  });

  test('never overlaps a slow poll', async () => {
    driver.getStatus.mockImplementation(hangPoll);
    requestFastPolling()();
    setAppState('background');
    setAppState('active');

    await advanceSeconds(2.9);

    expect(driver.getStatus).toHaveBeenCalledTimes(1);
  });

  test('does not poll in the background', async () => {
    setAppState('background');

    await advanceSeconds(60);

    expect(driver.getStatus).not.toHaveBeenCalled();
  });
});

describe('loss', () => {
  test.each([10, 30, 60, 300])(
    'a hanging link is lost within 3 intervals of %i s',
    async (seconds) => {
      await updateSettings({ statsIntervalSec: seconds });
      await connectAndSettle();
      driver.getStatus.mockImplementation(hangPoll);

      await advanceSeconds(3 * seconds);

      expect(getLinkState()).toBe('lost');
    },
  );

  test.each([
    [13, 2, 'connected'],
    [15, 3, 'lost'],
  ])('after %i s and %i refusals the link is %s', async (seconds, failureCount, linkState) => {
    driver.getStatus.mockImplementation(refusePoll);

    await advanceSeconds(seconds);

    expect(useLinkStore.getState()).toMatchObject({ failureCount, linkState });
  });

  test('failures from before the background do not count after a return', async () => {
    driver.getStatus.mockImplementation(hangPoll);
    await advanceSeconds(21);

    setAppState('background');
    setAppState('active');
    await advanceSeconds(6);

    expect(useLinkStore.getState()).toMatchObject({ failureCount: 1, linkState: 'connected' });
  });

  test.each([
    ['rebooting', 85, rebootTerminal],
    ['lost', 95, rebootTerminal],
    ['rejoining', 295, () => changeWifiSettings({ ssid: 'Site-Office' })],
  ])('a requested outage is %s after %i s', async (expectedState, seconds, sendCommand) => {
    driver.getStatus.mockImplementation(refusePoll);
    await sendCommand();

    await advanceSeconds(seconds);

    expect(getLinkState()).toBe(expectedState);
  });

  test('a reboot ends when the next boot responds', async () => {
    await rebootTerminal();
    driver.getStatus.mockResolvedValue(buildStatus({ bootId: 'boot-2' }));

    await advanceSeconds(3);

    expect(getLinkState()).toBe('connected');
  });

  test('a second reboot is refused while the first is under way', async () => {
    await rebootTerminal();

    await expect(rebootTerminal()).rejects.toThrow('is rebooting');
    expect(driver.rebootTerminal).toHaveBeenCalledTimes(1);
  });
});

describe('history', () => {
  test('keeps one point for each interval during fast polling', async () => {
    const releaseFastPolling = requestFastPolling();
    await advanceSeconds(25);
    releaseFastPolling();

    expect(driver.getStatus).toHaveBeenCalledTimes(26);
    expect(listRecentPoints()).toHaveLength(3);
  });

  test('is restored after a restart', async () => {
    await advanceSeconds(25);
    const expectedPoints = listRecentPoints();

    await launchApp();

    expect(listRecentPoints()).toEqual(expectedPoints);
  });

  test('takes no reading of another terminal', async () => {
    driver.getStatus.mockResolvedValue(buildStatus({ terminalSerial: 'UT55550000' }));

    await advanceSeconds(25);

    expect(getLinkState()).toBe('otherTerminal');
    expect(listRecentPoints()).toHaveLength(1);
  });

  test('goes on in memory when the disk is full', async () => {
    ports.mediaStore.shouldFail = true;

    await advanceSeconds(25);

    expect(listRecentPoints()).toHaveLength(3);
  });
});

describe('reconnection', () => {
  test('keeps searching for a terminal that is off at start', async () => {
    connectToTerminal.mockImplementationOnce(refusePoll).mockImplementationOnce(refusePoll);
    await launchApp();
    expect(getLinkState()).toBe('disconnected');

    await advanceSeconds(10);

    expect(getLinkState()).toBe('connected');
  });

  test('withholds the saved password on another Wi-Fi', async () => {
    ssid = 'Site-Office';

    await launchApp();

    expect(connectToTerminal.mock.lastCall[0].password).toBe('');
  });

  test('sends the saved password on a Wi-Fi that the app renamed', async () => {
    await changeWifiSettings({ ssid: 'Site-Office', passphrase: 'long-passphrase' });
    ssid = 'Site-Office';

    await launchApp();

    expect(connectToTerminal.mock.lastCall[0].password).toBe('roof-key');
  });

  test('does not reconnect after Disconnect', async () => {
    await disconnectTerminal();

    await launchApp();

    expect(getLinkState()).toBe('disconnected');
  });

  test('another account inherits no terminal and no readings', async () => {
    await launchApp('otherUser');

    expect(useLinkStore.getState()).toMatchObject({ identity: null, reading: null });
    expect(listRecentPoints()).toEqual([]);
  });
});

test('a lost link asks for the password once a terminal challenges the poll', async () => {
  await connectAndSettle();
  driver.getStatus.mockImplementation(refusePoll);
  await advanceSeconds(30);
  driver.getStatus.mockRejectedValue(new TerminalError('passwordRejected'));
  await advanceSeconds(5);

  expect(selectNeedsPassword(useLinkStore.getState())).toBe(true);
});
