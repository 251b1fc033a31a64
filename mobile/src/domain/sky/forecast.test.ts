import { mean, range, sum } from 'es-toolkit';
import fc from 'fast-check';
import { buildSector, createSectorArbitrary } from '../../../../test/support/skyFixtures';
import { getServingSatellite } from './constellation';
import {
  AZIMUTH_UNITS_PER_DEGREE,
  ELEVATION_UNITS_PER_DEGREE,
  getDayTrack,
  TRACK_SAMPLE_COUNT,
  TRACK_STEP_S,
} from './dayTrack';
import { forecastService } from './forecast';

const LATITUDE_DEG = 42;
const sectorsArbitrary = fc.array(createSectorArbitrary(10), { maxLength: 6 });

test('a wall to the east costs over four times as much as the same wall to the north', () => {
  const north = forecastService(LATITUDE_DEG, [buildSector(315, 45, 65)]);
  const east = forecastService(LATITUDE_DEG, [buildSector(45, 135, 65)]);
  expect(north.timeBlockedPct).toBeGreaterThan(0);
  expect(east.timeBlockedPct).toBeGreaterThan(4 * north.timeBlockedPct);
});

test.each([-90, -33.9, 0, 70, 90])('a ring of 40° costs nothing at latitude %d', (latitudeDeg) => {
  expect(forecastService(latitudeDeg, [buildSector(0, 360, 40)])).toMatchObject({
    timeBlockedPct: 0,
    interruptionsPerDay: 0,
  });
});

test('a covered dome is one interruption that lasts the day', () => {
  expect(forecastService(LATITUDE_DEG, [buildSector(0, 360, 90)])).toMatchObject({
    timeBlockedPct: 100,
    blockedMinutesPerDay: 1440,
    interruptionsPerDay: 1,
  });
});

test('the costs of the sectors add up to the total', () => {
  fc.assert(
    fc.property(sectorsArbitrary, (sectors) => {
      const forecast = forecastService(LATITUDE_DEG, sectors);
      expect(sum(forecast.sectorMinutesPerDay)).toBeCloseTo(forecast.blockedMinutesPerDay, 6);
    }),
  );
});

test('a sector behind a taller one costs nothing', () => {
  const sectors = [buildSector(60, 120, 65), buildSector(45, 135, 70)];
  expect(forecastService(LATITUDE_DEG, sectors).sectorMinutesPerDay[0]).toBe(0);
});

test('a further sector never lowers the time blocked', () => {
  fc.assert(
    fc.property(sectorsArbitrary, createSectorArbitrary(10), (sectors, addedSector) => {
      expect(
        forecastService(LATITUDE_DEG, [...sectors, addedSector]).timeBlockedPct,
      ).toBeGreaterThanOrEqual(forecastService(LATITUDE_DEG, sectors).timeBlockedPct);
    }),
  );
});

test('the day track follows the satellite that a search at every step finds', () => {
  const { elevations } = getDayTrack(LATITUDE_DEG);
  const deviatingIndexes = range(TRACK_SAMPLE_COUNT).filter((index) => {
    const { elevationDeg } = getServingSatellite(LATITUDE_DEG, index * TRACK_STEP_S);
    return Math.abs(elevations[index] / ELEVATION_UNITS_PER_DEGREE - elevationDeg) > 0.01;
  });
  expect(deviatingIndexes).toEqual([]);
});

test('at a handover the two satellites are equally high, on average', () => {
  const { azimuths, elevations, handoverIndexes } = getDayTrack(LATITUDE_DEG);
  const northwardStepsDeg = handoverIndexes.map((index) => {
    const isNorth = Math.abs(azimuths[index] / AZIMUTH_UNITS_PER_DEGREE - 180) > 90;
    const stepDeg = (elevations[index] - elevations[index - 1]) / ELEVATION_UNITS_PER_DEGREE;
    return isNorth ? stepDeg : -stepDeg;
  });
  expect(Math.abs(mean(northwardStepsDeg))).toBeLessThan(0.1);
});
