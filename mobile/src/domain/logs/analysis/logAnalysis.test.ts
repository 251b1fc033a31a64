import { range } from 'es-toolkit';
import { buildTable, LOG_START_MS, simulateTable } from '../../../../../test/support/logFixtures';
import { runToCompletion } from '../../incrementalTask';
import { analyzeLog } from './logAnalysis';

/** Expands runs of `[value, rowCount]`. */
function expandRuns(...runs: [number, number][]) {
  return runs.flatMap(([value, rowCount]) => Array(rowCount).fill(value));
}

function listFindings(columns, intervalS = 1) {
  return runToCompletion(analyzeLog(buildTable(columns, intervalS))).findings;
}

function getRange(startS: number, endS: number) {
  return { startMs: LOG_START_MS + startS * 1000, endMs: LOG_START_MS + endS * 1000 };
}

describe('handovers', () => {
  test('each change of satellite is one, also across empty cells', () => {
    const table = buildTable({ satelliteId: [NaN, 7, 7, NaN, 7, 8, NaN, 9] });
    const { handoverTimesMs } = runToCompletion(analyzeLog(table));
    expect(handoverTimesMs).toEqual([LOG_START_MS + 5000, LOG_START_MS + 7000]);
  });

  test.each([5, 0.1, 1 / 300])('their dips are no finding at %d rows a second', (rowsPerSecond) => {
    const table = simulateTable({ durationS: 5000 / rowsPerSecond, rowsPerSecond });
    expect(runToCompletion(analyzeLog(table)).findings).toEqual([]);
  });

  test('two dips that join are no outage', () => {
    const sinrDb = expandRuns([6, 60], [-5, 7], [6, 60]);
    const satelliteId = expandRuns([1, 60], [2, 4], [3, 63]);
    expect(listFindings({ sinrDb, satelliteId })).toEqual([]);
  });
});

describe('outages', () => {
  test.each([-3, NaN])('SINR of %d for 30 seconds is one', (sinrDb) => {
    expect(listFindings({ sinrDb: expandRuns([6, 60], [sinrDb, 31], [6, 60]) })).toMatchObject([
      { kind: 'outage', title: '1 outage', occurrences: [getRange(60, 90)] },
    ]);
  });

  test('one is found while the terminal tries satellite after satellite', () => {
    const columns = { sinrDb: expandRuns([6, 30], [NaN, 60]), satelliteId: range(90) };
    expect(listFindings(columns)).toMatchObject([{ kind: 'outage' }]);
  });

  test('a log that never has an SINR is one from end to end', () => {
    expect(listFindings({ sinrDb: expandRuns([NaN, 61]) })).toMatchObject([
      { kind: 'outage', occurrences: [getRange(0, 60)] },
    ]);
  });

  test('0 dB is none', () => {
    expect(listFindings({ sinrDb: expandRuns([0, 100]) })).toEqual([]);
  });

  test('a column that is filled once a minute has none', () => {
    expect(listFindings({ sinrDb: range(600).map((row) => (row % 60 ? NaN : 6)) })).toEqual([]);
  });

  test('those in heavy rain are put down to the weak signal', () => {
    const rainLossesDb = [{ startS: 3600, durationS: 2400, peak: 12 }];
    const table = simulateTable({ durationS: 9000, rowsPerSecond: 1, rainLossesDb });
    expect(runToCompletion(analyzeLog(table)).findings).toMatchObject([
      { kind: 'outage', title: expect.stringContaining('during weak signal') },
      { kind: 'fade' },
    ]);
  });
});

describe('overheating', () => {
  test('below 50 °C is no finding', () => {
    expect(listFindings({ temperatureC: [40, 49.9, NaN] })).toEqual([]);
  });

  test.each([
    [50, 'caution'],
    [70, 'caution'],
    [70.1, 'fault'],
  ])('%d °C is a %s', (peakC, tone) => {
    expect(listFindings({ temperatureC: [40, peakC, peakC, 40] }, 60)).toMatchObject([
      { kind: 'overheating', tone, occurrences: [getRange(60, 120)] },
    ]);
  });
});

describe('the mount', () => {
  test('a lasting change of tilt and heading is one movement', () => {
    const tiltDeg = expandRuns([1, 10], [4, 10]);
    const yawDeg = expandRuns([358, 10], [3, 10]);
    expect(listFindings({ tiltDeg, yawDeg }, 10)).toMatchObject([
      {
        title: 'The mount moved',
        detail: expect.stringContaining('from 1.0° to 4.0°. Heading went from 358.0° to 3.0°.'),
        occurrences: [getRange(90, 100)],
      },
    ]);
  });

  test('several steps are described by their total', () => {
    const [{ detail }] = listFindings({ tiltDeg: expandRuns([1, 10], [3, 10], [5, 10]) }, 10);
    expect(detail).toContain('from 1.0° to 5.0°');
  });

  test('a slow sag is found', () => {
    const tiltDeg = range(1000).map((row) => row * 0.002);
    expect(listFindings({ tiltDeg }, 10)).toMatchObject([{ kind: 'mountShift' }]);
  });

  test.each([
    ['a gust', { tiltDeg: expandRuns([1, 100], [4, 15], [1, 100]) }],
    ['a deliberate pitch', { tiltDeg: expandRuns([9.6, 200]) }],
    ['a value at start-up', { yawDeg: expandRuns([0, 10], [181, 200]) }],
    ['a heading that drifts across north', { yawDeg: expandRuns([359.7, 100], [0.3, 100]) }],
  ])('%s is no movement', (_name, columns) => {
    expect(listFindings(columns)).toEqual([]);
  });
});
