import { range } from 'es-toolkit';
import fc from 'fast-check';
import { buildTable, LOG_START_MS } from '../../../../test/support/logFixtures';
import { createViewport, findCursorRow, reduceViewport } from './logViewport';
import { getTimeRange } from './table/logTable';

const table = buildTable({ sinrDb: range(1001) });
const log = { table, range: getTimeRange(table), intervalMs: 1000 };

function applyActions(...actions) {
  return actions.reduce((state, action) => reduceViewport(log, state, action), createViewport(log));
}

function getSeconds({ range: { startMs, endMs } }) {
  return [startMs, endMs].map((timeMs) => (timeMs - LOG_START_MS) / 1000);
}

test('a pinch keeps the time between the fingers in place', () => {
  expect(getSeconds(applyActions({ type: 'zoomAt', factor: 2, fraction: 0.2 }))).toEqual([
    100, 600,
  ]);
});

test('the zoom button centres on the cursor', () => {
  const viewport = applyActions(
    { type: 'placeCursor', fraction: 0.3 },
    { type: 'zoomToCursor', factor: 10 },
  );
  expect(getSeconds(viewport)).toEqual([250, 350]);
});

test('a pan stops at the end of the log and keeps its zoom', () => {
  const viewport = applyActions({ type: 'zoomToCursor', factor: 4 }, { type: 'pan', fraction: 9 });
  expect(getSeconds(viewport)).toEqual([750, 1000]);
});

test('a step past the edge brings the next row into view', () => {
  const viewport = applyActions(
    { type: 'zoomToCursor', factor: 10 },
    { type: 'placeCursor', fraction: 1 },
    { type: 'stepCursor', direction: 1 },
  );
  expect(findCursorRow(log, viewport)).toBe(551);
});

test('an occurrence fills the middle third', () => {
  const occurrences = [{ startMs: LOG_START_MS + 200_000, endMs: LOG_START_MS + 300_000 }];
  const action = { type: 'showOccurrence', finding: { occurrences }, occurrenceIndex: 0 };
  expect(getSeconds(applyActions(action))).toEqual([100, 400]);
});

test('any gestures leave the cursor inside the range, and the range inside the log', () => {
  const action = fc.record({
    type: fc.constantFrom('pan', 'zoomAt', 'zoomToCursor', 'placeCursor', 'stepCursor'),
    fraction: fc.double({ min: -2, max: 2, noNaN: true }),
    factor: fc.double({ min: 0.01, max: 1e4, noNaN: true }),
    direction: fc.constantFrom(-1, 1),
  });
  fc.assert(
    fc.property(fc.array(action), (actions) => {
      const { range: visible, cursorMs } = applyActions(...actions);
      const timesMs = [
        log.range.startMs,
        visible.startMs,
        cursorMs,
        visible.endMs,
        log.range.endMs,
      ];
      expect(timesMs).toEqual([...timesMs].sort((first, second) => first - second));
      expect(visible.endMs - visible.startMs).toBeGreaterThan(999);
    }),
  );
});
