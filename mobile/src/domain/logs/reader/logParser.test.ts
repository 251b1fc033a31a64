import { mapValues, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import Papa from 'papaparse';
import {
  createByteSource,
  listColumns,
  LOG_START_MS,
  readLogLines,
} from '../../../../../test/support/logFixtures';
import { readLog } from '../../../services/logs/logReader.service';
import { describeIssue } from './readIssues';

const [T0, T1, T2] = [0, 1, 2].map((second) => `2025-03-14T13:00:0${second}Z`);
const JSON_CELL = '{"PARAMS":{"STATUS":"Fine","SCORE":98.5}}';

async function readColumns(...lines: string[]) {
  const { table, issues } = await readLogLines(...lines);
  return { ...listColumns(table), notes: issues.map(describeIssue) };
}

describe('values', () => {
  test.each(['', ' ', 'NaN', 'n/a', 'null', '-100', '-100.00'])('%j is a gap', async (cell) => {
    const columns = await readColumns('time,sinr', `${T0},${cell}`, `${T1},4`);
    expect(columns).toEqual({ timeS: [0, 1], sinrDb: [NaN, 4], notes: [] });
  });

  test.each([
    ['0', 0],
    ['0,0', 0],
    ['-3,25', -3.25],
    ['−3.25', -3.25],
    ['(3.25)', -3.25],
    ['4.5 dB', 4.5],
    ['4.5E+00', 4.5],
  ])('%j is %d', async (cell, expected) => {
    expect((await readColumns('time;sinr', `${T0};${cell}`)).sinrDb).toEqual([expected]);
  });

  test.each(['#REF!', 'Infinity', '-999'])('%j is a gap that is reported', async (cell) => {
    expect(await readColumns('time,sinr', `${T0},4`, `${T1},${cell}`)).toMatchObject({
      sinrDb: [4, NaN],
      notes: [`1 value left out: not a possible number (line 3: “${cell}”).`],
    });
  });

  test('a signed heading is wrapped into 0 to 360', async () => {
    expect((await readColumns('TIMESTAMP,A0_TRUE_NORTH', `${T0},-90.5`)).yawDeg).toEqual([269.5]);
  });

  test('tilt follows from roll and pitch, and is a gap without both', async () => {
    const columns = await readColumns('TIMESTAMP,A0_ROLL,A0_PITCH', `${T0},45,-45`, `${T1},,3`);
    expect(columns.tiltDeg).toEqual([60, NaN]);
  });

  test.each([[['time,Temp (°F)']], [['time,Temp', ',°F']]])('%j is converted', async (header) => {
    expect((await readColumns(...header, `${T0},122`)).temperatureC).toEqual([50]);
  });
});

describe('headings', () => {
  test('a zone in the time’s heading applies to the times that have none', async () => {
    const columns = await readColumns('Time (UTC+2),sinr', '2025-03-14 15:00:00,1', `${T1},2`);
    expect(columns.timeS).toEqual([0, 1]);
  });

  test('a last word that ends like a unit converts nothing', async () => {
    expect((await readColumns('time,SINR downlink', `${T0},4`)).sinrDb).toEqual([4]);
  });

  test('one that mentions a value but is not understood is reported', async () => {
    expect((await readColumns('time,sinr,Shed temp', `${T0},1,20`)).notes).toEqual([
      expect.stringMatching(/^1 column left out.*“Shed temp”/),
    ]);
  });

  test('an SINR column with no value is kept, since it means no signal', async () => {
    expect((await readColumns('time,sinr,tilt', `${T0},-100,1`)).sinrDb).toEqual([NaN]);
  });
});

describe('layouts', () => {
  test.each([
    ['unquoted JSON last', ['time,sinr,params', `${T0},1,${JSON_CELL}`, `${T1},2,${JSON_CELL}`]],
    ['unquoted JSON first', ['params,time,sinr', `${JSON_CELL},${T0},1`, `${JSON_CELL},${T1},2`]],
    ['two quoted JSON cells', ['time,a,sinr,b', `${T0},"{}",1,"{}"`, `${T1},"{""a"":1}",2,"{}"`]],
    ['rows quoted whole', ['time,sinr,params', `"${T0},1,{""a"":1}"`, `"${T1},2,{""a"":1}"`]],
    ['a byte order mark', ['\ufefftime,sinr', `${T0},1`, `${T1},2`]],
    ['title and blank rows', ['Site 4, roof', '', 'time,sinr', `${T0},1`, ',', `${T1},2`, ' ']],
    ['a repeated header', ['time,sinr', `${T0},1`, 'time,sinr', `${T1},2`]],
    ['a second header with other columns', ['time,sinr', `${T0},1`, 'sinr;time', `2;${T1}`]],
    ['date and time apart', ['Date,Time,SINR', '14.03.2025,13:00:00,1', '14.03.2025,13:00:01,2']],
    ['a line break in a first cell', ['note,time,sinr', '"a', 'b', `c",${T0},1`, `,${T1},2`]],
    ['a line break in a last cell', ['time,sinr,note', `${T0},1,"a`, 'b"', `${T1},2,`]],
    ['a quote that never closes', ['time,sinr,note', `${T0},1,"a`, `${T1},2,b`]],
    ['an inch mark in every row', ['time,note,sinr', `${T0},2" pole,1`, `${T1},2" pole,2`]],
  ])('reads %s', async (_name, lines) => {
    expect(await readColumns(...lines)).toEqual({ timeS: [0, 1], sinrDb: [1, 2], notes: [] });
  });

  const fields = ['time', 'sinrDb', 'tiltDeg', 'temperatureC'];
  const value = fc.integer({ min: -999, max: 999 }).map((hundredths) => hundredths / 100);
  const rows = fc.uniqueArray(
    fc.record({ timeS: fc.nat(1e6), sinrDb: value, tiltDeg: value, temperatureC: value }),
    { minLength: 1, selector: ({ timeS }) => timeS },
  );
  const dialect = fc.record({
    columns: fc.shuffledSubarray(fields, { minLength: fields.length }),
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    decimalMark: fc.constantFrom('.', ','),
    formatTime: fc.constantFrom(
      (timeMs) => new Date(timeMs).toISOString(),
      (timeMs) => timeMs / 1000,
      String,
    ),
  });

  test('reads the same values in any dialect, column order and row order', () =>
    fc.assert(
      fc.asyncProperty(rows, dialect, async (records, { decimalMark, formatTime, ...config }) => {
        const cells = records.map(({ timeS, ...values }) => ({
          time: formatTime(LOG_START_MS + timeS * 1000),
          ...mapValues(values, (number) => String(number).replace('.', decimalMark)),
        }));
        const sortedRecords = sortBy(records, ['timeS']);
        const expected = mapValues(records[0], (_, key) => sortedRecords.map((row) => row[key]));
        expect(await readColumns(Papa.unparse(cells, config))).toEqual({ ...expected, notes: [] });
      }),
    ));
});

describe('skipped rows', () => {
  test.each([
    [`${T1},5`, 'cut off, or fewer cells than headings (line 3)'],
    [`${T1},5,5,1,5`, 'more cells than headings (line 3)'],
    ['Total,5,1', 'no readable date and time (line 3: “Total”)'],
    [
      '1970-01-01 00:00,5,1',
      'dated before the terminal’s clock was set (line 3: “1970-01-01 00:00”)',
    ],
    [`${T0},4,1`, 'exact copy of another row'],
  ])('%j is skipped as %s', async (line, reason) => {
    expect(await readColumns('time,sinr,tilt', `${T0},4,1`, line, `${T2},6,1`)).toMatchObject({
      sinrDb: [4, 6],
      notes: [`1 row skipped: ${reason}.`],
    });
  });

  test('rows with one time and different values are all kept, in file order', async () => {
    expect((await readColumns('time,sinr', `${T0},5`, `${T0},4`)).sinrDb).toEqual([5, 4]);
  });

  test.each([
    ['4', 4],
    ['42', 5],
  ])('a file that ends in %j after rows of 41.5 has %d rows', async (lastCell, rowCount) => {
    const rows = [0, 1, 2, 3].map((second) => `174195720${second},41.5\n`).join('');
    const { table } = await readLog(createByteSource(`t,temp\n${rows}1741957204,${lastCell}`));
    expect(table.timesMs).toHaveLength(rowCount);
  });
});
