import type { Sector } from '@boresight/shared/sector';
import { maxBy, minBy } from 'es-toolkit';
import type { Skyline } from '../../types/blockage.types';
import { getRangeWidthDeg } from './azimuthRanges';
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

/** Entry i covers spans 0 to i with one sector as high as `peak`, which is span 0. */
function createPeakCovers(spans: readonly WeightedSpan[], peak: WeightedSpan): Cover[] {
  let widthDeg = 0;
  return spans.map((span) => {
    widthDeg += span.widthDeg;
    return {
      cost: widthDeg * peak.areaPctPerDegree,
      sector: { azStartDeg: peak.azStartDeg, azEndDeg: span.azEndDeg, elMaxDeg: peak.elMaxDeg },
      previous: null,
    };
  });
}

/** One step of the dynamic programme: the best cover of each prefix, given one more sector. */
function extendCovers(
  spans: readonly WeightedSpan[],
  covers: readonly Cover[],
  sectorCost: number,
): Cover[] {
  const nextCovers: Cover[] = [];
  spans.forEach((lastSpan, lastIndex) => {
    let best = covers[lastIndex] as Cover;
    const coverBeforeGap = lastSpan.areaPctPerDegree === 0 ? nextCovers.at(-1) : undefined;
    if (coverBeforeGap) {
      nextCovers.push(coverBeforeGap);
      return;
    }
    let tallestSpan = lastSpan;
    let widthDeg = 0;
    for (let firstIndex = lastIndex; firstIndex > 0; firstIndex--) {
      const firstSpan = spans[firstIndex] as WeightedSpan;
      const previous = covers[firstIndex - 1] as Cover;
      tallestSpan = firstSpan.elMaxDeg > tallestSpan.elMaxDeg ? firstSpan : tallestSpan;
      widthDeg += firstSpan.widthDeg;
      const cost = previous.cost + sectorCost + widthDeg * tallestSpan.areaPctPerDegree;
      if (cost < best.cost) {
        const { azStartDeg } = firstSpan;
        const sector = { azStartDeg, azEndDeg: lastSpan.azEndDeg, elMaxDeg: tallestSpan.elMaxDeg };
        best = { cost, sector, previous };
      }
    }
    nextCovers.push(best);
  });
  return nextCovers;
}

function listSectors(cover: Cover | null): Sector[] {
  return cover ? [...listSectors(cover.previous), cover.sector] : [];
}

function moveSectorStart(sector: Sector, azStartDeg: number): Sector {
  return azStartDeg === sector.azEndDeg
    ? { ...sector, azStartDeg: 0, azEndDeg: 360 }
    : { ...sector, azStartDeg: azStartDeg % 360 };
}

/**
 * The least-area disjoint sectors that cover `circleSpans`, which run from 0 to 360.
 *
 * The sector over the tallest span has a known height, so the circle can be cut at that span
 * without losing the optimum: whatever the other sectors leave at the end joins it from behind.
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

  let remainingDeg = 360;
  const candidates = spans.map((span, index) => {
    const cover = covers[index] as Cover;
    remainingDeg -= span.widthDeg;
    return { cover, span, cost: cover.cost + remainingDeg * peak.areaPctPerDegree };
  });
  const best = minBy(candidates, (candidate) => candidate.cost);
  return listSectors(best?.cover ?? null)
    .map((sector, index) =>
      best && index === 0 ? moveSectorStart(sector, best.span.azEndDeg) : sector,
    )
    .sort((first, second) => first.azStartDeg - second.azStartDeg);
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
