import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { buildReading, buildStatus } from '../../../../test/support/readingFixtures';
import { WIDGET_IDS } from '../../types/widget.types';
import { createTimeChartDrawing } from '../charts/timeChart';
import { LARGE_DIAL } from '../gauges/dial';
import { toHistoryPoint } from '../readings/historyPoints';
import { DEFAULT_LEVEL_TARGET } from '../readings/levelRule';
import { createReading } from '../readings/onlineRule';
import { createHistoryChart } from './historyCharts';
import { summarizeWidget } from './widgetSummaries';

function summarizeReading(widgetId, reading, staleAge = null) {
  const inputs = {
    reading,
    offlineReason: reading.offlineReason,
    recentPoints: [],
    levelTarget: DEFAULT_LEVEL_TARGET,
  };
  return summarizeWidget(widgetId, inputs, staleAge, LARGE_DIAL);
}

const anyValue = fc.option(
  fc.oneof(
    fc.integer({ min: -400, max: 400 }),
    fc.double({ noNaN: true, noDefaultInfinity: true }),
  ),
);
const anyReading = fc
  .record({
    sinrDb: anyValue,
    tiltDeg: anyValue,
    yawDeg: anyValue,
    azimuthDeg: anyValue,
    elevationDeg: anyValue,
    temperatureC: anyValue,
    northOffsetDeg: anyValue,
    antennas: fc.array(fc.record({ pitchDeg: anyValue, rollDeg: anyValue }), { maxLength: 2 }),
  })
  .map((values) => createReading(buildStatus(values), 'flatSingle', 0));

test.each(WIDGET_IDS)('%s shows a missing value as unknown', (widgetId) => {
  const reading = buildReading({ ...mapValues(buildStatus(), () => null), antennas: [] });

  expect(summarizeReading(widgetId, reading)).toMatchObject({ value: 'Unknown', tone: 'neutral' });
});

test.each(WIDGET_IDS)('%s is gray and shows its age when stale', (widgetId) => {
  const summary = summarizeReading(widgetId, buildReading({ temperatureC: 72 }), '2 minutes ago');

  expect(summary.caption).toBe('2 minutes ago');
  expect(JSON.stringify(summary)).not.toMatch(/"(action|good|caution|fault)"/);
});

// The native SVG parser throws on a path that contains NaN or Infinity.
test('no reported values give a drawing with a non-finite coordinate', () => {
  fc.assert(
    fc.property(anyReading, (reading) => {
      const pictures = WIDGET_IDS.map(
        (widgetId) => summarizeReading(widgetId, reading).drawing.shapes,
      );
      expect(JSON.stringify(pictures)).not.toMatch(/NaN|Infinity|null/);
    }),
  );
});

test('no reported values give a history chart with a non-finite coordinate', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...WIDGET_IDS),
      fc.array(anyReading, { maxLength: 4 }),
      (widgetId, readings) => {
        const points = readings.map((reading, index) =>
          toHistoryPoint({ ...reading, at: index * 10_000 }),
        );
        const chart = createHistoryChart(widgetId, points, 10);
        const shapes = chart
          ? createTimeChartDrawing(chart, { width: 320, height: 200 }).shapes
          : [];
        expect(JSON.stringify(shapes)).not.toMatch(/NaN|Infinity|null/);
      },
    ),
  );
});

test('the service chart shades an outage, but not unobserved time', () => {
  const points = [true, false, false, true, null, true].map((serviceRegistered, index) =>
    toHistoryPoint(buildReading({ serviceRegistered, at: index * 10_000 })),
  );

  expect(createHistoryChart('service', points, 10).bands).toEqual([
    { startMs: 10_000, endMs: 30_000, color: 'fault' },
  ]);
});
