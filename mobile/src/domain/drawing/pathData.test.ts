import fc from 'fast-check';
import { createSectorArbitrary } from '../../../../test/support/skyFixtures';
import { createTimeChartDrawing } from '../charts/timeChart';
import { indexTimeSeries } from '../charts/timeSeries';
import { runToCompletion } from '../incrementalTask';
import { drawSkyChart } from '../sky/skyChart';

// Android's path parser crashes the app on NaN, on a missing operand and on a first command other
// than M. A browser draws what it can.
const PATH_DATA_PATTERN = /^(?=M)(?:[MLHVA]-?\d[-\d. ]*|Z)+$/i;

function listMalformedPaths({ shapes }) {
  return shapes.filter(({ kind, d }) => kind === 'path' && !PATH_DATA_PATTERN.test(d));
}

test('a sky chart has well-formed paths for any sectors and latitude', () => {
  const anySky = fc.record({
    sectors: fc.array(createSectorArbitrary(10), { maxLength: 4 }),
    uncheckedRanges: fc.array(createSectorArbitrary(), { maxLength: 2 }),
    position: fc.record({ latitudeDeg: fc.constantFrom(-90, 0, 42, 90) }),
  });

  fc.assert(
    fc.property(anySky, fc.nat(359), (sky, headingDeg) => {
      expect(listMalformedPaths(drawSkyChart(sky, { frame: 'yaw', headingDeg }))).toEqual([]);
    }),
  );
});

test('a time chart has well-formed paths for any gaps and visible range', () => {
  const anySample = fc.record({
    timeMs: fc.nat(40).map((seconds) => seconds * 1000),
    value: fc.option(fc.nat(359), { nil: NaN }),
  });
  const anyRange = fc
    .tuple(fc.nat(80), fc.nat(80))
    .map(([start, length]) => ({ startMs: start * 500, endMs: (start + length) * 500 }));

  fc.assert(
    fc.property(
      fc.array(anySample, { size: 'medium' }),
      anyRange,
      fc.boolean(),
      (samples, range, isBearing) => {
        const timesMs = samples.map(({ timeMs }) => timeMs).sort((first, second) => first - second);
        const values = samples.map(({ value }) => value);
        const series = runToCompletion(
          indexTimeSeries(timesMs, values, { maxGapMs: 3000, isBearing }),
        );
        const spec = { range, primary: { label: 'SINR', unit: 'dB', color: 'action', series } };

        const drawing = createTimeChartDrawing(spec, { width: 360, height: 220 });

        expect(listMalformedPaths(drawing)).toEqual([]);
      },
    ),
  );
});
