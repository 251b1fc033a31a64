import type { Sector } from '@boresight/shared/sector';
import { round, sumBy, uniq } from 'es-toolkit';
import { RADIANS_PER_DEGREE } from '../angles';
import { containsAzimuth, getRangeWidthDeg } from './azimuthRanges';

/** A part of the sectors' upper envelope. It never wraps past north. */
export interface EnvelopeSpan extends Sector {
  /** The index of the tallest sector over the span, or -1 for open sky. */
  sectorIndex: number;
}

/** Splits 0 to 360 into consecutive spans, so that overlapping sectors count once. */
export function getEnvelope(sectors: readonly Sector[]): EnvelopeSpan[] {
  const edgesDeg = sectors.flatMap((sector) => [sector.azStartDeg, sector.azEndDeg]);
  const startsDeg = uniq([0, ...edgesDeg])
    .filter((edgeDeg) => edgeDeg < 360)
    .sort((first, second) => first - second);
  return startsDeg.map((azStartDeg, spanIndex) => {
    const azEndDeg = startsDeg[spanIndex + 1] ?? 360;
    const span = { azStartDeg, azEndDeg, elMaxDeg: 0, sectorIndex: -1 };
    sectors.forEach((sector, sectorIndex) => {
      if (sector.elMaxDeg > span.elMaxDeg && containsAzimuth(sector, (azStartDeg + azEndDeg) / 2)) {
        span.elMaxDeg = sector.elMaxDeg;
        span.sectorIndex = sectorIndex;
      }
    });
    return span;
  });
}

/** The percentage of the dome's solid angle in one degree of azimuth between two elevations. */
export function getAreaPctPerDegree(elMaxDeg: number, minElevationDeg: number): number {
  const bandHeight =
    Math.sin(elMaxDeg * RADIANS_PER_DEGREE) - Math.sin(minElevationDeg * RADIANS_PER_DEGREE);
  return (Math.max(bandHeight, 0) * 100) / 360;
}

export function calculateBlockedPct(sectors: readonly Sector[], minElevationDeg: number): number {
  const areaPct = sumBy(
    getEnvelope(sectors),
    (span) => getRangeWidthDeg(span) * getAreaPctPerDegree(span.elMaxDeg, minElevationDeg),
  );
  // The inner rounding keeps an exact tie, such as 1.25, from depending on the summation order.
  return Math.round(round(areaPct * 10, 8)) / 10;
}
