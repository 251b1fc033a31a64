import fc from 'fast-check';
import { buildTable, listColumns } from '../../../../test/support/logFixtures';
import { runToCompletion } from '../incrementalTask';
import { joinLogs } from './logJoining';
import { sliceTable } from './table/logTable';

function joinTables(...tables) {
  return runToCompletion(joinLogs(tables.map((table) => ({ table, headings: {}, issues: [] }))));
}

test('rows that two files share are kept once, and counted', () => {
  const table = buildTable({ sinrDb: [1, NaN, 3, 4] });
  const joined = joinTables(sliceTable(table, 1, 4), sliceTable(table, 0, 3));
  expect(joined).toMatchObject({ table, overlapRowCount: 2 });
});

test('a column that one file lacks is a gap in its rows', () => {
  const { table } = joinTables(
    buildTable({ sinrDb: [4] }),
    sliceTable(buildTable({ tiltDeg: [1, 2] }), 1, 2),
  );
  expect(listColumns(table)).toEqual({ timeS: [0, 1], sinrDb: [4, NaN], tiltDeg: [NaN, 2] });
});

test('interleaved files sort by time, and each value stays with its time', () => {
  const files = fc.array(fc.array(fc.nat(200), { minLength: 1 }), { minLength: 1 });
  const createTable = (times) => ({
    timesMs: Float64Array.from(times),
    channels: { sinrDb: Float32Array.from(times) },
  });
  fc.assert(
    fc.property(files, (timeLists) => {
      const expectedTimes = [...new Set(timeLists.flat())].sort((first, second) => first - second);
      expect(joinTables(...timeLists.map(createTable)).table).toEqual(createTable(expectedTimes));
    }),
  );
});
