import '../test/phone/phoneRuntime';
import { cleanup, screen } from '@testing-library/react-native/pure';
import { getApps } from 'firebase/app';
import { launchShippedEntry } from '../test/phone/phoneDriver';

beforeAll(() => launchShippedEntry({ BORESIGHT_FIREBASE_API_KEY: 'key' }));
afterAll(cleanup);

test('names the missing setting', () => {
  expect(screen.queryByText('This build is not set up')).not.toBeNull();
  expect(screen.queryByText('BORESIGHT_FIREBASE_PROJECT_ID')).not.toBeNull();
});

test('creates no Firebase client', () => {
  expect(getApps()).toEqual([]);
});
