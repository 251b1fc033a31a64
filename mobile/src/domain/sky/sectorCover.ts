import type { Sector } from '@boresight/shared/sector';
import { maxBy, sortBy } from 'es-toolkit';
import type { Skyline } from '../../types/blockage.types';
import { FULL_CIRCLE, getRangeWidthDeg } from './azimuthRanges';
import { getAreaPctPerDegree, getEnvelope } from './blockedArea';

interface CoverOptions {
  maxCount: number;
  /** Sky at or below this elevation needs no cover. */
  minElevationDeg: number;
  /** A further sector is used only when it saves more points of `blockedPct` than this. */
  minSavingPct?: number;
}

interface WeightedSpan extends Sector {
  widthDeg: number;
  areaPctPerDegree: number;
}

/** A cover of the first spans, as a linked list from its last sector back to its first. */
interface Cover {
  cost: number;
  sector: Sector;
  previous: Cover | null;
}

const ROUNDING_TOLERANCE_PCT = 1e-9;

function weighSpans(spans: readonly Sector[], minElevationDeg: number): WeightedSpan[] {
  const mergedSpans: Sector[] = [];
  for (const { azStartDeg, azEndDeg, elMaxDeg } of spans) {
    const previousSpan = mergedSpans.at(-1);
    if (previousSpan?.elMaxDeg === elMaxDeg) {
      previousSpan.azEndDeg = azEndDeg;
    } else {
      mergedSpans.push({ azStartDeg, azEndDeg, elMaxDeg });
    }
  }
  return mergedSpans.map((span) => ({
    ...span,
    widthDeg: getRangeWidthDeg(span),
    areaPctPerDegree: getAreaPctPerDegree(span.elMaxDeg, minElevationDeg),
  }));
}

/** Entry i covers spans 0 to i. A span with no area needs nothing beyond the cover before it. */
function coverPrefixes(
  spans: readonly WeightedSpan[],
  coverPrefix: (lastSpan: WeightedSpan, shorterCovers: readonly Cover[]) => Cover,
): Cover[] {
  const covers: Cover[] = [];
  for (const span of spans) {
    const coverBeforeGap = span.areaPctPerDegree === 0 ? covers.at(-1) : undefined;
    covers.push(coverBeforeGap ?? coverPrefix(span, covers));
  }
  return covers;
}

function joinSpans(firstSpan: Sector, lastSpan: Sector, tallestSpan: Sector): Sector {
  const { azStartDeg } = firstSpan;
  const { azEndDeg } = lastSpan;
  const range = azStartDeg === azEndDeg ? FULL_CIRCLE : { azStartDeg, azEndDeg };
  return { ...range, elMaxDeg: tallestSpan.elMaxDeg };
}

/** Covers with one sector as high as `peak`, which is span 0. */
function createPeakCovers(spans: readonly WeightedSpan[], peak: WeightedSpan): Cover[] {
  return coverPrefixes(spans, (lastSpan) => {
    const sector = joinSpans(peak, lastSpan, peak);
    return { cost: getRangeWidthDeg(sector) * peak.areaPctPerDegree, sector, previous: null };
  });
}

/** One step of the dynamic programme: the best cover of each prefix, given one more sector. */
function extendCovers(
  spans: readonly WeightedSpan[],
  covers: readonly Cover[],
  sectorCost: number,
): Cover[] {
  return coverPrefixes(spans, (lastSpan, shorterCovers) => {
    const lastIndex = shorterCovers.length;
    let best = covers[lastIndex] as Cover;
    let tallestSpan = lastSpan;
    let widthDeg = 0;
    for (let firstIndex = lastIndex; firstIndex > 0; firstIndex--) {
      const firstSpan = spans[firstIndex] as WeightedSpan;
      const previous = covers[firstIndex - 1] as Cover;
      tallestSpan = firstSpan.elMaxDeg > tallestSpan.elMaxDeg ? firstSpan : tallestSpan;
      widthDeg += firstSpan.widthDeg;
      const areaPct = widthDeg * tallestSpan.areaPctPerDegree;
      const cost = previous.cost + sectorCost + areaPct;
      if (cost < best.cost) {
        best = { cost, sector: joinSpans(firstSpan, lastSpan, tallestSpan), previous };
      }
      // This sum is a lower bound for every last sector that starts earlier.
      if ((shorterCovers[firstIndex - 1] as Cover).cost + areaPct >= best.cost) {
        break;
      }
    }
    return best;
  });
}

function listSectors(cover: Cover | null): Sector[] {
  return cover ? [...listSectors(cover.previous), cover.sector] : [];
}

/** Lets the peak's sector reach backwards over the last spans, where that costs less. */
function closeCircle(
  spans: readonly WeightedSpan[],
  covers: readonly Cover[],
  peak: WeightedSpan,
): Sector[] {
  let bestCover = covers.at(-1) as Cover;
  let minCost = bestCover.cost;
  let startSpan: WeightedSpan | undefined;
  let widthDeg = 0;
  for (let index = spans.length - 1; index > 0; index--) {
    const span = spans[index] as WeightedSpan;
    const cover = covers[index - 1] as Cover;
    widthDeg += span.widthDeg;
    const cost = cover.cost + widthDeg * peak.areaPctPerDegree;
    if (cost < minCost) {
      [bestCover, minCost, startSpan] = [cover, cost, span];
    }
  }
  return listSectors(bestCover).map((sector, index) =>
    startSpan && index === 0 ? joinSpans(startSpan, sector, peak) : sector,
  );
}

/**
 * The least-area disjoint sectors that cover `circleSpans`, which run from 0 to 360.
 *
 * The sector over the tallest span has a known height, so the circle can be cut at that span
 * without losing the optimum.
 */
function coverSpans(circleSpans: readonly Sector[], options: CoverOptions): Sector[] {
  const { maxCount, minElevationDeg, minSavingPct = ROUNDING_TOLERANCE_PCT } = options;
  const weightedSpans = weighSpans(circleSpans, minElevationDeg);
  const peak = maxBy(weightedSpans, (span) => span.elMaxDeg);
  if (!peak || peak.areaPctPerDegree === 0) {
    return [];
  }
  const peakIndex = weightedSpans.indexOf(peak);
  const spans = [...weightedSpans.slice(peakIndex), ...weightedSpans.slice(0, peakIndex)];

  let covers = createPeakCovers(spans, peak);
  for (let count = 2; count <= Math.min(maxCount, spans.length); count++) {
    covers = extendCovers(spans, covers, minSavingPct);
  }
  return sortBy(closeCircle(spans, covers, peak), ['azStartDeg']);
}

/** Tops are rounded up to a tenth of a degree, so the sectors still cover the skyline. */
export function fitSectorsToSkyline(skyline: Skyline, options: CoverOptions): Sector[] {
  const spans = skyline.map((elevationDeg, degree) => ({
    azStartDeg: degree,
    azEndDeg: degree + 1,
    elMaxDeg: Math.min(Math.ceil(Math.max(elevationDeg ?? 0, 0) * 10) / 10, 90),
  }));
  return coverSpans(spans, options);
}

/** At most `maxCount` sectors that contain all of `sectors`, down to the horizon. */
export function reduceSectors(sectors: readonly Sector[], maxCount: number): Sector[] {
  return sectors.length <= maxCount
    ? [...sectors]
    : coverSpans(getEnvelope(sectors), { maxCount, minElevationDeg: 0 });
}
