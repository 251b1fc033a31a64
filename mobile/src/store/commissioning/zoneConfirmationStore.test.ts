import { JOB_ID, startCommissioningHarness } from '../../../../test/support/commissioningHarness';
import { buildJob } from '../../../../test/support/jobFixtures';
import { buildBlockageConfig, buildSector } from '../../../../test/support/skyFixtures';
import { jobStore, loadJobRecords } from '../jobs/jobStore';
import { openRecordSession } from '../records/recordSession';
import { saveRecord } from '../records/transaction';
import { blockageStore } from '../sky/blockageStore';
import { confirmZonesEnteredByHand, getZoneConfirmation, sendZones } from './zoneConfirmationStore';

const LATER_JOB_ID = 'job-2';

// The restart leaves the first job's confirmation on disk only.
beforeEach(async () => {
  await startCommissioningHarness();
  await sendZones(JOB_ID);
  await openRecordSession('user-1');
});

async function saveLaterJob(sector, jobOverrides) {
  await saveRecord(jobStore, LATER_JOB_ID, buildJob({ id: LATER_JOB_ID, ...jobOverrides }));
  const config = buildBlockageConfig({ sectors: [sector], northReference: 'true' });
  await saveRecord(blockageStore, LATER_JOB_ID, config);
}

async function readFirstConfirmation() {
  await loadJobRecords(JOB_ID);
  return getZoneConfirmation(JOB_ID);
}

test.each([
  ['sends', sendZones],
  ['enters by hand', confirmZonesEnteredByHand],
])('a later job that %s other zones ends the confirmation', async (_, applyZones) => {
  await saveLaterJob(buildSector(90, 120, 40));
  await applyZones(LATER_JOB_ID);
  expect(await readFirstConfirmation()).toBeNull();
});

test('a later job that sends the same zones keeps the confirmation', async () => {
  await saveLaterJob(buildSector(350, 20, 30));
  await sendZones(LATER_JOB_ID);
  expect(await readFirstConfirmation()).not.toBeNull();
});

test('a job for another terminal keeps the confirmation', async () => {
  await saveLaterJob(buildSector(90, 120, 40), { terminalSerial: 'UT00000002' });
  await confirmZonesEnteredByHand(LATER_JOB_ID);
  expect(await readFirstConfirmation()).not.toBeNull();
});
