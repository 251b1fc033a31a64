import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { round } from 'es-toolkit';

export function formatDuration(durationMs: number): string {
  return formatDistanceStrict(durationMs, 0, { roundingMethod: 'floor' });
}

/** A duration that is not zero never prints as zero. */
export function formatMinutes(minutes: number): string {
  if (minutes > 0 && minutes < 1) {
    return '<1 min';
  }
  const wholeMinutes = Math.round(minutes);
  return wholeMinutes < 100 ? `${wholeMinutes} min` : `${round(minutes / 60, 1)} h`;
}

/** For example `9 min 5 s`. A duration that is not zero never prints as zero. */
export function formatMinutesAndSeconds(durationMs: number): string {
  const totalSeconds = durationMs > 0 ? Math.max(Math.round(durationMs / 1000), 1) : 0;
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  if (minutes === 0) {
    return `${seconds} s`;
  }
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}
