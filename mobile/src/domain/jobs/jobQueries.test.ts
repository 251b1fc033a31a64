import { buildJob } from '../../../../test/support/jobFixtures';
import { findJobInProgress, searchJobs } from './jobQueries';

const JOBS = [
  buildJob({ id: 'depot', siteName: 'Łódź depot', ticketNo: 'T-100', editSequence: 1 }),
  buildJob({ id: 'quay', siteName: 'North quay', state: 'reported', editSequence: 3 }),
  buildJob({ id: 'farm', siteName: 'North farm', terminalSerial: 'XY99990000', editSequence: 2 }),
];

test.each([
  [' ', ['quay', 'farm', 'depot']],
  ['lodz', ['depot']],
  ['t-100', ['depot']],
  ['xy9999', ['farm']],
  ['reported north', ['quay']],
  ['airport', []],
])('searching "%s" finds %j', (query, expectedIds) => {
  expect(searchJobs(JOBS, query).map((job) => job.id)).toEqual(expectedIds);
});

test('the job in progress is the latest one that is not reported', () => {
  expect(findJobInProgress(JOBS).id).toBe('farm');
});
