import { range } from 'es-toolkit';
import fc from 'fast-check';
import { runToCompletion } from '../incrementalTask';
import { createTimeChartDrawing, getPlotBounds } from './timeChart';
import { createTimeSeries, indexTimeSeries } from './timeSeries';

const SIZE = { width: 360, height: 220 };
const BOUNDS = getPlotBounds(SIZE, false);
const PLOT_HEIGHT = BOUNDS.bottom - BOUNDS.top;

/** One sample a second. */
function createLine(values: number[], isBearing = false) {
  const timesMs = values.map((_, index) => index * 1000);
  const series = runToCompletion(indexTimeSeries(timesMs, values, { maxGapMs: 3000, isBearing }));
  return { label: 'SINR', unit: 'dB', color: 'action', series };
}

function drawChart(primary, spec = {}) {
  const fullRange = { startMs: 0, endMs: primary.series.timesMs.at(-1) };
  return createTimeChartDrawing({ range: fullRange, primary, ...spec }, SIZE);
}

/** The points of each unbroken part of the line. */
function listStrokes({ shapes }) {
  const paths = shapes.filter(({ kind, stroke }) => kind === 'path' && stroke === 'action');
  return paths
    .flatMap(({ d }) => d.split('M').slice(1))
    .map((part) => part.split('L').map((point) => point.split(' ').map(parseFloat)));
}

function getLargestStep(drawing) {
  const steps = listStrokes(drawing).flatMap((points) =>
    points.slice(1).map(([, y], index) => Math.abs(y - points[index][1])),
  );
  return Math.max(...steps);
}

function listLabels({ shapes }) {
  return shapes.filter(({ kind }) => kind === 'text').map(({ text }) => text);
}

test('a missing value breaks the line and is not drawn as zero', () => {
  const drawing = drawChart(createLine([5, 6, NaN, 7, 8]));
  expect(listStrokes(drawing).map((points) => points.length)).toEqual([2, 2]);
  expect(drawing.description).toContain('from 5.0 to 8.0 dB');
});

test('a real zero is drawn', () => {
  expect(listStrokes(drawChart(createLine([5, 0, 7])))[0][1][1]).toBe(BOUNDS.bottom);
});

test('a break in logging breaks the line', () => {
  const samples = [0, 1000, 9000, 10_000].map((at) => ({ at }));
  const series = createTimeSeries(samples, () => 5, { maxGapMs: 3000 });
  expect(listStrokes(drawChart({ ...createLine([]), series }))).toHaveLength(2);
});

test('a single sample is a dot in the middle', () => {
  const [[[x]]] = listStrokes(drawChart(createLine([5])));
  expect(x).toBe((BOUNDS.left + BOUNDS.right) / 2);
});

test('a range between two samples shows the line that joins them', () => {
  const drawing = drawChart(createLine([0, 10, 20]), { range: { startMs: 500, endMs: 1500 } });
  expect(drawing.description).toContain('from 5.0 to 15.0 dB');
});

test('a one-sample dip is drawn at its time, however many samples there are', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 20_000 }), fc.nat(), (length, position) => {
      const dipIndex = position % length;
      const { shapes } = drawChart(createLine(Array(length).fill(6).with(dipIndex, 0)));
      const pathData = shapes.map(({ d = '' }) => d).join('');
      const [, x] = new RegExp(`[ML]([\\d.]+) ${BOUNDS.bottom}\\.0`).exec(pathData);
      const expectedX = BOUNDS.left + (dipIndex / (length - 1)) * (BOUNDS.right - BOUNDS.left);
      expect(Math.abs(Number(x) - expectedX)).toBeLessThan(2);
    }),
    { numRuns: 30, examples: [[1000, 501]] },
  );
});

describe('bearings', () => {
  test('a heading around north is drawn on an axis that passes through 0', () => {
    const drawing = drawChart({ ...createLine([358, 359, 0, 1, 2], true), minSpan: 20 });
    expect(listLabels(drawing)).toEqual(expect.arrayContaining(['355', '0', '5']));
    expect(getLargestStep(drawing)).toBeLessThan(PLOT_HEIGHT / 10);
  });

  test.each([7, -7])('turns of %d° a sample draw no line across the chart', (stepDeg) => {
    const bearingsDeg = range(150).map((index) => (3610 + index * stepDeg) % 360);
    expect(getLargestStep(drawChart(createLine(bearingsDeg, true)))).toBeLessThan(PLOT_HEIGHT / 10);
  });
});

test('both axes name their unit, and the time axis its zone', () => {
  const secondary = { ...createLine([180, 181], true), label: 'Heading', unit: '°' };
  expect(listLabels(drawChart(createLine([5, 6]), { secondary }))).toEqual(
    expect.arrayContaining(['SINR (dB)', 'Heading (°)', expect.stringMatching(/UTC[+-]\d\d:\d\d/)]),
  );
});

test('only the markers inside the range are drawn', () => {
  const { shapes } = drawChart(createLine([5, 6, 7]), { markersMs: [-1, 1000, 2001] });
  const { d } = shapes.find(({ kind, stroke }) => kind === 'path' && stroke === 'outline');
  expect(d.match(/M[\d.]+/g)).toEqual([`M${(BOUNDS.left + BOUNDS.right) / 2}.0`]);
});
