import fc from 'fast-check';
import { buildJob } from '../../../../test/support/jobFixtures';
import { applyJobEvent, isJobCommissioned } from './jobStateMachine';

const eventsArbitrary = fc.array(
  fc.constantFrom(
    'preparationEdited',
    'blockageSaved',
    'setupChanged',
    'commissioningPassed',
    'commissioningFailed',
    'commissioningRestarted',
    'reportGenerated',
  ),
  { maxLength: 40, size: 'max' },
);

test.each([
  ['draft', 'preparationEdited', 'positioning'],
  ['positioning', 'blockageSaved', 'commissioning'],
  ['commissioning', 'commissioningPassed', 'commissioned'],
  ['commissioning', 'commissioningFailed', 'failed'],
  ['failed', 'commissioningRestarted', 'commissioning'],
  ['commissioned', 'reportGenerated', 'reported'],
  ['failed', 'reportGenerated', 'failed'],
  ['reported', 'setupChanged', 'commissioning'],
  ['positioning', 'setupChanged', 'positioning'],
  ['positioning', 'commissioningPassed', 'positioning'],
])('%s on %s becomes %s', (state, event, expectedState) => {
  expect(applyJobEvent(buildJob({ state }), event).state).toBe(expectedState);
});

test.each([{ safetyAcknowledged: false }, { antenna: null }, { terminalSerial: null }])(
  'no events advance a draft with %j',
  (overrides) => {
    fc.assert(
      fc.property(eventsArbitrary, (events) => {
        expect(events.reduce(applyJobEvent, buildJob({ state: 'draft', ...overrides })).state).toBe(
          'draft',
        );
      }),
    );
  },
);

test('a job is commissioned only by a pass after its last setup change', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      fc.pre(isJobCommissioned(events.reduce(applyJobEvent, buildJob())));
      expect(events.lastIndexOf('commissioningPassed')).toBeGreaterThan(
        events.lastIndexOf('setupChanged'),
      );
    }),
  );
});
