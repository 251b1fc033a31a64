import type { EphemerisSummary } from '../../types/ephemeris.types';

// ltef.csv has no header, and one row of integers for each satellite.
// `LTEF_ROW_PATTERN` captures the satellite id (column 1) and the GPS timestamp (column 3).

export const LTEF_COLUMN_COUNT = 17;

export const LTEF_ROW_PATTERN = new RegExp(
  `^(\\d+),-?\\d+,(\\d{10})(?:,-?\\d+){${LTEF_COLUMN_COUNT - 3}}$`,
);

const GPS_EPOCH_MS = Date.UTC(1980, 0, 6);
const GPS_LEAP_SECONDS = 18;

export function toGpsSeconds(timeMs: number): number {
  return Math.floor((timeMs - GPS_EPOCH_MS) / 1000) + GPS_LEAP_SECONDS;
}

function toEpochMs(gpsSeconds: number): number {
  return GPS_EPOCH_MS + (gpsSeconds - GPS_LEAP_SECONDS) * 1000;
}

/** Returns null unless every row is exactly as an operator writes it. The oldest row dates the file. */
export function summarizeLtefRows(rows: readonly string[]): EphemerisSummary | null {
  const satelliteIds = new Set<number>();
  let oldestGpsSeconds = Infinity;
  for (const row of rows) {
    const match = LTEF_ROW_PATTERN.exec(row);
    if (!match) {
      return null;
    }
    satelliteIds.add(Number(match[1]));
    oldestGpsSeconds = Math.min(oldestGpsSeconds, Number(match[2]));
  }
  return rows.length === 0
    ? null
    : { format: 'ltef', satelliteCount: satelliteIds.size, issuedAt: toEpochMs(oldestGpsSeconds) };
}
