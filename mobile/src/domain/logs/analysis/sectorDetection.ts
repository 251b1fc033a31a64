import type { Sector } from '@boresight/shared/sector';
import { mean } from 'd3-array';
import type { TimeRange } from '../../../types/chart.types';
import type { SuspectedSector } from '../../../types/logAnalysis.types';
import { findIndexRange } from '../../charts/timeSeries';
import { forEachIndex, type IncrementalTask } from '../../incrementalTask';
import { containsAzimuth } from '../../sky/azimuthRanges';
import { findEpisodes } from './episodes';
import { listSampleIndices } from './logTiming';
import { SIGNIFICANT_DROP_DB, type SignalSamples } from './signalSamples';
import { addVote, clearVotes, createVoteGrid, findBestSector } from './voteGrid';
import { MAX_WEATHER_STEP_DB } from './weatherLevel';

const MAX_CANDIDATE_COUNT = 6;
const MIN_VISIT_MS = 5000;
/** A visit is compared with the signal for this long on either side of it. */
const CONTEXT_MS = 20_000;
const MIN_DROP_COUNT = 3;
const MIN_DROPS_PER_CLEAR_VISIT = 2;

export function containsDirection(
  sector: Sector,
  azimuthDeg: number | undefined,
  elevationDeg: number | undefined,
): boolean {
  return (elevationDeg ?? NaN) < sector.elMaxDeg && containsAzimuth(sector, azimuthDeg ?? NaN);
}

/** A weak sample that the weather explains says nothing about its direction, and has no vote. */
function* collectVotes(
  { sinrDb, azimuthDeg, elevationDeg, weakThresholdDb }: SignalSamples,
  weatherLevelsDb: Float32Array,
): IncrementalTask<Int32Array> {
  const grid = createVoteGrid();
  yield* forEachIndex(azimuthDeg.length, (index) => {
    const valueDb = sinrDb[index] ?? NaN;
    const isWeak = valueDb < weakThresholdDb;
    if (!isWeak || valueDb < (weatherLevelsDb[index] ?? NaN) - MAX_WEATHER_STEP_DB) {
      addVote(grid, azimuthDeg[index] ?? NaN, elevationDeg[index] ?? NaN, isWeak ? 1 : -1);
    }
  });
  return grid;
}

/** A visit is inconclusive when the signal was no better just outside the sector, as in rain. */
function judgeVisit(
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

/** The satellite's visits to `sector` on which the signal dropped, if they prove an obstruction. */
function* confirmSector(
  samples: SignalSamples,
  sector: Sector,
): IncrementalTask<TimeRange[] | null> {
  const { timesMs, azimuthDeg, elevationDeg, intervalMs, maxGapMs } = samples;
  const visits = yield* findEpisodes(
    timesMs,
    (index) => containsDirection(sector, azimuthDeg[index], elevationDeg[index]),
    { maxGapMs, maxPauseMs: CONTEXT_MS, minDurationMs: MIN_VISIT_MS - intervalMs },
  );
  const drops: TimeRange[] = [];
  let clearCount = 0;
  for (const visit of visits) {
    const verdict = judgeVisit(samples, visit);
    clearCount += verdict === 'clear' ? 1 : 0;
    if (verdict === 'drop') {
      drops.push(visit);
    }
    yield;
  }
  const requiredCount = Math.max(MIN_DROP_COUNT, MIN_DROPS_PER_CLEAR_VISIT * clearCount);
  return drops.length >= requiredCount ? drops : null;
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
    const drops = yield* confirmSector(samples, sector);
    if (drops) {
      suspectedSectors.push({ sector, drops });
    }
  }
  return suspectedSectors;
}
