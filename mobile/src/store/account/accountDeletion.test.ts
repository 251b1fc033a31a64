import AsyncStorage from '@react-native-async-storage/async-storage';
import { createMemoryStoragePorts } from '../../../../test/support/memoryStoragePorts';
import { buildIdentity, buildStatus } from '../../../../test/support/readingFixtures';
import { registerPorts } from '../../services/ports.service';
import { connectToTerminal } from '../../services/terminal/connect.service';
import { openRecordSession } from '../records/recordSession';
import { connectTerminal } from '../terminal/terminalConnection';
import { eraseAccountFromPhone } from './accountDeletion';

jest.mock('../../services/terminal/connect.service');
jest.mock('../../services/cloud/account.service', () => ({ endFirebaseSession: async () => {} }));
jest.mock('../../services/cloud/cloud.service', () => ({}));
jest.useFakeTimers();

test('erasing leaves nothing of a reading that is being saved', async () => {
  const ports = {
    ...createMemoryStoragePorts(),
    keychain: { getItem: async () => null, removeItem: async () => {} },
    wifi: { getInfo: async () => ({ ssid: 'Terminal' }) },
  };
  const { put } = ports.mediaStore;
  let finishPut;
  ports.mediaStore.put = (...args) =>
    new Promise((resolve) => (finishPut = resolve)).then(() => put(...args));
  registerPorts(ports);
  await openRecordSession('user-1');
  const driver = { getStatus: async () => buildStatus() };
  connectToTerminal.mockResolvedValue({ driver, identity: buildIdentity() });
  await connectTerminal({ address: '127.0.0.1:9', username: '', password: '' });
  await jest.advanceTimersByTimeAsync(0);

  const erasure = eraseAccountFromPhone();
  await jest.advanceTimersByTimeAsync(0);
  finishPut();
  await jest.advanceTimersByTimeAsync(60_000);
  await erasure;

  expect([...ports.mediaStore.bytesByKey.keys(), ...(await AsyncStorage.getAllKeys())]).toEqual([]);
});
