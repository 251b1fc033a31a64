import type { GeoPosition } from '@boresight/shared/equipment';
import type { Sector } from '@boresight/shared/sector';
import { getEnvelope } from './blockedArea';
import {
  AZIMUTH_UNITS_PER_DEGREE,
  ELEVATION_UNITS_PER_DEGREE,
  getDayTrack,
  TRACK_SAMPLE_COUNT,
  TRACK_STEP_S,
  type DayTrack,
} from './dayTrack';

export interface Forecast {
  timeBlockedPct: number;
  blockedMinutesPerDay: number;
  interruptionsPerDay: number;
  /** By sector index. An overlap counts for the taller sector only, so these sum to the total. */
  sectorMinutesPerDay: number[];
}

const OPEN_SKY_FORECAST: Forecast = {
  timeBlockedPct: 0,
  blockedMinutesPerDay: 0,
  interruptionsPerDay: 0,
  sectorMinutesPerDay: [],
};

/** By azimuth unit: the top of the tallest sector in elevation units, and that sector's index. */
interface SkyMask {
  tops: Uint16Array;
  sectorIndexes: Int32Array;
}

function createSkyMask(sectors: readonly Sector[]): SkyMask {
  const tops = new Uint16Array(360 * AZIMUTH_UNITS_PER_DEGREE);
  const sectorIndexes = new Int32Array(tops.length);
  for (const span of getEnvelope(sectors)) {
    const start = Math.round(span.azStartDeg * AZIMUTH_UNITS_PER_DEGREE);
    const end = Math.round(span.azEndDeg * AZIMUTH_UNITS_PER_DEGREE);
    tops.fill(Math.round(span.elMaxDeg * ELEVATION_UNITS_PER_DEGREE), start, end);
    sectorIndexes.fill(span.sectorIndex, start, end);
  }
  return { tops, sectorIndexes };
}

function convertToMinutes(sampleCount: number): number {
  return (sampleCount * TRACK_STEP_S) / 60;
}

function scoreTrack(track: DayTrack, sectors: readonly Sector[]): Forecast {
  const { azimuths, elevations } = track;
  const { tops, sectorIndexes } = createSkyMask(sectors);
  const countsBySector = sectors.map(() => 0);
  let blockedCount = 0;
  let interruptionCount = 0;
  let lastBlockedIndex = -2;

  for (let index = 0; index < TRACK_SAMPLE_COUNT; index++) {
    const azimuth = azimuths[index] as number;
    if ((elevations[index] as number) < (tops[azimuth] as number)) {
      (countsBySector[sectorIndexes[azimuth] as number] as number)++;
      blockedCount++;
      if (index !== lastBlockedIndex + 1) {
        interruptionCount++;
      }
      lastBlockedIndex = index;
    }
  }
  return {
    timeBlockedPct: (100 * blockedCount) / TRACK_SAMPLE_COUNT,
    blockedMinutesPerDay: convertToMinutes(blockedCount),
    interruptionsPerDay: interruptionCount,
    sectorMinutesPerDay: countsBySector.map(convertToMinutes),
  };
}

export function forecastService(latitudeDeg: number, sectors: readonly Sector[]): Forecast {
  return scoreTrack(getDayTrack(latitudeDeg), sectors);
}

/** Null while sectors lack a position. An open sky has no loss at any latitude. */
export function forecastSky(sky: {
  position: GeoPosition | null;
  sectors: readonly Sector[];
}): Forecast | null {
  if (sky.sectors.length === 0) {
    return OPEN_SKY_FORECAST;
  }
  return sky.position && forecastService(sky.position.latitudeDeg, sky.sectors);
}
