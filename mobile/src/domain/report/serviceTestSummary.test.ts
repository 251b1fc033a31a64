import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { buildServiceTest } from '../../../../test/support/reportFixtures';
import { summarizeServiceTest } from './serviceTestSummary';

const summarize = (durationSec, getSample) =>
  summarizeServiceTest(buildServiceTest(durationSec, getSample));

test('the median and the low end ignore missing SINR values', () => {
  const summary = summarize(200, (second) => ({ sinrDb: second <= 100 ? second / 10 : null }));
  expect(summary).toMatchObject({ medianSinrDb: 5, lowSinrDb: 0.5 });
});

test('time online is the share of the observed time', () => {
  const summary = summarize(100, (second) => (second > 50 ? null : { online: second >= 10 }));
  expect(summary).toMatchObject({ onlinePct: 80, offlineMs: 10_000, unobservedMs: 50_000 });
});

test('a gap in the readings is unobserved, and not an outage', () => {
  const summary = summarize(100, (second) => (second > 20 && second < 50 ? null : {}));
  expect(summary).toMatchObject({ onlinePct: 100, offlineMs: 0, unobservedMs: 30_000 });
});

test('an unreported service state is unobserved, while its SINR still counts', () => {
  const summary = summarize(60, () => ({ online: null }));
  expect(summary).toMatchObject({
    onlinePct: null,
    offlineMs: 0,
    unobservedMs: 60_000,
    medianSinrDb: 7,
  });
});

test('a short outage never rounds up to 100% online', () => {
  expect(summarize(3000, (second) => ({ online: second !== 5 })).onlinePct).toBe(99.9);
});

test('a test without samples has no figures', () => {
  expect(summarize(3, () => null)).toMatchObject({
    onlinePct: null,
    medianSinrDb: null,
    handoverTimesMs: null,
    unobservedMs: 3000,
  });
});

test('a handover is counted once, also when one reading has no satellite', () => {
  const satelliteIds = ['1', '1', null, '2', '2', null, '2', '3'];
  expect(
    summarize(8, (second) => ({ targetSatId: satelliteIds[second] })).handoverTimesMs,
  ).toHaveLength(2);
});

test('a change of satellite across a gap is not counted', () => {
  const summary = summarize(61, (second) =>
    second % 60 === 0 ? { targetSatId: String(second) } : null,
  );
  expect(summary.handoverTimesMs).toEqual([]);
});

test('the spans cover the whole test, whatever samples are missing', () => {
  const sample = fc.option(fc.record({ online: fc.option(fc.boolean()) }), { freq: 2 });
  fc.assert(
    fc.property(fc.array(sample, { maxLength: 80, size: 'max' }), (samples) => {
      const { spans } = summarize(samples.length, (second) => samples[second]);
      expect(sumBy(spans, ({ startMs, endMs }) => endMs - startMs)).toBe(samples.length * 1000);
    }),
  );
});
