import { MAX_READING_GAP_MS } from '../readings/pollSchedule';

/** A longer or negative gap is a lost link, the background or a clock change, and counts as 0. */
export function getObservedMs(previousReadingAt: number | null, readingAt: number): number {
  const gapMs = readingAt - (previousReadingAt ?? readingAt);
  return gapMs > 0 && gapMs <= MAX_READING_GAP_MS ? gapMs : 0;
}
