import { createEphemerisSample } from '../../dev/samples/ephemerisSample';
import { getTerminalLogs } from '../../dev/terminal/terminalLogs';
import { setUpStandIn } from '../support/terminalHarness';

jest.mock('../../dev/samples/logSamples', () => ({
  LOG_SAMPLES: [{ name: 'day 1 & 2.csv', createText: () => '38.5 °C\n'.repeat(70_000) }],
}));

const { getStandIn, connectToStandIn } = setUpStandIn();

const ZONES = {
  sectors: [{ azStartDeg: 350, azEndDeg: 20, elMaxDeg: 30 }],
  transmissionProhibited: true,
};
const WIFI = { ssid: 'Site office', passphrase: 'eight or more' };
const EPHEMERIS = new TextEncoder().encode(createEphemerisSample(Date.UTC(2026, 6, 13)));

const getChanges = () =>
  getStandIn()
    .getRequests()
    .filter(({ method }) => method !== 'GET');

/** Sends each request twice, as Android's HTTP client does after an exception. */
async function fetchTwice(url, request) {
  await (await fetch(url, request)).text();
  return fetch(url, request);
}

describe('zones', () => {
  test('read back as sent', async () => {
    const { driver } = await connectToStandIn();
    await driver.zones.setZones(ZONES);
    expect(await driver.zones.getZones()).toEqual(ZONES);
  });

  test('are rejected above the maximum count, with the reason', async () => {
    const { driver } = await connectToStandIn({ maxZoneCount: 1 });
    const zones = { ...ZONES, sectors: [...ZONES.sectors, ...ZONES.sectors] };
    await expect(driver.zones.setZones(zones)).rejects.toThrow('at most 1');
  });

  test('are not written to another terminal at the same address', async () => {
    const { driver } = await connectToStandIn();
    getStandIn().setControls({ serial: 'UT00000002' });
    await expect(driver.zones.setZones(ZONES)).rejects.toMatchObject({ code: 'serialMismatch' });
    expect(getStandIn().getState().zones.sectors).toEqual([]);
  });

  test('are not read from another terminal at the same address', async () => {
    const { driver } = await connectToStandIn();
    getStandIn().setControls({ serial: 'UT00000002' });
    await expect(driver.zones.getZones()).rejects.toMatchObject({ code: 'serialMismatch' });
  });
});

describe('ephemeris upload', () => {
  test('reports increasing progress from 0 to 1', async () => {
    const { driver } = await connectToStandIn();
    const fractions = [];
    await driver.uploadEphemeris('ltef.csv', EPHEMERIS, (fraction) => fractions.push(fraction));
    expect(fractions.length).toBeGreaterThan(4);
    expect(fractions).toEqual([0, ...fractions.slice(1, -1).sort(), 1]);
  });

  test('brings a terminal without an ephemeris into service', async () => {
    const { driver } = await connectToStandIn({ ephemerisLoaded: false });
    expect(await driver.getStatus()).toMatchObject({ serviceRegistered: false });
    await driver.uploadEphemeris('ltef.csv', EPHEMERIS, jest.fn());
    expect(await driver.getStatus()).toMatchObject({ serviceRegistered: true });
  });

  test('succeeds when each request arrives twice', async () => {
    const { driver } = await connectToStandIn({}, { fetch: fetchTwice });
    await driver.uploadEphemeris('ltef.csv', EPHEMERIS, jest.fn());
    expect(getStandIn().getState().ephemerisFileName).toBe('ltef.csv');
  });

  test('fails when a part is corrupted in transit', async () => {
    const fetchCorrupted = (url, request) =>
      fetch(url, { ...request, body: request.body?.replace(/"base64":"..../, '"base64":"OTk5') });
    const { driver } = await connectToStandIn({}, { fetch: fetchCorrupted });
    await expect(driver.uploadEphemeris('ltef.csv', EPHEMERIS, jest.fn())).rejects.toThrow(
      'did not arrive whole',
    );
  });

  test('lets the terminal reject an unknown format', async () => {
    const { driver } = await connectToStandIn();
    await expect(
      driver.uploadEphemeris('a.bin', Uint8Array.of(1, 2), jest.fn()),
    ).rejects.toMatchObject({ code: 'rejected' });
  });
});

describe('role limits', () => {
  test.each([
    ['setWifiSettings', WIFI],
    ['rebootTerminal', 'any-boot'],
  ])('%s sends no request for an installer', async (methodName, argument) => {
    const { driver } = await connectToStandIn({}, { getRole: () => 'installer' });
    await expect(driver[methodName](argument)).rejects.toMatchObject({ code: 'roleDenied' });
    expect(getChanges()).toEqual([]);
  });

  test('a role change applies to an open connection', async () => {
    let role = 'installer';
    const { driver } = await connectToStandIn({}, { getRole: () => role });
    role = 'advanced';
    await driver.setWifiSettings(WIFI);
    expect(await driver.getNetworkSettings()).toMatchObject({ wifiSsid: 'Site office' });
  });
});

describe('reboot', () => {
  test('is sent once for repeated calls', async () => {
    const { driver } = await connectToStandIn();
    const { bootId } = await driver.getStatus();
    await Promise.all([driver.rebootTerminal(bootId), driver.rebootTerminal(bootId)]);
    await driver.rebootTerminal(bootId);
    expect(getChanges()).toHaveLength(1);
  });

  test('happens once when the request arrives twice', async () => {
    const { driver } = await connectToStandIn({}, { fetch: fetchTwice });
    await driver.rebootTerminal((await driver.getStatus()).bootId);
    expect(getStandIn().getState().rebootCount).toBe(1);
  });

  test('happens once when its response is lost and the user tries again', async () => {
    const fetchMock = jest.fn(fetch);
    const { driver } = await connectToStandIn({}, { fetch: fetchMock });
    const { bootId } = await driver.getStatus();
    fetchMock.mockImplementationOnce(async (url, request) => {
      await fetch(url, request);
      throw new Error('ECONNRESET');
    });
    await expect(driver.rebootTerminal(bootId)).rejects.toMatchObject({ code: 'unreachable' });
    await driver.rebootTerminal(bootId);
    expect(getStandIn().getState().rebootCount).toBe(1);
  });

  test('makes the terminal unreachable for its duration', async () => {
    const { driver } = await connectToStandIn({ rebootDurationMs: 600_000 });
    await driver.rebootTerminal((await driver.getStatus()).bootId);
    await expect(driver.getStatus()).rejects.toMatchObject({ code: 'unreachable' });
  });
});

test('a pair reports both antennas and the higher temperature', async () => {
  const { driver } = await connectToStandIn({ antennaType: 'flatDual', temperatureC: 51 });
  const status = await driver.getStatus();
  expect(status.antennas.map(({ temperatureC }) => temperatureC)).toEqual([51, 50]);
  expect(status.temperatureC).toBe(51);
});

test('a north calibration runs for its duration', async () => {
  const { driver } = await connectToStandIn({
    northCalibrated: false,
    operationDurationMs: 600_000,
  });
  await driver.startNorthCalibration();
  expect(await driver.getStatus()).toMatchObject({ northCalibration: 'running' });
});

test('an interference test produces a verdict', async () => {
  const { driver } = await connectToStandIn({ interference: 'notMeasured' });
  await driver.startInterferenceTest();
  expect(await driver.getStatus()).toMatchObject({ lteInterference: false });
});

test('a log range is joined from several requests, and ends with the log', async () => {
  const { driver } = await connectToStandIn();
  const [entry] = await driver.logs.listLogs();
  const bytes = await driver.logs.openLog(entry).readRange(7, 1_000_000);
  expect(Buffer.compare(bytes, getTerminalLogs()[0].bytes.subarray(7))).toBe(0);
});
