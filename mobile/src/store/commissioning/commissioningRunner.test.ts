import {
  JOB_ID,
  saveJobBlockage,
  startCommissioningHarness,
} from '../../../../test/support/commissioningHarness';
import { buildIdentity, buildStatus } from '../../../../test/support/readingFixtures';
import { buildSector } from '../../../../test/support/skyFixtures';
import { getCurrentCheck } from '../../domain/commissioning/commissioningRun';
import { TerminalError } from '../../services/terminal/terminalError';
import { loadJobRecords, requireJob, updateJob } from '../jobs/jobStore';
import { openRecordSession } from '../records/recordSession';
import { updateSettings } from '../settings/preferencesStore';
import { startMonitoring, stopMonitoring } from '../terminal/linkStore';
import { startCommissioningRunner } from './commissioningRunner';
import {
  confirmAndRestartCommissioning,
  confirmCheck,
  getCommissioningRun,
  restartCommissioning,
} from './commissioningStore';
import { uploadEphemeris } from './ephemerisUploadStore';
import { getZoneConfirmation, sendZones } from './zoneConfirmationStore';

let driver;

beforeEach(async () => {
  ({ driver } = await startCommissioningHarness());
  await uploadEphemeris(JOB_ID);
});

/** Returns the job's state after a runner has worked for `durationS`. */
async function runForSeconds(durationS) {
  const onError = jest.fn();
  const stopRunner = startCommissioningRunner(JOB_ID, { onProgress: jest.fn(), onError });
  await jest.advanceTimersByTimeAsync(durationS * 1000);
  stopRunner();
  expect(onError).not.toHaveBeenCalled();
  return requireJob(JOB_ID).state;
}

const getCheck = () => getCurrentCheck(getCommissioningRun(JOB_ID));
const reportStatus = (overrides) => driver.getStatus.mockResolvedValue(buildStatus(overrides));

test('changes nothing on a terminal with another serial', async () => {
  reportStatus({ northCalibration: 'notStarted' });
  await updateJob(JOB_ID, { terminalSerial: 'UT00000002' });
  expect(await runForSeconds(5)).toBe('failed');
  expect(driver.zones.setZones).not.toHaveBeenCalled();
  expect(driver.startNorthCalibration).not.toHaveBeenCalled();
});

test('fails, and drops an earlier confirmation, when the zones read back differently', async () => {
  await sendZones(JOB_ID);
  driver.zones.getZones.mockResolvedValue({ sectors: [], transmissionProhibited: false });
  await runForSeconds(5);
  expect(getCheck()).toMatchObject({ id: 'zones', status: 'failed' });
  expect(getZoneConfirmation(JOB_ID)).toBeNull();
});

test('sends the zones again after a link error', async () => {
  driver.zones.setZones.mockRejectedValueOnce(new TerminalError('timeout'));
  expect(await runForSeconds(5)).toBe('commissioned');
});

test('fails when the terminal answers polls but never takes the zones', async () => {
  driver.zones.setZones.mockRejectedValue(new TerminalError('serverError'));
  expect(await runForSeconds(65)).toBe('failed');
});

test('merges sectors down to the maximum count of the terminal', async () => {
  driver.zones.maxCount = 2;
  await saveJobBlockage({
    sectors: [buildSector(10, 20, 30), buildSector(40, 50, 45), buildSector(180, 200, 20)],
  });
  await runForSeconds(5);
  expect(getZoneConfirmation(JOB_ID).zones.sectors).toEqual([
    { azStartDeg: 10, azEndDeg: 50, elMaxDeg: 45 },
    { azStartDeg: 180, azEndDeg: 200, elMaxDeg: 20 },
  ]);
});

test('converts a magnetic survey with the position of the terminal before sending it', async () => {
  jest.setSystemTime(Date.UTC(2027, 0, 8));
  const sectors = [buildSector(350, 20, 30, { isFromCompass: true })];
  await saveJobBlockage({ sectors, northReference: 'magnetic' });
  await runForSeconds(5);
  // The declination at the fixture's position is about 14° west.
  expect(driver.zones.setZones.mock.calls[0][0].sectors[0].azStartDeg).toBeCloseTo(336, 0);
});

test('sends no magnetic survey while the position is unknown', async () => {
  reportStatus({ position: null });
  await saveJobBlockage({ northReference: 'magnetic' });
  await runForSeconds(5);
  expect(getCheck().detail).toContain('magnetic north');
  expect(driver.zones.setZones).not.toHaveBeenCalled();
});

test('starts one north calibration', async () => {
  reportStatus({ northCalibration: 'notStarted' });
  await runForSeconds(10);
  expect(driver.startNorthCalibration).toHaveBeenCalledTimes(1);
});

test('an outage uses none of the allowance', async () => {
  reportStatus({ positionFix: 'none' });
  setTimeout(() => driver.getStatus.mockRejectedValue(new TerminalError('timeout')), 20_000);
  setTimeout(() => reportStatus({ positionFix: 'none' }), 320_000);
  expect(await runForSeconds(400)).toBe('commissioning');
});

test('observed time adds up across a restart', async () => {
  reportStatus({ positionFix: 'none' });
  expect(await runForSeconds(190)).toBe('commissioning');
  await openRecordSession('user-1');
  await loadJobRecords(JOB_ID);
  expect(await runForSeconds(20)).toBe('failed');
});

test('commissioning again sends the zones again', async () => {
  await runForSeconds(5);
  await restartCommissioning(JOB_ID);
  expect(await runForSeconds(5)).toBe('commissioned');
  expect(driver.zones.setZones).toHaveBeenCalledTimes(2);
});

test('a setup change voids the run and the zone confirmation', async () => {
  await runForSeconds(5);
  await updateJob(JOB_ID, {}, ['setupChanged']);
  expect([getCommissioningRun(JOB_ID), getZoneConfirmation(JOB_ID)]).toEqual([null, null]);
});

describe('a run that resumes while it waits for service', () => {
  beforeEach(async () => {
    reportStatus({ serviceRegistered: false });
    await runForSeconds(5);
    reportStatus({});
  });

  test('sends the zones again when the terminal has lost them', async () => {
    await driver.zones.setZones({ sectors: [], transmissionProhibited: false });
    await runForSeconds(5);
    expect((await driver.zones.getZones()).sectors).toHaveLength(1);
  });

  test('does not rewrite zones that still read back', async () => {
    expect(await runForSeconds(5)).toBe('commissioned');
    expect(driver.zones.setZones).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['terminal-1', 'commissioned'],
  ['terminal-2', 'commissioning'],
])('with the serial confirmed on terminal-1, a run on %s is %s', async (terminalId, expected) => {
  async function connectWithoutSerial(lastTerminalId, serviceRegistered) {
    reportStatus({ terminalSerial: null, serviceRegistered });
    await updateSettings({ lastTerminalId });
    startMonitoring({ driver, identity: buildIdentity({ serial: null }) });
  }
  await connectWithoutSerial('terminal-1', false);
  await runForSeconds(2);
  await confirmCheck(JOB_ID, 'terminal');
  await runForSeconds(5);

  await connectWithoutSerial(terminalId, true);

  expect(await runForSeconds(5)).toBe(expected);
});

test.each([
  ['no terminal', stopMonitoring, 'not connected'],
  [
    'another terminal',
    () => {
      reportStatus({ terminalSerial: 'UT00000002' });
      startMonitoring({ driver, identity: buildIdentity({ serial: 'UT00000002' }) });
    },
    'is UT00000002',
  ],
])('commissioning again with %s keeps the passed run', async (_, leaveSite, expectedCause) => {
  await runForSeconds(5);
  leaveSite();
  await expect(confirmAndRestartCommissioning(JOB_ID)).rejects.toThrow(expectedCause);
  expect(requireJob(JOB_ID).state).toBe('commissioned');
});
