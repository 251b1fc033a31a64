import { JOB, receiveReading, startReportHarness } from '../../../../test/support/reportHarness';
import { updateJob } from '../jobs/jobStore';
import {
  getServiceTest,
  listRunningJobIds,
  recordServiceTest,
  startServiceTest,
  stopServiceTest,
} from './serviceTestStore';

let stopRecording;

beforeEach(async () => {
  jest.useFakeTimers();
  await startReportHarness();
  await startServiceTest(JOB.id, 60_000);
  stopRecording = recordServiceTest(JOB.id, jest.fn());
});

afterEach(() => stopRecording());

test('readings of another terminal are not recorded', async () => {
  await receiveReading({ serial: JOB.terminalSerial, sinrDb: 4 });
  await receiveReading({ serial: 'UT99999999', sinrDb: 9 });
  await stopServiceTest(JOB.id);
  expect(getServiceTest(JOB.id)).toMatchObject({ isRunning: false, samples: [{ sinrDb: 4 }] });
});

test('a setup change voids the test and ends it', async () => {
  await updateJob(JOB.id, {}, ['setupChanged']);
  await jest.advanceTimersByTimeAsync(5000);
  expect(getServiceTest(JOB.id)).toBeNull();
  expect(listRunningJobIds()).toEqual([]);
});
