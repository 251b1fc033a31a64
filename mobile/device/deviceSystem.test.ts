import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import { deviceSystem } from './deviceSystem';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shareFile passes the MIME type, by which Android lists the apps', async () => {
  await deviceSystem.shareFile('file:///report.pdf', 'application/pdf');
  expect(shareAsync).toHaveBeenCalledWith('file:///report.pdf', { mimeType: 'application/pdf' });
});

test('shareText sends a link as the message, because Android ignores `url`', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await deviceSystem.shareText('https://reports.example/1');
  expect(share).toHaveBeenCalledWith({ message: 'https://reports.example/1' });
});

test('openAppSettings opens the system page of this app', async () => {
  await deviceSystem.openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
