import { format } from 'date-fns/format';
import { formatDuration } from './durations';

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

export function formatAge(timeMs: number, nowMs: number): string {
  const ageMs = nowMs - timeMs;
  return ageMs < 2000 ? 'just now' : `${formatDuration(ageMs)} ago`;
}
