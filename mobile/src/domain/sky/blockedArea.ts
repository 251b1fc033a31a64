import type { Sector } from '@boresight/shared/sector';
import { round, sumBy, uniq } from 'es-toolkit';
import { RADIANS_PER_DEGREE } from '../angles';
import { getRangeWidthDeg } from './azimuthRanges';

/** A part of the sectors' upper envelope. It never wraps past north. */
interface EnvelopeSpan extends Sector {
  /** The index of the tallest sector over the span, or -1 for open sky. */
  sectorIndex: number;
}

/** Splits 0 to 360 into consecutive spans, so that overlapping sectors count once. */
export function getEnvelope(sectors: readonly Sector[]): EnvelopeSpan[] {
  const edgesDeg = sectors.flatMap((sector) => [sector.azStartDeg % 360, sector.azEndDeg % 360]);
  const startsDeg = uniq([0, ...edgesDeg]).sort((first, second) => first - second);
  const spans = startsDeg.map((azStartDeg, spanIndex) => ({
    azStartDeg,
    azEndDeg: startsDeg[spanIndex + 1] ?? 360,
    elMaxDeg: 0,
    sectorIndex: -1,
  }));
  sectors.forEach(({ azStartDeg, azEndDeg, elMaxDeg }, sectorIndex) => {
    let spanIndex = startsDeg.indexOf(azStartDeg % 360);
    do {
      const span = spans[spanIndex] as EnvelopeSpan;
      if (elMaxDeg > span.elMaxDeg) {
        span.elMaxDeg = elMaxDeg;
        span.sectorIndex = sectorIndex;
      }
      spanIndex = (spanIndex + 1) % spans.length;
    } while (startsDeg[spanIndex] !== azEndDeg % 360);
  });
  return spans;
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
