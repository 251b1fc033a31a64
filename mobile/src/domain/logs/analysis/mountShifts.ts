import { maxBy, meanBy, medianBy } from 'es-toolkit';
import type { TimeRange, TimeSeries } from '../../../types/chart.types';
import type { LogFinding, LogAnalysis } from '../../../types/logAnalysis.types';
import { getSeparationDeg } from '../../angles';
import { formatBearing } from '../../format/coordinates';
import { formatDegrees } from '../../format/units';
import { forEachIndex, type IncrementalTask } from '../../incrementalTask';

const MIN_SHIFT_DEG = { tilt: 1, heading: 2 };
const SAMPLE_INTERVAL_MS = 5000;
/** An angle counts as a position once it has held for this long, and for this many samples. */
const MIN_HOLD_MS = 30_000;
const MIN_HOLD_SAMPLES = 3;

interface AngleSample {
  timeMs: number;
  angleDeg: number;
}

/** From the last sample at the old angle to the first at the new one. */
interface Shift extends TimeRange {
  fromDeg: number;
  toDeg: number;
}

/** Compares each angle that holds steady with the last position, so transients are ignored. */
function* findShifts(series: TimeSeries, minShiftDeg: number): IncrementalTask<Shift[]> {
  const { timesMs, index: extentIndex } = series;
  const shifts: Shift[] = [];
  let position: AngleSample | null = null;
  let hold: AngleSample[] = [];

  function addSample(sample: AngleSample): void {
    const isNear = ({ angleDeg }: AngleSample): boolean =>
      getSeparationDeg(angleDeg, sample.angleDeg) < minShiftDeg;
    if (position && isNear(position)) {
      position.timeMs = sample.timeMs;
      hold = [];
      return;
    }
    const holdDeg = meanBy(hold, ({ angleDeg }) => angleDeg);
    hold = isNear({ ...sample, angleDeg: holdDeg }) ? [...hold, sample] : [sample];
    const holdStartMs = (hold[0] ?? sample).timeMs;
    if (hold.length >= MIN_HOLD_SAMPLES && sample.timeMs - holdStartMs >= MIN_HOLD_MS) {
      const toDeg = medianBy(hold, ({ angleDeg }) => angleDeg);
      if (position) {
        const { timeMs: startMs, angleDeg: fromDeg } = position;
        shifts.push({ startMs, endMs: holdStartMs, fromDeg, toDeg });
      }
      position = { timeMs: sample.timeMs, angleDeg: toDeg };
      hold = [];
    }
  }

  let nextSampleMs = -Infinity;
  yield* forEachIndex(timesMs.length, (index) => {
    const timeMs = timesMs[index] ?? NaN;
    if (timeMs >= nextSampleMs && !Number.isNaN(extentIndex.values[index])) {
      nextSampleMs = timeMs + SAMPLE_INTERVAL_MS;
      addSample({ timeMs, angleDeg: extentIndex.values[index] ?? NaN });
    }
  });
  return shifts;
}

function describeLargestShift(
  label: string,
  shifts: readonly Shift[],
  formatAngle: (angleDeg: number) => string,
): string[] {
  // A slow drift is many small steps, so each position is also compared with the first.
  const totalShifts = shifts.map((step) => ({ ...step, fromDeg: (shifts[0] ?? step).fromDeg }));
  const shift = maxBy([...shifts, ...totalShifts], ({ fromDeg, toDeg }) =>
    getSeparationDeg(fromDeg, toDeg),
  );
  return shift
    ? [`${label} went from ${formatAngle(shift.fromDeg)} to ${formatAngle(shift.toDeg)}.`]
    : [];
}

/** One movement usually changes both angles. */
function mergeOverlappingRanges(ranges: readonly TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  const sortedRanges = [...ranges].sort((first, second) => first.startMs - second.startMs);
  for (const { startMs, endMs } of sortedRanges) {
    const previous = mergedRanges.at(-1);
    if (previous && startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, endMs);
    } else {
      mergedRanges.push({ startMs, endMs });
    }
  }
  return mergedRanges;
}

export function* findMountShift({
  tiltDeg,
  yawDeg,
}: LogAnalysis['series']): IncrementalTask<LogFinding | null> {
  const tiltShifts = tiltDeg ? yield* findShifts(tiltDeg, MIN_SHIFT_DEG.tilt) : [];
  const headingShifts = yawDeg ? yield* findShifts(yawDeg, MIN_SHIFT_DEG.heading) : [];
  const occurrences = mergeOverlappingRanges([...tiltShifts, ...headingShifts]);
  if (occurrences.length === 0) {
    return null;
  }
  return {
    kind: 'mountShift',
    tone: 'caution',
    title: `The mount moved${occurrences.length > 1 ? ` ${occurrences.length} times` : ''}`,
    detail: [
      ...describeLargestShift('Tilt', tiltShifts, formatDegrees),
      ...describeLargestShift('Heading', headingShifts, formatBearing),
      'Unless it was moved on purpose, check the bolts and the ballast.',
    ].join(' '),
    occurrences,
  };
}
