import { once } from 'node:events';
import { createServer } from 'node:http';
import { DeviceEventEmitter } from 'react-native';
import { fakeBlobUtilModule } from '../../test/phone/fakeBlobUtilModule';
import { fetchOverWifi } from './wifiBoundFetch';

const echoServer = createServer((request, response) => {
  request.pipe(response.writeHead(401, { 'www-authenticate': 'Basic' }));
});

function sendRequest({ method = 'GET', body, signal = new AbortController().signal } = {}) {
  const url = `http://127.0.0.1:${echoServer.address().port}/`;
  return fetchOverWifi(url, { method, headers: {}, body, signal });
}

beforeAll(() => once(echoServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(echoServer.close(), 'close'));
beforeEach(() => jest.clearAllMocks());

test('resolves with an error status, and headers in any letter case', async () => {
  const response = await sendRequest();
  expect(response.status).toBe(401);
  expect(response.headers.get('WWW-Authenticate')).toBe('Basic');
});

test.each(['{"ssid":"Roof"}', '{"ssid":"Tromsø 屋上 📡"}'])('sends and reads %s', async (body) => {
  const response = await sendRequest({ method: 'PUT', body });
  expect(await response.text()).toBe(body);
});

test('sends a POST that has no body', async () => {
  const response = await sendRequest({ method: 'POST' });
  expect(await response.text()).toBe('');
});

test('keeps the native error text, from which the call layer names the cause', async () => {
  const message = 'No available WiFi connections.';
  fakeBlobUtilModule.fetchBlob.mockImplementationOnce((...args) =>
    setImmediate(args.at(-1), message),
  );
  await expect(sendRequest()).rejects.toThrow(message);
});

test('cancels the native request on abort', async () => {
  fakeBlobUtilModule.fetchBlob.mockImplementationOnce((...args) => {
    fakeBlobUtilModule.cancelRequest.mockImplementationOnce(() =>
      setImmediate(args.at(-1), 'Canceled'),
    );
  });
  const controller = new AbortController();
  const request = sendRequest({ signal: controller.signal });
  controller.abort();
  await expect(request).rejects.toThrow('canceled');
  expect(fakeBlobUtilModule.cancelRequest).toHaveBeenCalledTimes(1);
});

test('sends nothing when the signal is already aborted', async () => {
  await expect(sendRequest({ signal: AbortSignal.abort() })).rejects.toThrow('aborted');
  expect(fakeBlobUtilModule.fetchBlob).not.toHaveBeenCalled();
});

test('leaves no event listener behind', async () => {
  await sendRequest();
  const addListener = jest.spyOn(DeviceEventEmitter, 'addListener');
  await sendRequest();
  const eventNames = addListener.mock.calls.map(([eventName]) => eventName);
  expect(eventNames).not.toEqual([]);
  expect(eventNames.filter((name) => DeviceEventEmitter.listenerCount(name) > 0)).toEqual([]);
});
