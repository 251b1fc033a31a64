import { range } from 'es-toolkit';
import { simulateTable } from '../../../../../test/support/logFixtures';
import { runToCompletion } from '../../incrementalTask';
import { coversDegree } from '../../sky/azimuthRanges';
import { analyzeLog } from './logAnalysis';

const HALF_DAY = {
  durationS: 12 * 3600,
  rowsPerSecond: 1 / 3,
  noiseDb: 1,
  rainLossesDb: [
    { startS: 7000, durationS: 4000, peak: 12 },
    { startS: 30_000, durationS: 1500, peak: 6 },
  ],
};

function createObstruction(azStartDeg: number, azEndDeg: number, elMaxDeg: number, lossDb = 15) {
  return { azStartDeg, azEndDeg, elMaxDeg, lossDb };
}

function findSectors(table) {
  return runToCompletion(analyzeLog(table)).suspectedSectors.map(({ sector }) => sector);
}

function calculateAzimuthIou(first, second) {
  const coverCounts = range(360).map(
    (degree) => Number(coversDegree(first, degree)) + Number(coversDegree(second, degree)),
  );
  return coverCounts.filter((count) => count === 2).length / coverCounts.filter(Boolean).length;
}

test.each([
  ['a wall to the east', 42, createObstruction(60, 130, 66)],
  ['a tower across north', 0, createObstruction(335, 30, 76)],
  ['a tree that only weakens the signal', -34, createObstruction(220, 265, 68, 6)],
  ['a building that hides it completely', 60, createObstruction(150, 280, 78, 30)],
])('finds %s at latitude %d in half a day with rain', (_name, latitudeDeg, obstruction) => {
  const obstructions = [obstruction];
  const sectors = findSectors(simulateTable({ ...HALF_DAY, latitudeDeg, obstructions }));
  expect(sectors).toHaveLength(1);
  expect(calculateAzimuthIou(sectors, obstructions)).toBeGreaterThanOrEqual(0.7);
  expect(Math.abs(sectors[0].elMaxDeg - obstruction.elMaxDeg)).toBeLessThanOrEqual(5);
});

test('does not bridge the clear sky between two obstructions', () => {
  const obstructions = [createObstruction(80, 146, 70), createObstruction(260, 326, 72)];
  const sectors = findSectors(simulateTable({ ...HALF_DAY, obstructions }));
  expect(calculateAzimuthIou(sectors, obstructions)).toBeGreaterThanOrEqual(0.9);
});

test.each([0, 42, -55])('proposes none for a clear sky with rain at latitude %d', (latitudeDeg) => {
  expect(findSectors(simulateTable({ ...HALF_DAY, latitudeDeg }))).toEqual([]);
});

test('proposes none for a sudden loss in a short log', () => {
  const table = simulateTable({ durationS: 4500, rowsPerSecond: 1 });
  table.channels.sinrDb.fill(-6, 1500, 2700);
  expect(findSectors(table)).toEqual([]);
});

describe('with an obstruction to the west', () => {
  const obstructions = [createObstruction(240, 300, 72)];
  const table = simulateTable({ durationS: 5 * 3600, rowsPerSecond: 0.5, obstructions });
  const { findings, skyCells } = runToCompletion(analyzeLog(table));

  test('every outage is put down to it', () => {
    expect(findings).toMatchObject([{ title: expect.stringMatching(/^\d+ outages to the west$/) }]);
  });

  test('exactly the cells behind it are drawn as lost', () => {
    const hiddenCells = skyCells.filter(
      ({ azimuthDeg, elevationDeg }) => coversDegree(obstructions, azimuthDeg) && elevationDeg < 72,
    );
    expect(hiddenCells.length).toBeGreaterThan(20);
    expect(skyCells.filter(({ level }) => level === 'lost')).toEqual(hiddenCells);
  });
});
