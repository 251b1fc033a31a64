import { buildTable, createByteSource, LOG_START_MS } from '../../../../test/support/logFixtures';
import { readLog } from '../../services/logs/logReader.service';
import { runToCompletion } from '../incrementalTask';
import { encodeCsv } from './csvExport';
import { getTimeRange } from './table/logTable';

test('writes the rows of the range, with an empty cell for a gap', () => {
  const table = buildTable({ sinrDb: [1, 3.69, NaN, 4], tiltDeg: [1, 1, 0, 1] });
  const range = { startMs: LOG_START_MS + 500, endMs: LOG_START_MS + 2000 };
  expect(new TextDecoder().decode(runToCompletion(encodeCsv(table, range)))).toBe(
    'time,sinrDb,tiltDeg\r\n2025-03-14T13:00:01.000Z,3.69,1\r\n2025-03-14T13:00:02.000Z,,0\r\n',
  );
});

test('an export of every channel reads back as the same table', async () => {
  const table = buildTable({
    sinrDb: [-3.25, NaN],
    yawDeg: [359.999, 0],
    tiltDeg: [9.599, 0.001],
    temperatureC: [-12.5, 70],
    azimuthDeg: [285.212, 1],
    elevationDeg: [53.404, 90],
    satelliteId: [406, 1_234_567],
  });
  const bytes = runToCompletion(encodeCsv(table, getTimeRange(table)));
  expect((await readLog(createByteSource(bytes))).table).toEqual(table);
});

test('refuses a range with no rows', () => {
  const task = encodeCsv(buildTable({ sinrDb: [1] }), { startMs: 0, endMs: 1000 });
  expect(() => runToCompletion(task)).toThrow('no rows');
});
