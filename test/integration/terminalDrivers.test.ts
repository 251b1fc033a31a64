import { ONEWEB_API_PATHS } from '../../shared/oneWebApi';
import { readingSchema } from '../../mobile/src/types/reading.types';
import { terminalIdentitySchema } from '../../mobile/src/types/terminal.types';
import { setUpStandIn } from '../support/terminalHarness';

const { getStandIn, connectToStandIn } = setUpStandIn();

describe.each([
  ['boresight', 'boresight'],
  ['intellian', 'oneweb'],
  ['hughes', 'oneweb'],
])('driver contract in %s mode', (mode, expectedKind) => {
  test('detects the kind of terminal', async () => {
    const { driver } = await connectToStandIn({ mode });
    expect(driver).toMatchObject({ kind: expectedKind, baseUrl: getStandIn().url });
  });

  test('first asks for antennainfo, with no credentials', async () => {
    await connectToStandIn({ mode, password: 'secret' }, { password: 'secret' });
    expect(getStandIn().getRequests()[0]).toMatchObject({
      path: ONEWEB_API_PATHS.antennaInfo,
      authorization: null,
    });
  });

  test('sends no password to a terminal that does not ask', async () => {
    const { driver } = await connectToStandIn({ mode }, { password: 'secret' });
    await driver.getStatus();
    expect(
      getStandIn()
        .getRequests()
        .filter((request) => request.authorization),
    ).toEqual([]);
  });

  test('authenticates with a non-ASCII password', async () => {
    const { driver } = await connectToStandIn({ mode, password: 'tårn:7' }, { password: 'tårn:7' });
    expect(await driver.getStatus()).toMatchObject({ sinrDb: 7.2 });
  });

  test.each([
    [undefined, 'passwordRequired'],
    ['incorrect', 'passwordRejected'],
  ])('password %s gives %s', async (password, code) => {
    await expect(
      connectToStandIn({ mode, password: 'secret' }, { password }),
    ).rejects.toMatchObject({
      code,
    });
  });

  test('returns the same valid identity on each call', async () => {
    const { driver, identity } = await connectToStandIn({ mode });
    expect(terminalIdentitySchema.parse(await driver.getIdentity())).toEqual(identity);
  });

  test('returns a status with every field of a reading', async () => {
    const { driver } = await connectToStandIn({ mode });
    const reading = { ...(await driver.getStatus()), at: 0, online: true, offlineReason: null };
    expect(readingSchema.parse(reading)).toEqual(reading);
  });

  test('reports no SINR while there is no satellite', async () => {
    const { driver } = await connectToStandIn({ mode, serviceFault: 'noSatellite' });
    expect(await driver.getStatus()).toMatchObject({
      sinrDb: null,
      azimuthDeg: null,
      targetSatId: null,
    });
  });

  test('a partial response costs only the missing values', async () => {
    const { driver } = await connectToStandIn({ mode, responseFault: 'partial' });
    expect(await driver.getStatus()).toMatchObject({
      sinrDb: 7.2,
      temperatureC: null,
      yawDeg: null,
    });
  });

  test.each([
    [{ responseFault: 'malformed' }, 'malformedResponse'],
    [{ link: 'refused' }, 'unreachable'],
    [{ mode: 'otherDevice' }, 'malformedResponse'],
  ])('getStatus under %j rejects with %s', async (controls, code) => {
    const { driver } = await connectToStandIn({ mode });
    getStandIn().setControls(controls);
    await expect(driver.getStatus()).rejects.toMatchObject({ code });
  });
});

test('a device that is no terminal is named as such', async () => {
  await expect(connectToStandIn({ mode: 'otherDevice' })).rejects.toMatchObject({
    code: 'notTerminal',
  });
});

describe.each(['intellian', 'hughes'])('OneWeb driver in %s mode', (mode) => {
  test('sends only GET requests to the listed paths', async () => {
    const { driver } = await connectToStandIn({ mode });
    await driver.getIdentity();
    await driver.getStatus();
    const calls = getStandIn()
      .getRequests()
      .map(({ method, path }) => `${method} ${path}`);
    expect(new Set(calls)).toEqual(
      new Set(Object.values(ONEWEB_API_PATHS).map((path) => `GET ${path}`)),
    );
  });

  test('offers no call that changes the terminal', async () => {
    const { driver } = await connectToStandIn({ mode });
    expect(Object.keys(driver)).toEqual(['kind', 'baseUrl', 'getIdentity', 'getStatus']);
  });
});

test('Intellian values that arrive as strings become numbers and booleans', async () => {
  const { driver } = await connectToStandIn({ mode: 'intellian', yawDeg: -90, temperatureC: 55 });
  expect(await driver.getStatus()).toMatchObject({
    terminalSerial: 'UT12345678',
    serviceRegistered: true,
    antennaHealthy: true,
    yawDeg: 270,
    temperatureC: 55,
    blockageDetected: false,
    position: { latitudeDeg: 42.36, longitudeDeg: -71.06 },
  });
});

test('an Intellian position of 0, 0 means no fix', async () => {
  const { driver } = await connectToStandIn({ mode: 'intellian', serviceFault: 'noFix' });
  expect(await driver.getStatus()).toMatchObject({ position: null, positionFix: 'none' });
});

test('Hughes reports neither its serial nor its service state', async () => {
  const { driver } = await connectToStandIn({ mode: 'hughes' });
  expect(await driver.getStatus()).toMatchObject({
    terminalSerial: null,
    serviceRegistered: null,
    antennaHealthy: null,
    targetSatId: '312',
  });
});
