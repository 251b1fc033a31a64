import { z } from 'zod';
import { createHttpClient } from './httpClient.service';

const createPendingPromise = () => new Promise(() => {});

function requestWith(fetch, options = {}) {
  return createHttpClient({ address: '127.0.0.1', fetch, ...options }).requestJson(
    '/',
    z.object({}),
  );
}

afterEach(() => jest.useRealTimers());

test('rejects a public address before any request', () => {
  const fetch = jest.fn();
  expect(() => requestWith(fetch, { address: '203.0.113.7' })).toThrow('not a local address');
  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  ['headers', createPendingPromise],
  ['body', async () => ({ status: 200, text: createPendingPromise })],
])('times out and aborts after 3 s without the %s', async (_, fetchImplementation) => {
  jest.useFakeTimers();
  const fetch = jest.fn(fetchImplementation);
  const result = requestWith(fetch).catch((error) => error);
  await jest.advanceTimersByTimeAsync(3000);
  expect(await result).toMatchObject({ code: 'timeout' });
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

test.each([
  ['Binding socket to network 104 failed: EPERM (Operation not permitted)', 'blockedByVpn'],
  ['No available WiFi connections.', 'noWifi'],
  ['Network request failed', 'unreachable'],
])('maps the native error %j to %s', async (message, code) => {
  await expect(requestWith(jest.fn().mockRejectedValue(new Error(message)))).rejects.toMatchObject({
    code,
  });
});

test.each([
  [302, 'rejected'],
  [403, 'rejected'],
  [404, 'notFound'],
  [503, 'serverError'],
])('maps status %i to %s', async (status, code) => {
  await expect(requestWith(async () => new Response('{}', { status }))).rejects.toMatchObject({
    code,
  });
});

test('does not answer a Digest challenge with the password', async () => {
  const headers = { 'WWW-Authenticate': 'Digest realm="router"' };
  const fetch = jest.fn(async () => new Response('', { status: 401, headers }));
  await expect(requestWith(fetch, { password: 'secret' })).rejects.toMatchObject({
    code: 'rejected',
  });
  expect(fetch).toHaveBeenCalledTimes(1);
});

describe('with a password', () => {
  const createChallenge = () =>
    new Response('', { status: 401, headers: { 'WWW-Authenticate': 'Basic realm="terminal"' } });
  const respondAsTerminal = async (_url, { headers }) =>
    headers.Authorization ? new Response('{}') : createChallenge();
  let fetch;
  let client;

  function requestAfter(delayMs) {
    jest.setSystemTime(Date.now() + delayMs);
    return client.requestJson('/', z.object({})).catch((error) => error.code);
  }

  const countSentPasswords = () =>
    fetch.mock.calls.filter(([, { headers }]) => headers.Authorization).length;

  beforeEach(async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    fetch = jest.fn(respondAsTerminal);
    client = createHttpClient({ address: '127.0.0.1', fetch, password: 'secret' });
    await requestAfter(0);
    fetch.mockClear();
  });

  test('a device that responds after a gap gets no password without a challenge', async () => {
    fetch.mockImplementation(async () => new Response('{}'));
    await requestAfter(60_000);
    expect(countSentPasswords()).toBe(0);
  });

  test('retries do not repeat a rejected password', async () => {
    fetch.mockImplementation(async () => createChallenge());
    await requestAfter(60_000);
    expect(await requestAfter(4000)).toBe('passwordRejected');
    expect(countSentPasswords()).toBe(1);
  });

  test('a password that another device rejected still opens the terminal', async () => {
    fetch.mockImplementation(async () => createChallenge());
    await requestAfter(60_000);
    fetch.mockImplementation(respondAsTerminal);
    expect(await requestAfter(60_000)).toEqual({});
  });
});
