import { JOB_ID, startCommissioningHarness } from '../../../../test/support/commissioningHarness';
import { listMissingRequirements } from '../../domain/jobs/jobRequirements';
import { changeJobAntenna } from './jobAntenna';
import { requireJob, updateJob } from './jobStore';

beforeEach(startCommissioningHarness);

async function selectAntenna(antennaType) {
  const job = requireJob(JOB_ID);
  await changeJobAntenna(job, { ...job.antenna, antennaType });
  return requireJob(JOB_ID);
}

test('a change to a dual panel requires the second serial', async () => {
  const job = await selectAntenna('flatDual');
  expect(listMissingRequirements(job, 3)).toMatchObject([{ page: 'Serial' }]);
});

test.each([
  ['flatSingle', null],
  ['parabolic', 'UT12345679'],
])('a change from a dual panel to %s leaves secondSerial %s', async (antennaType, expected) => {
  await selectAntenna('flatDual');
  await updateJob(JOB_ID, { secondSerial: 'UT12345679' });
  expect((await selectAntenna(antennaType)).secondSerial).toBe(expected);
});
