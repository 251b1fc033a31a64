import { bisector } from 'd3-array';
import { millisecondsInMinute } from 'date-fns/constants';
import type { TimeRange } from '../../../types/chart.types';
import type { LogTable } from '../../../types/log.types';
import type { LogFinding, LogAnalysis, SuspectedSector } from '../../../types/logAnalysis.types';
import { getDurationMs } from '../../charts/timeRange';
import { findIndexRange } from '../../charts/timeSeries';
import type { IncrementalTask } from '../../incrementalTask';
import { MIN_FLAT_PANEL_SINR_DB } from '../../readings/onlineRule';
import { findEpisodes } from './episodes';
import { listSampleIndices, measureTiming } from './logTiming';
import { containsDirection, findSuspectedSectors } from './sectorDetection';
import {
  createBlockageFinding,
  createFadeFinding,
  createFadeOutageFinding,
  createOutageFinding,
} from './signalFindings';
import {
  collectSignalSamples,
  measureMaxEmptyDurationMs,
  type SignalSamples,
} from './signalSamples';
import { collectSkyCells } from './skyCells';
import { trackWeatherLevel } from './weatherLevel';

/** Longer than any handover dip. */
const MIN_OUTAGE_MS = 5000;
/** Three rows, because two rows of a sparse log can each fall in a dip. */
const MIN_OUTAGE_INTERVALS = 1.5;
const MAX_OUTAGE_PAUSE_MS = 2000;
const MAX_JOINED_DIPS = 2;
/** Longer than two satellites' passes. */
const MIN_FADE_MS = 5 * millisecondsInMinute;
const MAX_FADE_PAUSE_MS = 30_000;

type SignalAnalysis = Pick<LogAnalysis, 'findings' | 'skyCells' | 'suspectedSectors'>;

const endTimeBisector = bisector((range: TimeRange) => range.endMs);

/** Two handovers can come seconds apart, and their dips then join. */
function outlastsHandoverDips(loss: TimeRange, handoverTimesMs: readonly number[]): boolean {
  const [startIndex, endIndex] = findIndexRange(handoverTimesMs, loss);
  return getDurationMs(loss) >= Math.min(endIndex - startIndex, MAX_JOINED_DIPS) * MIN_OUTAGE_MS;
}

/** Long periods of weak signal, outside the suspected sectors, that are not a sudden total loss. */
function findFades(
  samples: SignalSamples,
  weatherLevelsDb: Float32Array,
  suspectedSectors: readonly SuspectedSector[],
): IncrementalTask<TimeRange[]> {
  const { timesMs, smoothedDb, azimuthDeg, elevationDeg, weakThresholdDb, maxGapMs } = samples;
  function isFaded(index: number): boolean {
    const levelDb = smoothedDb[index] ?? NaN;
    return (
      levelDb < weakThresholdDb &&
      ((weatherLevelsDb[index] ?? NaN) < weakThresholdDb ||
        (levelDb >= MIN_FLAT_PANEL_SINR_DB &&
          !suspectedSectors.some(({ sector }) =>
            containsDirection(sector, azimuthDeg[index], elevationDeg[index]),
          )))
    );
  }
  const rules = { maxGapMs, maxPauseMs: MAX_FADE_PAUSE_MS, minDurationMs: MIN_FADE_MS };
  return findEpisodes(timesMs, isFaded, rules);
}

/** The suspected sector that held the satellite for most of `outage`. */
function findBlockingSector(
  { timesMs, channels: { azimuthDeg, elevationDeg } }: LogTable,
  outage: TimeRange,
  suspectedSectors: readonly SuspectedSector[],
): SuspectedSector | undefined {
  const [startIndex, endIndex] = findIndexRange(timesMs, outage);
  const rowIndices = listSampleIndices(endIndex - startIndex).map((offset) => startIndex + offset);
  const blockingSectors = rowIndices.flatMap(
    (index) =>
      suspectedSectors.find(({ sector }) =>
        containsDirection(sector, azimuthDeg?.[index], elevationDeg?.[index]),
      ) ?? [],
  );
  return blockingSectors.length > rowIndices.length / 2
    ? blockingSectors[Math.floor(blockingSectors.length / 2)]
    : undefined;
}

function* groupOutagesByCause(
  table: LogTable,
  outages: readonly TimeRange[],
  suspectedSectors: readonly SuspectedSector[],
  fades: readonly TimeRange[],
): IncrementalTask<LogFinding[]> {
  const outagesByCause = new Map<SuspectedSector | 'fade' | 'unknown', TimeRange[]>();
  for (const outage of outages) {
    const nextFade = fades[endTimeBisector.left(fades, outage.startMs)];
    const isInFade = nextFade !== undefined && nextFade.startMs <= outage.endMs;
    const cause =
      findBlockingSector(table, outage, suspectedSectors) ?? (isInFade ? 'fade' : 'unknown');
    const group = outagesByCause.get(cause) ?? [];
    group.push(outage);
    outagesByCause.set(cause, group);
    yield;
  }
  return [
    ...suspectedSectors.map((cause) =>
      createBlockageFinding(cause, outagesByCause.get(cause) ?? []),
    ),
    createOutageFinding(outagesByCause.get('unknown') ?? []),
    createFadeOutageFinding(outagesByCause.get('fade') ?? []),
  ];
}

export function* analyzeSignal(
  table: LogTable,
  handoverTimesMs: readonly number[],
): IncrementalTask<SignalAnalysis> {
  const { sinrDb } = table.channels;
  if (!sinrDb) {
    return { findings: [], skyCells: [], suspectedSectors: [] };
  }
  const { intervalMs, maxGapMs } = measureTiming(table.timesMs);
  const maxEmptyDurationMs = yield* measureMaxEmptyDurationMs(sinrDb, intervalMs);
  const hasSignal = (index: number): boolean => (sinrDb[index] ?? NaN) >= MIN_FLAT_PANEL_SINR_DB;
  const signalLosses = yield* findEpisodes(table.timesMs, (index) => !hasSignal(index), {
    maxGapMs,
    maxPauseMs: maxEmptyDurationMs > 0 ? 0 : MAX_OUTAGE_PAUSE_MS,
    minDurationMs: Math.max(MIN_OUTAGE_MS, MIN_OUTAGE_INTERVALS * intervalMs, maxEmptyDurationMs),
  });
  const outages = signalLosses.filter((loss) => outlastsHandoverDips(loss, handoverTimesMs));
  const context = { intervalMs, maxEmptyDurationMs, handoverTimesMs };
  const samples = yield* collectSignalSamples(table, context);
  const weatherLevelsDb = yield* trackWeatherLevel(samples);
  const suspectedSectors = yield* findSuspectedSectors(samples, weatherLevelsDb);
  const fades = yield* findFades(samples, weatherLevelsDb, suspectedSectors);
  const findings = [
    ...(yield* groupOutagesByCause(table, outages, suspectedSectors, fades)),
    createFadeFinding(fades),
  ];
  return {
    findings: findings.filter(({ occurrences }) => occurrences.length > 0),
    skyCells: yield* collectSkyCells(samples),
    suspectedSectors,
  };
}
