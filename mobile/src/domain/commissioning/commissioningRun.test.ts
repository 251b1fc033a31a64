import fc from 'fast-check';
import {
  buildAntennaStatus,
  buildIdentity,
  buildReading,
} from '../../../../test/support/readingFixtures';
import { buildBlockageConfig, buildSector } from '../../../../test/support/skyFixtures';
import { checkIdSchema } from '../../types/commissioning.types';
import { DEFAULT_LEVEL_TARGET } from '../readings/levelRule';
import { addObservedTime, createRun, evaluateRun, getCurrentCheck } from './commissioningRun';

const JOB = {
  id: 'job-1',
  setupRevision: 1,
  terminalSerial: 'UT12345678',
  secondSerial: null,
  antenna: { antennaType: 'flatSingle' },
};
const NEW_RUN = createRun(JOB, 0);
const SECTORS = [buildSector(350, 20, 30)];

function buildInputs({ reading, ...overrides } = {}) {
  return {
    job: JOB,
    identity: buildIdentity(),
    reading: buildReading(reading),
    alignment: { target: DEFAULT_LEVEL_TARGET, level: null },
    blockage: buildBlockageConfig(),
    canSendZones: true,
    zoneConfirmation: { zones: { sectors: [] }, verifiedBy: 'terminal' },
    ephemerisUpload: { status: 'done', fileName: 'ltef.csv', verifiedBy: 'terminal', updatedAt: 0 },
    ...overrides,
  };
}

const evaluateWith = (overrides, run = NEW_RUN) => evaluateRun(run, buildInputs(overrides));

test.each([
  ['a healthy terminal', {}],
  ['LTE interference', { reading: { lteInterference: true } }],
  ['a temperature warning', { reading: { temperatureC: 70 } }],
  [
    'a dish below 0 dB',
    { identity: buildIdentity({ antennaType: 'parabolic' }), reading: { sinrDb: -1 } },
  ],
  [
    'a panel pitched to its target',
    {
      alignment: { target: { tiltDeg: 10, toleranceDeg: 2 } },
      reading: { antennas: [buildAntennaStatus({ pitchDeg: 9.6 })] },
    },
  ],
])('passes with %s', (_, overrides) => {
  const run = evaluateWith(overrides);
  expect(run.checks.map(({ status, verifiedBy }) => `${status} ${verifiedBy}`)).toEqual(
    Array(8).fill('passed terminal'),
  );
  expect(run.finishedAt).toBe(buildReading().at);
});

test.each([
  [
    'terminal',
    'is UT00000002, but this job is for UT12345678',
    { identity: buildIdentity({ serial: 'UT00000002' }) },
  ],
  [
    'terminal',
    'second antenna is UT00000003',
    {
      job: { ...JOB, secondSerial: 'UT12345679' },
      identity: buildIdentity({ antennas: [{ serial: 'UT12345678' }, { serial: 'UT00000003' }] }),
    },
  ],
  ['terminal', 'finds no second antenna', { job: { ...JOB, secondSerial: 'UT12345679' } }],
  ['antenna', 'reports a fault', { reading: { antennaHealthy: false } }],
  ['antenna', 'too hot, at 70.1 °C', { reading: { temperatureC: 70.1, antennaHealthy: null } }],
  [
    'level',
    'Raise the back 6.0° on antenna 2',
    { reading: { antennas: [buildAntennaStatus(), buildAntennaStatus({ pitchDeg: 6 })] } },
  ],
  [
    'zones',
    'magnetic north',
    {
      zoneConfirmation: null,
      blockage: buildBlockageConfig({ sectors: SECTORS, northReference: 'magnetic' }),
    },
  ],
  [
    'zones',
    'heading is not measured',
    {
      zoneConfirmation: null,
      canSendZones: false,
      blockage: buildBlockageConfig({ sectors: SECTORS, northReference: 'true' }),
    },
  ],
  ['ephemeris', 'no longer holds', { reading: { ephemerisLoaded: false } }],
])('%s fails at once: %s', (id, expectedText, overrides) => {
  expect(getCurrentCheck(evaluateWith(overrides))).toMatchObject({
    id,
    status: 'failed',
    detail: expect.stringContaining(expectedText),
  });
});

describe.each([
  ['position', 200_000, { positionFix: '2d' }, 'covers the antenna'],
  ['trueNorth', 900_000, { northCalibration: 'running' }, 'open sky'],
  ['service', 900_000, { serviceRegistered: false }, 'activated'],
  ['service', 900_000, { serviceRegistered: null, sinrDb: -0.1 }, 'SINR of 0 dB'],
])('%s with %i ms allowed and %j', (id, timeoutMs, reading, expectedAdvice) => {
  function getCheckAfter(observedMs) {
    const waitingRun = addObservedTime(evaluateWith({ reading }), observedMs);
    return getCurrentCheck(evaluateWith({ reading }, waitingRun));
  }

  test('waits until the timeout', () => {
    expect(getCheckAfter(timeoutMs - 1)).toMatchObject({ id, status: 'running' });
  });

  test('fails at the timeout, with advice', () => {
    expect(getCheckAfter(timeoutMs)).toMatchObject({
      status: 'failed',
      detail: expect.stringContaining(expectedAdvice),
    });
  });
});

test('a failed ephemeris upload never fails the run', () => {
  const overrides = { ephemerisUpload: { status: 'failed' } };
  const run = evaluateWith(overrides, addObservedTime(evaluateWith(overrides), 86_400_000));
  expect(getCurrentCheck(run)).toMatchObject({ id: 'ephemeris', status: 'running' });
});

test('a reading that overlapped the upload does not fail the ephemeris check', () => {
  const ephemerisUpload = { status: 'done', updatedAt: buildReading().at - 100 };
  expect(
    evaluateWith({ ephemerisUpload, reading: { ephemerisLoaded: false } }).finishedAt,
  ).toBeNull();
});

test('a passed check that stops holding fails the run', () => {
  const waitingRun = evaluateWith({ reading: { serviceRegistered: false } });
  const run = evaluateWith({ reading: { temperatureC: 75 } }, waitingRun);
  expect(getCurrentCheck(run)).toMatchObject({ id: 'antenna', status: 'failed' });
});

test('a reading that changes no verdict leaves the run equal, so it is not saved again', () => {
  const run = evaluateWith({ reading: { serviceRegistered: false } });
  expect(
    evaluateWith({ reading: { serviceRegistered: false, temperatureC: 41, at: 1 } }, run),
  ).toEqual(run);
});

test.each([
  ['terminal', { identity: buildIdentity({ serial: null }) }],
  [
    'terminal',
    { job: { ...JOB, secondSerial: 'UT12345679' }, identity: buildIdentity({ antennaType: null }) },
  ],
  ['antenna', { reading: { antennaHealthy: null } }],
  ['antenna', { reading: { temperatureC: null } }],
  ['level', { reading: { antennas: [] } }],
  ['position', { reading: { positionFix: null } }],
  ['trueNorth', { reading: { northCalibration: null } }],
  ['service', { reading: { serviceRegistered: null } }],
])('an unreported %s check passes only as confirmed by the installer', (id, overrides) => {
  const run = evaluateWith(overrides);
  expect(getCurrentCheck(run)).toMatchObject({ id, status: 'needsConfirmation' });
  const { checks } = evaluateWith(overrides, { ...run, installerConfirmedIds: [id] });
  expect(checks).toContainEqual(
    expect.objectContaining({ id, status: 'passed', verifiedBy: 'installer' }),
  );
});

test('confirmations never override a fault that the terminal reports', () => {
  const confirmedRun = { ...NEW_RUN, installerConfirmedIds: checkIdSchema.options };
  const readings = fc.record({
    antennaHealthy: fc.constantFrom(true, null, false),
    serviceRegistered: fc.constantFrom(true, null, false),
    positionFix: fc.constantFrom('3d', null, 'none'),
    northCalibration: fc.constantFrom('complete', null, 'running'),
  });
  fc.assert(
    fc.property(readings, (reading) => {
      const hasFault = Object.values(reading).some((value) =>
        [false, 'none', 'running'].includes(value),
      );
      expect(getCurrentCheck(evaluateWith({ reading }, confirmedRun)) !== undefined).toBe(hasFault);
    }),
  );
});

test('a partial reading does not undo a passed check', () => {
  const waitingRun = evaluateWith({ reading: { serviceRegistered: false } });
  expect(getCurrentCheck(evaluateWith({ reading: { antennas: [] } }, waitingRun))).toBeUndefined();
});

test('a terminal without a serial does not inherit the checks of one with a serial', () => {
  const waitingRun = evaluateWith({ reading: { serviceRegistered: false } });
  const { checks } = evaluateWith({ identity: buildIdentity({ serial: null }) }, waitingRun);
  expect(checks.filter(({ status }) => status === 'passed')).toEqual([]);
});

test('a finished run quotes its last reading', () => {
  const waitingRun = evaluateWith({ reading: { serviceRegistered: false, temperatureC: 38 } });
  const { checks } = evaluateWith({ reading: { temperatureC: 65 } }, waitingRun);
  expect(checks.find(({ id }) => id === 'antenna').detail).toBe('Healthy, but warm at 65.0 °C');
});

test('a waiting run names the ephemeris that was uploaded last', () => {
  const reading = { serviceRegistered: false };
  const ephemerisUpload = { status: 'done', fileName: 'newer.csv', verifiedBy: 'terminal' };
  const { checks } = evaluateWith({ reading, ephemerisUpload }, evaluateWith({ reading }));
  expect(checks.find(({ id }) => id === 'ephemeris').detail).toBe('newer.csv');
});
