import { round } from 'es-toolkit';
import type { AzimuthRange } from '../../types/blockage.types';
import { normalizeDegrees } from '../angles';

export const FULL_CIRCLE: AzimuthRange = { azStartDeg: 0, azEndDeg: 360 };

/** Removes floating-point residue, so a rotated azimuth prints and compares as a typed one does. */
const AZIMUTH_FRACTION_DIGITS = 9;

export function getRangeWidthDeg({ azStartDeg, azEndDeg }: AzimuthRange): number {
  return azEndDeg > azStartDeg ? azEndDeg - azStartDeg : azEndDeg - azStartDeg + 360;
}

export function isFullCircle(range: AzimuthRange): boolean {
  return getRangeWidthDeg(range) === 360;
}

export function getRangeCenterDeg(range: AzimuthRange): number {
  return normalizeDegrees(range.azStartDeg + getRangeWidthDeg(range) / 2);
}

/** The start is inclusive and the end exclusive. */
export function containsAzimuth(range: AzimuthRange, azimuthDeg: number): boolean {
  return normalizeDegrees(azimuthDeg - range.azStartDeg) < getRangeWidthDeg(range);
}

function rotateAzimuth(azimuthDeg: number, angleDeg: number): number {
  return round(normalizeDegrees(azimuthDeg + angleDeg), AZIMUTH_FRACTION_DIGITS) % 360;
}

/** Rotates clockwise by `angleDeg`, keeping every other field. */
export function rotateRange<Range extends AzimuthRange>(range: Range, angleDeg: number): Range {
  if (angleDeg === 0 || isFullCircle(range)) {
    return range;
  }
  return {
    ...range,
    azStartDeg: rotateAzimuth(range.azStartDeg, angleDeg),
    azEndDeg: rotateAzimuth(range.azEndDeg, angleDeg) || 360,
  };
}

/** Joins the whole degrees that satisfy `isIncluded` into ranges, also across north. */
export function collectRanges(isIncluded: (degree: number) => boolean): AzimuthRange[] {
  const ranges: AzimuthRange[] = [];
  for (let degree = 0; degree < 360; degree++) {
    if (!isIncluded(degree)) {
      continue;
    }
    const openRange = ranges.at(-1);
    if (openRange?.azEndDeg === degree) {
      openRange.azEndDeg = degree + 1;
    } else {
      ranges.push({ azStartDeg: degree, azEndDeg: degree + 1 });
    }
  }
  const [firstRange, ...laterRanges] = ranges;
  const lastRange = laterRanges.at(-1);
  if (firstRange?.azStartDeg === 0 && lastRange?.azEndDeg === 360) {
    lastRange.azEndDeg = firstRange.azEndDeg;
    return laterRanges;
  }
  return ranges;
}

export function coversDegree(ranges: readonly AzimuthRange[], degree: number): boolean {
  return ranges.some((range) => containsAzimuth(range, degree + 0.5));
}
