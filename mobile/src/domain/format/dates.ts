import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

// Times are epoch milliseconds and print in the phone's time zone.

export function formatDate(timeMs: number): string {
  return format(timeMs, 'd MMM yyyy');
}

export function formatDateTime(timeMs: number): string {
  return format(timeMs, 'd MMM yyyy, HH:mm');
}

export function formatClockTime(timeMs: number): string {
  return format(timeMs, 'HH:mm:ss');
}

export function formatUtcOffset(timeMs: number): string {
  return format(timeMs, "'UTC'xxx");
}

export function formatDuration(durationMs: number): string {
  return formatDistanceStrict(durationMs, 0, { roundingMethod: 'floor' });
}

export function formatAge(timeMs: number, nowMs: number): string {
  const ageMs = nowMs - timeMs;
  return ageMs < 2000 ? 'just now' : `${formatDuration(ageMs)} ago`;
}
