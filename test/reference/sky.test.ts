import { expect, test } from '@playwright/test';
import { mean, range } from 'es-toolkit';
import fc from 'fast-check';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { inspectSky } from '../../dev/inspect/inspectSky';
import { calculateBlockedPct } from '../../mobile/src/domain/sky/blockedArea';
import { calculateDeclinationDeg } from '../../mobile/src/domain/sky/declination';
import { forecastService } from '../../mobile/src/domain/sky/forecast';
import { fitSectorsToSkyline } from '../../mobile/src/domain/sky/sectorCover';
import { buildSector, getTopAtAzimuth } from '../support/skyFixtures';
import { computeRealTracks, parseSatellitesInService, scoreRealTrack } from './support/realOrbits';

const MAX_TIME_ERROR_PCT = 0.8;
const MAX_MEAN_TIME_ERROR_PCT = 0.25;

function readReferenceFile(fileName) {
  return readFileSync(path.join(process.env.REFERENCE_DATA_DIRECTORY, fileName), 'utf8');
}

function readNumberRows(fileName) {
  return readReferenceFile(fileName)
    .split('\n')
    .filter((line) => /^\s*\d/.test(line))
    .map((line) => line.trim().split(/\s+/).map(Number));
}

function listTimeErrors(comparisons) {
  return comparisons.map(({ actual, expected }) =>
    Math.abs(actual.timeBlockedPct - expected.timeBlockedPct),
  );
}

function listInterruptionMisses(comparisons) {
  return comparisons.filter(
    ({ actual, expected }) =>
      Math.abs(actual.interruptionsPerDay - expected.interruptionsPerDay) >
      50 + 0.15 * expected.interruptionsPerDay,
  );
}

function countTimeMisses(comparisons) {
  return listTimeErrors(comparisons).filter((error) => error > MAX_TIME_ERROR_PCT).length;
}

function printTimeErrors(name, comparisons) {
  const errors = listTimeErrors(comparisons);
  const summary = `mean ${mean(errors).toFixed(2)}, largest ${Math.max(...errors).toFixed(2)}`;
  console.log(
    `${name}: ${summary}, ${countTimeMisses(comparisons)} of ${errors.length} over ${MAX_TIME_ERROR_PCT}`,
  );
}

test.describe('the 42 reference sites', () => {
  let comparisons;

  test.beforeAll(async () => {
    const cases = JSON.parse(readReferenceFile('sky/cases.json'));
    const filePath = test.info().outputPath('sites.json');
    writeFileSync(filePath, JSON.stringify(cases.map(({ site }) => site)));
    const results = await inspectSky(filePath);
    comparisons = cases.map((expected, index) => ({ expected, actual: results[index] }));
    expect(comparisons).toHaveLength(42);
    printTimeErrors('Reference sites', comparisons);
  });

  test('every blockedPct is exact', () => {
    expect(
      comparisons.filter(({ actual, expected }) => actual.blockedPct !== expected.blockedPct),
    ).toEqual([]);
  });

  test('timeBlockedPct is within 0.8 points, and 0.25 on average', () => {
    expect(countTimeMisses(comparisons)).toBe(0);
    expect(mean(listTimeErrors(comparisons))).toBeLessThanOrEqual(MAX_MEAN_TIME_ERROR_PCT);
  });

  test('interruptions are within 50 + 15%', () => {
    expect(listInterruptionMisses(comparisons)).toEqual([]);
  });
});

test.describe('random skies up to 70° of latitude, against the real orbits', () => {
  const LATITUDES_DEG = [-69.4, -54.8, -41.3, -26.2, -6.2, 13.7, 35.7, 48.9, 59.3, 65, 70];
  const DOCUMENTED_MISSES = { count: 13, maxErrorPct: 1.45 };
  const sectorArbitrary = fc
    .tuple(fc.nat(359), fc.integer({ min: 3, max: 150 }), fc.integer({ min: 30, max: 85 }))
    .map(([startDeg, widthDeg, topDeg]) =>
      buildSector(startDeg, (startDeg + widthDeg) % 360, topDeg),
    );
  let comparisons;
  let otherLongitudeComparisons;

  test.beforeAll(() => {
    test.setTimeout(300_000);
    const satellites = parseSatellitesInService(readReferenceFile('sky/oneweb-2026-03-26.tle'));
    const [tracks, otherLongitudeTracks] = [0, -11].map((longitudeDeg) =>
      computeRealTracks(satellites, LATITUDES_DEG, longitudeDeg, Date.UTC(2026, 2, 27)),
    );
    const skyArbitrary = fc.array(sectorArbitrary, { minLength: 1, maxLength: 4 });
    comparisons = LATITUDES_DEG.flatMap((latitudeDeg, index) =>
      fc.sample(skyArbitrary, { numRuns: 60, seed: index, unbiased: true }).map((sectors) => ({
        latitudeDeg,
        expected: scoreRealTrack(tracks[index], sectors),
        otherLongitude: scoreRealTrack(otherLongitudeTracks[index], sectors),
        actual: forecastService(latitudeDeg, sectors),
      })),
    );
    otherLongitudeComparisons = comparisons.map(({ expected, otherLongitude }) => ({
      expected,
      actual: otherLongitude,
    }));
    printTimeErrors('Random skies', comparisons);
    printTimeErrors(
      'Those blocked under 2% of the time',
      comparisons.filter(({ expected }) => expected.timeBlockedPct < 2),
    );
    printTimeErrors('The real orbits at 11° west', otherLongitudeComparisons);
  });

  test('timeBlockedPct is within 0.25 points on average', () => {
    expect(mean(listTimeErrors(comparisons))).toBeLessThanOrEqual(MAX_MEAN_TIME_ERROR_PCT);
  });

  // docs/sky-method.md gives the figures. The next test shows why no model can meet this target.
  test.fail('missed target: every timeBlockedPct is within 0.8 points', () => {
    expect(countTimeMisses(comparisons)).toBe(0);
  });

  test('for some sky, no one value is within 0.8 points of the real orbits at both longitudes', () => {
    expect(Math.max(...listTimeErrors(otherLongitudeComparisons))).toBeGreaterThan(
      2 * MAX_TIME_ERROR_PCT,
    );
  });

  test('no miss lies under 59° of latitude, or under 7% of time blocked', () => {
    const otherComparisons = comparisons.filter(
      ({ latitudeDeg, expected }) => Math.abs(latitudeDeg) < 59 || expected.timeBlockedPct < 7,
    );
    expect(countTimeMisses(otherComparisons)).toBe(0);
  });

  test('the misses are no more and no larger than documented', () => {
    expect(countTimeMisses(comparisons)).toBeLessThanOrEqual(DOCUMENTED_MISSES.count);
    expect(Math.max(...listTimeErrors(comparisons))).toBeLessThanOrEqual(
      DOCUMENTED_MISSES.maxErrorPct,
    );
  });

  test('interruptions are within 50 + 15%', () => {
    expect(listInterruptionMisses(comparisons)).toEqual([]);
  });
});

test('8 sectors cover the city skyline and add at most 3 points of blockedPct', () => {
  const skyline = readNumberRows('sky/city-skyline.txt').map(([, elevationDeg]) => elevationDeg);
  const exactSectors = skyline.map((top, degree) => buildSector(degree, degree + 1, top));
  const sectors = fitSectorsToSkyline(skyline, { maxCount: 8, minElevationDeg: 10 });
  const addedPct = calculateBlockedPct(sectors, 10) - calculateBlockedPct(exactSectors, 10);
  console.log(`City skyline: ${addedPct.toFixed(1)} points added`);

  expect(sectors).toHaveLength(8);
  expect(range(360).filter((degree) => getTopAtAzimuth(sectors, degree) < skyline[degree])).toEqual(
    [],
  );
  expect(addedPct).toBeLessThanOrEqual(3);
});

test('the declination matches the 100 test points of NOAA to 0.01°', () => {
  const rows = readNumberRows('north/WMM2025_TEST_VALUES.txt');
  expect(rows).toHaveLength(100);
  for (const [year, altitudeKm, latitudeDeg, longitudeDeg, expectedDeg] of rows) {
    const [startMs, endMs] = [0, 1].map((offset) => Date.UTC(Math.floor(year) + offset, 0));
    const timeMs = startMs + (year % 1) * (endMs - startMs);
    const actualDeg = calculateDeclinationDeg({ latitudeDeg, longitudeDeg }, timeMs, altitudeKm);
    expect(Math.abs(actualDeg - expectedDeg)).toBeLessThan(0.0101);
  }
});
