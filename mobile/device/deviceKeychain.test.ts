import { resetFakeDisk } from '../../test/phone/fakeDisk';
import { deviceKeychain } from './deviceKeychain';

jest.mock('expo-file-system', () => jest.requireActual('../../test/phone/fakeFileSystem'));
jest.mock('expo-secure-store', () => jest.requireActual('../../test/phone/fakeSecureStore'));

beforeEach(() => deviceKeychain.setItem('session', 'token'));

test('reads back an item', async () => {
  expect(await deviceKeychain.getItem('session')).toBe('token');
});

test('removes an item', async () => {
  await deviceKeychain.removeItem('session');
  expect(await deviceKeychain.getItem('session')).toBeNull();
});

test('ignores items that outlived a reinstall', async () => {
  resetFakeDisk();
  expect(await deviceKeychain.getItem('session')).toBeNull();
});
