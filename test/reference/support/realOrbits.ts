import { chunk, maxBy, range } from 'es-toolkit';
import { ecfToLookAngles, eciToEcf, gstime, propagate, twoline2satrec } from 'satellite.js';

// An implementation that shares no code with the forecast, so that it can judge it.

const DEGREES_PER_RADIAN = 180 / Math.PI;
const SECONDS_PER_DAY = 86_400;
const IN_SERVICE_TURNS_PER_DAY = { min: 13, max: 13.3 };

// A satellite's elevation changes by at most 0.35° a second, so one that is 8° below the highest
// in the middle of a 20 s window cannot be the highest anywhere in it.
const WINDOW_S = 20;
const CANDIDATE_MARGIN_DEG = 8;

export function parseSatellitesInService(tleText) {
  return chunk(tleText.trim().split(/\r?\n/), 3)
    .map(([, firstLine, secondLine]) => twoline2satrec(firstLine, secondLine))
    .filter((satellite) => {
      const turnsPerDay = (satellite.no * 1440) / (2 * Math.PI);
      const { min, max } = IN_SERVICE_TURNS_PER_DAY;
      return turnsPerDay >= min && turnsPerDay <= max;
    });
}

/** Earth-fixed positions, with the x axis at `longitudeDeg`. */
export function propagateSatellites(satellites, timeMs, longitudeDeg = 0) {
  const date = new Date(timeMs);
  const siderealTime = gstime(date) + longitudeDeg / DEGREES_PER_RADIAN;
  return satellites.map((satellite) => eciToEcf(propagate(satellite, date).position, siderealTime));
}

function getDirections(positions, latitudeDeg) {
  const observer = { latitude: latitudeDeg / DEGREES_PER_RADIAN, longitude: 0, height: 0 };
  return positions.map((position) => {
    const { azimuth, elevation } = ecfToLookAngles(observer, position);
    return {
      azimuthDeg: azimuth * DEGREES_PER_RADIAN,
      elevationDeg: elevation * DEGREES_PER_RADIAN,
    };
  });
}

export function findHighestDirection(positions, latitudeDeg) {
  return maxBy(getDirections(positions, latitudeDeg), ({ elevationDeg }) => elevationDeg);
}

/** For each latitude, the direction of the highest satellite at each second of a day. */
export function computeRealTracks(satellites, latitudesDeg, longitudeDeg, dayStartMs) {
  const getPositions = (subset, timeS) =>
    propagateSatellites(subset, dayStartMs + timeS * 1000, longitudeDeg);
  const tracks = latitudesDeg.map(() => []);
  for (const startS of range(0, SECONDS_PER_DAY, WINDOW_S)) {
    const positions = getPositions(satellites, startS + WINDOW_S / 2);
    latitudesDeg.forEach((latitudeDeg, trackIndex) => {
      const elevations = getDirections(positions, latitudeDeg).map((look) => look.elevationDeg);
      const minElevationDeg = Math.max(...elevations) - CANDIDATE_MARGIN_DEG;
      const candidates = satellites.filter((_, index) => elevations[index] >= minElevationDeg);
      for (const timeS of range(startS, startS + WINDOW_S)) {
        const candidatePositions = getPositions(candidates, timeS);
        tracks[trackIndex].push(findHighestDirection(candidatePositions, latitudeDeg));
      }
    });
  }
  return tracks;
}

function isHidden({ azimuthDeg, elevationDeg }, { azStartDeg, azEndDeg, elMaxDeg }) {
  const isInside =
    azStartDeg < azEndDeg
      ? azimuthDeg >= azStartDeg && azimuthDeg < azEndDeg
      : azimuthDeg >= azStartDeg || azimuthDeg < azEndDeg;
  return isInside && elevationDeg < elMaxDeg;
}

export function scoreRealTrack(track, sectors) {
  const samples = track.map((direction) => sectors.some((sector) => isHidden(direction, sector)));
  return {
    timeBlockedPct: (100 * samples.filter(Boolean).length) / samples.length,
    interruptionsPerDay: samples.filter((isBlocked, index) => isBlocked && !samples[index - 1])
      .length,
  };
}
