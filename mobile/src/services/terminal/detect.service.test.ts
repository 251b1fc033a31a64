import { ONEWEB_API_PATHS as ONEWEB } from '@boresight/shared/oneWebApi';
import { statusResponseSchema, TERMINAL_API_PATHS } from '@boresight/shared/terminalApi';
import fc from 'fast-check';
import { readingSchema } from '../../types/reading.types';
import { detectTerminal } from './detect.service';

jest.mock('../crypto.service', () => ({}));

function detectDevice(bodiesByPath) {
  async function fetch(url) {
    const body = bodiesByPath[new URL(url).pathname];
    return { status: body ? 200 : 404, text: async () => JSON.stringify(body) };
  }
  return detectTerminal({ address: '127.0.0.1', fetch, getRole: () => 'installer' });
}

async function getOneWebStatus(bodiesByPath) {
  const { driver } = await detectDevice({
    [ONEWEB.antennaInfo]: { model: 'OW70L' },
    ...bodiesByPath,
  });
  return driver.getStatus();
}

function expectValidStatus(status) {
  const reading = { ...status, at: 0, online: false, offlineReason: null };
  expect(readingSchema.safeParse(reading).error).toBeUndefined();
}

function createBodyArbitrary(keys) {
  return fc.dictionary(fc.constantFrom(...keys), fc.jsonValue({ maxDepth: 2 }));
}

test.each([
  ['knows no path', {}],
  ['answers with unrelated JSON', { [ONEWEB.antennaInfo]: { error: 'unknown route' } }],
  ['answers with a generic status', { [ONEWEB.antennaInfo]: { status: 'error' } }],
])('a device that %s is not a terminal', async (_, bodiesByPath) => {
  await expect(detectDevice(bodiesByPath)).rejects.toMatchObject({ code: 'notTerminal' });
});

test.each([
  [0, 0],
  [' 4.5 ', 4.5],
  ['[4.5]', 4.5],
  [['4.5'], 4.5],
  ['', null],
  ['NaN', null],
  [true, null],
  [-100, null],
])('OneWeb SINR %j reads as %j', async (value, sinrDb) => {
  expect(await getOneWebStatus({ [ONEWEB.signalInfo]: { sinr_dB: value } })).toMatchObject({
    sinrDb,
  });
});

test.each([
  [{ operating_mode: 'Online', service_available: 'True' }, true],
  [{ operating_mode: 'online', service_available: 'false' }, false],
  [{ operating_mode: 'online' }, true],
  [{ service_available: 0 }, false],
  [{ operating_mode: 'unknown' }, null],
])('OneWeb modem status %j gives serviceRegistered %j', async (body, serviceRegistered) => {
  expect(await getOneWebStatus({ [ONEWEB.modemStatus]: body })).toMatchObject({
    serviceRegistered,
  });
});

test('arbitrary OneWeb field values give a valid status', async () => {
  const bodies = createBodyArbitrary([
    'sinr_dB',
    'nmea_data',
    'ins_yaw0',
    'pointing_info',
    'service_available',
  ]);
  const paths = Object.values(ONEWEB).filter((path) => path !== ONEWEB.antennaInfo);
  await fc.assert(
    fc.asyncProperty(bodies, async (body) => {
      expectValidStatus(
        await getOneWebStatus(Object.fromEntries(paths.map((path) => [path, body]))),
      );
    }),
  );
});

test('arbitrary Boresight field values give a valid status', async () => {
  const serial = 'UT12345678';
  await fc.assert(
    fc.asyncProperty(createBodyArbitrary(Object.keys(statusResponseSchema.shape)), async (body) => {
      const { driver } = await detectDevice({
        [TERMINAL_API_PATHS.identity]: { serial, maxZoneCount: 8 },
        [TERMINAL_API_PATHS.status]: { ...body, serial, bootId: '1' },
      });
      expectValidStatus(await driver.getStatus());
    }),
  );
});

test.each([200, 403, 503])(
  'an unusable antennainfo with status %i ends the probe',
  async (status) => {
    const fetch = jest.fn(async () => new Response('{"status":"go', { status }));
    await expect(detectTerminal({ address: '127.0.0.1', fetch })).rejects.toThrow();
    expect(fetch).toHaveBeenCalledTimes(1);
  },
);
