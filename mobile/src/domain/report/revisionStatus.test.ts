import { buildReportContent } from '../../../../test/support/reportFixtures';
import { createJobFingerprint, isLatestRevisionCurrent } from './revisionStatus';

const { job, generatedAt } = buildReportContent();
const revision = {
  terminalSerial: job.terminalSerial,
  secondSerial: null,
  jobFingerprint: createJobFingerprint(buildReportContent()),
};
const report = { status: 'generated', revisions: [revision] };

test('a revision is current while only the readings change', () => {
  expect(isLatestRevisionCurrent(buildReportContent({ report, reading: { sinrDb: 3 } }))).toBe(
    true,
  );
});

test.each([
  ['an edit', { report: { ...report, status: 'draft' } }],
  ['a serial change', { job: { terminalSerial: 'UT00000001' } }],
  ['a second serial', { job: { secondSerial: 'UT00000002' } }],
  ['a new outcome', { job: { state: 'commissioning' } }],
  ['another mount type', { job: { mountType: 'wall' } }],
  ['a new installer name', { installer: { name: 'Test installer', company: '' } }],
  ['a later blockage save', { blockage: { savedAt: generatedAt + 1 } }],
  ['a later commissioning run', { run: { finishedAt: generatedAt + 1 } }],
])('a revision is outdated by %s', (_description, overrides) => {
  expect(isLatestRevisionCurrent(buildReportContent({ report, ...overrides }))).toBe(false);
});
