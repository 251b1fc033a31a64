import { buildReading } from '../../../../test/support/readingFixtures';
import { createServiceSample, extendServiceTest } from './serviceTestRecording';

const RUNNING_TEST = {
  startedAt: 10_000,
  plannedDurationMs: 60_000,
  recordedUntil: 20_000,
  isRunning: true,
  samples: [{ at: 19_000 }],
};

test.each([
  [true, true],
  [false, false],
  [null, null],
])('serviceRegistered %s gives a sample with online %s', (serviceRegistered, expectedOnline) => {
  expect(createServiceSample(buildReading({ serviceRegistered })).online).toBe(expectedOnline);
});

test('a test keeps running before its planned end', () => {
  expect(extendServiceTest(RUNNING_TEST, [{ at: 21_000 }], 25_000)).toMatchObject({
    isRunning: true,
    recordedUntil: 25_000,
    samples: [{ at: 19_000 }, { at: 21_000 }],
  });
});

test('a test that is resumed too late ends at its planned end, without the late samples', () => {
  expect(extendServiceTest(RUNNING_TEST, [{ at: 500_000 }], 500_000)).toMatchObject({
    isRunning: false,
    recordedUntil: 70_000,
    samples: [{ at: 19_000 }],
  });
});

test('setting the clock back before the start ends the test and keeps what it has', () => {
  expect(extendServiceTest(RUNNING_TEST, [{ at: 0 }], 0)).toEqual({
    ...RUNNING_TEST,
    isRunning: false,
  });
});
