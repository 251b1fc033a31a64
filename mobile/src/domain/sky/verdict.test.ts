import { BOSTON, buildBlockageConfig, buildSector } from '../../../../test/support/skyFixtures';
import { UNSURVEYED_SKY } from './skySurvey';
import { assessSky, getForecastNote, getVerdict } from './verdict';

const UNCHECKED_RANGES = [{ azStartDeg: 10, azEndDeg: 40 }];

test.each([
  [0.09, [], 'Good spot'],
  [0.1, [], 'Fair spot'],
  [1.99, [], 'Fair spot'],
  [2, [], 'Poor spot'],
  [0, UNCHECKED_RANGES, 'Unchecked sky'],
  [5, UNCHECKED_RANGES, 'Poor spot'],
])('timeBlockedPct %d with unchecked ranges %j is "%s"', (timeBlockedPct, ranges, expected) => {
  expect(getVerdict({ timeBlockedPct }, ranges).label).toBe(expected);
});

test('an unsurveyed sky has no figures, so it cannot read as clear', () => {
  expect(assessSky({ ...UNSURVEYED_SKY, position: BOSTON })).toMatchObject({
    blockedPct: null,
    forecast: null,
  });
});

test('a sky without a position has blockedPct but no forecast', () => {
  const sky = buildBlockageConfig({ sectors: [buildSector(350, 20, 30)] });
  expect(assessSky(sky)).toMatchObject({ blockedPct: 2.7, forecast: null });
});

test('the note warns of a larger error only beyond 70° of latitude', () => {
  expect(getForecastNote(70)).not.toContain('latitude');
  expect(getForecastNote(-71)).toContain('Beyond 70° of latitude');
});

test('a clear sky is a good spot without a position', () => {
  expect(assessSky(buildBlockageConfig()).verdict.label).toBe('Good spot');
});
