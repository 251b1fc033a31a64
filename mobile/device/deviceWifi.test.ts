import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { fakeBlobUtilModule } from '../../test/phone/fakeBlobUtilModule';
import { deviceWifi } from './deviceWifi';

describe('getInfo', () => {
  test('reports a Wi-Fi that is not the default route as connected', async () => {
    const details = { ssid: 'Terminal', ipAddress: '10.0.0.7' };
    NetInfo.fetch.mockResolvedValueOnce({ isConnected: false, details });
    expect(await deviceWifi.getInfo()).toEqual({ isConnected: true, ...details });
    expect(NetInfo.fetch).toHaveBeenLastCalledWith('wifi');
  });

  test('gives a null SSID when the system hides it', async () => {
    NetInfo.fetch.mockResolvedValueOnce({ details: { ipAddress: '10.0.0.7' } });
    expect(await deviceWifi.getInfo()).toMatchObject({ isConnected: true, ssid: null });
  });

  test.each([{}, { ipAddress: '0.0.0.0' }, null])(
    'reports no Wi-Fi on mobile data, with details %j',
    async (details) => {
      NetInfo.fetch.mockResolvedValueOnce({ isConnected: true, details });
      expect(await deviceWifi.getInfo()).toEqual({
        isConnected: false,
        ssid: null,
        ipAddress: null,
      });
    },
  );
});

describe('fetch', () => {
  const URL = 'http://127.0.0.1:8080/status';
  const sendRequest = () =>
    deviceWifi.fetch(URL, { method: 'GET', headers: {}, signal: new AbortController().signal });

  if (Platform.OS === 'android') {
    test('binds the request to the Wi-Fi, and follows no redirect', async () => {
      fakeBlobUtilModule.fetchBlob.mockImplementationOnce((...args) =>
        setImmediate(args.at(-1), null, 'base64', '', { status: 200, headers: {} }),
      );
      await sendRequest();
      const [options] = fakeBlobUtilModule.fetchBlob.mock.lastCall;
      expect(options).toEqual({ wifiOnly: true, targetHostIp: '127.0.0.1', followRedirect: false });
    });
  } else {
    test('uses no cache or cookies, and follows no redirect', async () => {
      globalThis.fetch = jest.fn();
      await sendRequest();
      expect(fetch.mock.lastCall[1]).toMatchObject({
        headers: { 'Cache-Control': 'no-cache, no-store' },
        credentials: 'omit',
        redirect: 'manual',
      });
    });
  }
});
