import { range } from 'es-toolkit';

interface SkylineFeature {
  kind: 'building' | 'house' | 'tree' | 'mast';
  azStartDeg: number;
  widthDeg: number;
  topDeg: number;
}

export const HORIZON_ELEVATION_DEG = 6;

export const SKYLINE_FEATURES: readonly SkylineFeature[] = [
  { kind: 'building', azStartDeg: 340, widthDeg: 45, topDeg: 32 },
  { kind: 'building', azStartDeg: 65, widthDeg: 50, topDeg: 64 },
  { kind: 'house', azStartDeg: 140, widthDeg: 36, topDeg: 30 },
  { kind: 'mast', azStartDeg: 200, widthDeg: 8, topDeg: 48 },
  { kind: 'tree', azStartDeg: 245, widthDeg: 40, topDeg: 44 },
];

/** The feature's elevation for each degree of its width. */
export function getFeatureProfile({ kind, widthDeg, topDeg }: SkylineFeature): number[] {
  const halfWidthDeg = widthDeg / 2;
  return range(widthDeg).map((index) => {
    const offsetDeg = Math.abs(index + 0.5 - halfWidthDeg);
    if (kind === 'tree') {
      return topDeg - halfWidthDeg + Math.sqrt(halfWidthDeg ** 2 - offsetDeg ** 2);
    }
    return kind === 'house' ? topDeg - offsetDeg / 2 : topDeg;
  });
}

/** The skyline's elevation for each degree of magnetic azimuth. */
export function getDrawnSkyline(): number[] {
  const skyline = new Array<number>(360).fill(HORIZON_ELEVATION_DEG);
  for (const feature of SKYLINE_FEATURES) {
    getFeatureProfile(feature).forEach((elevationDeg, index) => {
      skyline[(feature.azStartDeg + index) % 360] = elevationDeg;
    });
  }
  return skyline;
}
