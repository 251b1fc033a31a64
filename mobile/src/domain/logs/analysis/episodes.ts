import type { TimeRange } from '../../../types/chart.types';
import { getDurationMs } from '../../charts/timeRange';
import { forEachIndex, type IncrementalTask } from '../../incrementalTask';

interface EpisodeRules {
  /** A longer time between two rows ends an episode. */
  maxGapMs: number;
  /** An episode continues through rows that do not match for up to this long. */
  maxPauseMs: number;
  minDurationMs: number;
}

/** The periods in which rows satisfy `isMatch`, each from its first such row to its last. */
export function* findEpisodes(
  timesMs: ArrayLike<number>,
  isMatch: (index: number) => boolean,
  { maxGapMs, maxPauseMs, minDurationMs }: EpisodeRules,
): IncrementalTask<TimeRange[]> {
  const episodes: TimeRange[] = [];
  let episode = { startMs: -Infinity, endMs: -Infinity };
  let lastMatchIndex = -1;
  yield* forEachIndex(timesMs.length, (index) => {
    if (!isMatch(index)) {
      return;
    }
    const timeMs = timesMs[index] ?? NaN;
    const limitMs = index === lastMatchIndex + 1 ? Math.max(maxGapMs, maxPauseMs) : maxPauseMs;
    if (timeMs - episode.endMs > limitMs) {
      episode = { startMs: timeMs, endMs: timeMs };
    }
    episode.endMs = timeMs;
    lastMatchIndex = index;
    if (getDurationMs(episode) >= minDurationMs && episodes.at(-1) !== episode) {
      episodes.push(episode);
    }
  });
  return episodes;
}
