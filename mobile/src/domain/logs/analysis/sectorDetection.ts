import type { Sector } from '@boresight/shared/sector';
import { mean, sum } from 'd3-array';
import { millisecondsInHour } from 'date-fns/constants';
import type { TimeRange } from '../../../types/chart.types';
import type { SuspectedSector } from '../../../types/logAnalysis.types';
import { getDurationMs } from '../../charts/timeRange';
import { findIndexRange } from '../../charts/timeSeries';
import { forEachIndex, type IncrementalTask } from '../../incrementalTask';
import { containsAzimuth, getRangeWidthDeg } from '../../sky/azimuthRanges';
import { findEpisodes } from './episodes';
import { listSampleIndices } from './logTiming';
import { SIGNIFICANT_DROP_DB, type SignalSamples } from './signalSamples';
import { addVote, clearVotes, createVoteGrid, findBestSector } from './voteGrid';
import { MAX_WEATHER_STEP_DB } from './weatherLevel';

const MAX_CANDIDATE_COUNT = 6;
const MIN_SECTOR_WIDTH_DEG = 6;
/** The drops this close to a sector's edges belong to that sector. */
const EDGE_MARGIN_DEG = 3;
/** The satellites' tracks cross the sky about once an hour. */
const MIN_REPEATED_COVERAGE_MS = 4 * millisecondsInHour;
const MAX_PASS_MS = 150_000;
const MIN_VISIT_MS = 5000;
/** A visit is compared with the signal for this long on either side of it. */
const CONTEXT_MS = 20_000;
const MIN_DROP_COUNT = 3;
const MIN_DROPS_PER_CLEAR_VISIT = 2;
const MAX_COINCIDENTAL_DIPS = { count: 4, rowShare: 0.005 };

export function containsDirection(
  sector: Sector,
  azimuthDeg: number | undefined,
  elevationDeg: number | undefined,
): boolean {
  return (elevationDeg ?? NaN) < sector.elMaxDeg && containsAzimuth(sector, azimuthDeg ?? NaN);
}

function isNearSector(sector: Sector, azimuthDeg = NaN, elevationDeg = NaN): boolean {
  return [-EDGE_MARGIN_DEG, EDGE_MARGIN_DEG].some((offsetDeg) =>
    containsDirection(sector, azimuthDeg + offsetDeg, elevationDeg - EDGE_MARGIN_DEG),
  );
}

/** In a short log, a weak period longer than `MAX_PASS_MS` cannot be distinguished from rain. */
function* findAmbiguousPeriods(samples: SignalSamples): IncrementalTask<TimeRange[]> {
  const { timesMs, smoothedDb, weakThresholdDb, intervalMs, maxGapMs } = samples;
  if (timesMs.length * intervalMs >= MIN_REPEATED_COVERAGE_MS) {
    return [];
  }
  return yield* findEpisodes(timesMs, (index) => (smoothedDb[index] ?? NaN) < weakThresholdDb, {
    maxGapMs,
    maxPauseMs: 0,
    minDurationMs: MAX_PASS_MS,
  });
}

/** A weak sample that the weather may explain says nothing about its direction, and has no vote. */
function* collectVotes(
  samples: SignalSamples,
  weatherLevelsDb: Float32Array,
): IncrementalTask<Int32Array> {
  const { timesMs, sinrDb, azimuthDeg, elevationDeg, weakThresholdDb } = samples;
  const isAmbiguous = new Uint8Array(timesMs.length);
  for (const period of yield* findAmbiguousPeriods(samples)) {
    isAmbiguous.fill(1, ...findIndexRange(timesMs, period));
  }
  const grid = createVoteGrid();
  yield* forEachIndex(azimuthDeg.length, (index) => {
    const valueDb = sinrDb[index] ?? NaN;
    const isClear = valueDb >= weakThresholdDb;
    const isBelowWeather = valueDb < (weatherLevelsDb[index] ?? NaN) - MAX_WEATHER_STEP_DB;
    if (isClear || (isBelowWeather && !isAmbiguous[index])) {
      addVote(grid, azimuthDeg[index] ?? NaN, elevationDeg[index] ?? NaN, isClear ? -1 : 1);
    }
  });
  return grid;
}

/** A visit is inconclusive when the signal was no better just outside the sector, as in rain. */
function classifyVisit(
  { timesMs, sinrDb, intervalMs, weakThresholdDb }: SignalSamples,
  visit: TimeRange,
): 'drop' | 'clear' | 'inconclusive' {
  const getMeanDb = (startIndex: number, count: number): number =>
    mean(listSampleIndices(count), (offset) => sinrDb[startIndex + offset]) ?? -Infinity;
  const [startIndex, endIndex] = findIndexRange(timesMs, visit);
  const insideDb = getMeanDb(startIndex, endIndex - startIndex);
  if (insideDb >= weakThresholdDb) {
    return 'clear';
  }
  const count = Math.ceil(CONTEXT_MS / intervalMs);
  const outsideDb = Math.max(getMeanDb(startIndex - count, count), getMeanDb(endIndex, count));
  return outsideDb - insideDb >= SIGNIFICANT_DROP_DB ? 'drop' : 'inconclusive';
}

/** In a sparse log one row is a whole visit, and dips gather where the satellites hand over. */
function couldBeHandoverDips(
  { timesMs, intervalMs }: SignalSamples,
  drops: readonly TimeRange[],
): boolean {
  const rowCount = sum(drops, (drop) => getDurationMs(drop) / intervalMs + 1);
  const maxDipCount = MAX_COINCIDENTAL_DIPS.count + MAX_COINCIDENTAL_DIPS.rowShare * timesMs.length;
  return intervalMs >= MIN_VISIT_MS && rowCount <= maxDipCount;
}

/** The satellite's visits to `sector` on which the signal dropped, if they prove an obstruction. */
function* confirmSector(
  samples: SignalSamples,
  sector: Sector,
  knownSectors: readonly SuspectedSector[],
): IncrementalTask<TimeRange[] | null> {
  const { timesMs, azimuthDeg, elevationDeg, intervalMs, maxGapMs } = samples;
  const visits = yield* findEpisodes(
    timesMs,
    (index) =>
      containsDirection(sector, azimuthDeg[index], elevationDeg[index]) &&
      !knownSectors.some((known) =>
        isNearSector(known.sector, azimuthDeg[index], elevationDeg[index]),
      ),
    { maxGapMs, maxPauseMs: 0, minDurationMs: MIN_VISIT_MS - intervalMs },
  );
  const drops: TimeRange[] = [];
  let clearCount = 0;
  for (const visit of visits) {
    const verdict = classifyVisit(samples, visit);
    clearCount += verdict === 'clear' ? 1 : 0;
    if (verdict === 'drop') {
      drops.push(visit);
    }
    yield;
  }
  const requiredCount = Math.max(MIN_DROP_COUNT, MIN_DROPS_PER_CLEAR_VISIT * clearCount);
  return drops.length >= requiredCount && !couldBeHandoverDips(samples, drops) ? drops : null;
}

/** The sectors in which the signal drops pass after pass, the best supported first. */
export function* findSuspectedSectors(
  samples: SignalSamples,
  weatherLevelsDb: Float32Array,
): IncrementalTask<SuspectedSector[]> {
  const grid = yield* collectVotes(samples, weatherLevelsDb);
  const suspectedSectors: SuspectedSector[] = [];
  for (let attempt = 0; attempt < MAX_CANDIDATE_COUNT; attempt++) {
    const sector = yield* findBestSector(grid);
    if (!sector) {
      break;
    }
    clearVotes(grid, sector);
    const drops = yield* confirmSector(samples, sector, suspectedSectors);
    if (drops && getRangeWidthDeg(sector) >= MIN_SECTOR_WIDTH_DEG) {
      suspectedSectors.push({ sector, drops });
    }
  }
  return suspectedSectors;
}
