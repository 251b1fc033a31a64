import { downloadEphemerisBytes } from './ephemerisDownload.service';

function downloadWith(fetchImplementation) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchImplementation);
  return downloadEphemerisBytes('https://operator.example/ltef.csv');
}

function createEndlessBody() {
  return new ReadableStream({
    pull: (controller) => controller.enqueue(new Uint8Array(1_000_000)),
  });
}

afterEach(() => jest.useRealTimers());

test('returns the body', async () => {
  const bytes = await downloadWith(async () => new Response('1,2,3'));
  expect(new TextDecoder().decode(bytes)).toBe('1,2,3');
});

test.each([
  ['needs a sign-in', new Response('', { status: 403 })],
  ['no file at that address', new Response('', { status: 404 })],
  ['error 503', new Response('', { status: 503 })],
  ['cut off', new Response('1,2,3', { headers: { 'Content-Length': '45000' } })],
  ['over 5 MB', new Response(createEndlessBody())],
  ['not secure', { ok: true, status: 200, url: 'http://operator.example/ltef.csv' }],
])('rejects with the cause: %s', async (expectedMessage, response) => {
  await expect(downloadWith(async () => response)).rejects.toThrow(expectedMessage);
});

test('times out on a network that drops requests', async () => {
  jest.useFakeTimers();
  const fetchUntilAborted = (_, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  const result = downloadWith(fetchUntilAborted).catch((error) => error.message);
  await jest.runAllTimersAsync();
  expect(await result).toContain('switch to mobile data');
});
