import { secondsInDay } from 'date-fns/constants';
import { createObserver, findHighestSatellite, locateSatellite } from './constellation';

export const TRACK_STEP_S = 2;
export const TRACK_SAMPLE_COUNT = secondsInDay / TRACK_STEP_S;
export const AZIMUTH_UNITS_PER_DEGREE = 10;
export const ELEVATION_UNITS_PER_DEGREE = 100;

/** A satellite that is the highest at both ends of a block is taken to be so throughout. */
const SAMPLES_PER_BLOCK = 8;
const LATITUDE_STEPS_PER_DEGREE = 4;
const MAX_CACHED_TRACKS = 16;

/** The serving satellite through one day. Angles are integers, which score fastest without a JIT. */
export interface DayTrack {
  azimuths: Uint16Array;
  elevations: Uint16Array;
  /** The index of the first sample after each handover. */
  handoverIndexes: number[];
}

const cachedTracks = new Map<number, DayTrack>();

function computeDayTrack(latitudeDeg: number): DayTrack {
  const observer = createObserver(latitudeDeg);
  const azimuths = new Uint16Array(TRACK_SAMPLE_COUNT);
  const elevations = new Uint16Array(TRACK_SAMPLE_COUNT);
  const handoverIndexes: number[] = [];
  let satellite = findHighestSatellite(observer, 0);
  let blockEndId = satellite.id;

  for (let index = 0; index < TRACK_SAMPLE_COUNT; index++) {
    const timeS = index * TRACK_STEP_S;
    if (satellite.id !== blockEndId) {
      const highest = findHighestSatellite(observer, timeS);
      if (highest.id !== satellite.id) {
        handoverIndexes.push(index);
        satellite = highest;
      }
    }
    if (index % SAMPLES_PER_BLOCK === 0) {
      blockEndId = findHighestSatellite(observer, timeS + SAMPLES_PER_BLOCK * TRACK_STEP_S).id;
    }
    const direction = locateSatellite(observer, satellite, timeS);
    azimuths[index] = direction.azimuthDeg * AZIMUTH_UNITS_PER_DEGREE;
    elevations[index] = direction.elevationDeg * ELEVATION_UNITS_PER_DEGREE;
  }
  return { azimuths, elevations, handoverIndexes };
}

/** Cached by rounded latitude, so the spots of one site share a track. */
export function getDayTrack(latitudeDeg: number): DayTrack {
  const roundedDeg =
    Math.round(latitudeDeg * LATITUDE_STEPS_PER_DEGREE) / LATITUDE_STEPS_PER_DEGREE;
  const cachedTrack = cachedTracks.get(roundedDeg);
  if (cachedTrack) {
    return cachedTrack;
  }
  if (cachedTracks.size >= MAX_CACHED_TRACKS) {
    cachedTracks.clear();
  }
  const track = computeDayTrack(roundedDeg);
  cachedTracks.set(roundedDeg, track);
  return track;
}
