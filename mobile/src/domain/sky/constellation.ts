import { range } from 'es-toolkit';
import type { SkyDirection } from '../../types/sweep.types';
import { RADIANS_PER_DEGREE } from '../angles';

// An idealized OneWeb-type constellation. docs/sky-method.md gives the source of each value.
const PLANE_COUNT = 12;
const PLANE_SPACING_RAD = 15.25 * RADIANS_PER_DEGREE;
const INCLINATION_RAD = 87.9 * RADIANS_PER_DEGREE;
const MEAN_ALTITUDE_KM = 1200;
const ALTITUDE_STEP_KM = 4;
/** Each orbit is this much lower over the north pole, and higher over the south pole. */
const POLAR_OFFSET_KM = 9;
const SLOTS_PER_PLANE = 47;
/** A spare flies half a slot ahead of every twelfth slot. */
const SLOTS_PER_SPARE = 12;

const EQUATORIAL_RADIUS_KM = 6378.137;
const EARTH_ECCENTRICITY_SQUARED = 0.00669438;
const EARTH_GRAVITY_KM3_PER_S2 = 398_600.4418;
const EARTH_ROTATION_RAD_PER_S = 7.292115e-5;

const SATELLITES_PER_PLANE = SLOTS_PER_PLANE + Math.ceil(SLOTS_PER_PLANE / SLOTS_PER_SPARE);
const SLOT_SPACING_RAD = (2 * Math.PI) / SLOTS_PER_PLANE;
const SIN_INCLINATION = Math.sin(INCLINATION_RAD);
const COS_INCLINATION = Math.cos(INCLINATION_RAD);

const { atan2, cos, floor, round, sin, sqrt } = Math;

interface OrbitalPlane {
  firstSatelliteId: number;
  nodeRad: number;
  radiusKm: number;
  meanMotionRadPerS: number;
}

/** Neighbouring planes alternate between the upper and lower altitudes, so they drift apart. */
const PLANES = range(PLANE_COUNT).map((index): OrbitalPlane => {
  const altitudeLevel = floor(index / 2) + (index % 2 === 0 ? PLANE_COUNT / 2 : 0);
  const altitudeKm = MEAN_ALTITUDE_KM + (altitudeLevel - (PLANE_COUNT - 1) / 2) * ALTITUDE_STEP_KM;
  const radiusKm = EQUATORIAL_RADIUS_KM + altitudeKm;
  return {
    firstSatelliteId: index * SATELLITES_PER_PLANE + 1,
    nodeRad: index * PLANE_SPACING_RAD,
    radiusKm,
    meanMotionRadPerS: sqrt(EARTH_GRAVITY_KM3_PER_S2 / radiusKm ** 3),
  };
});

interface Satellite {
  id: number;
  plane: OrbitalPlane;
  /** The angle from the ascending node at time 0. */
  phaseRad: number;
}

interface MeridianPoint {
  distanceFromAxisKm: number;
  distanceFromEquatorKm: number;
}

/** A point at sea level on the WGS 84 ellipsoid. */
interface Observer extends MeridianPoint {
  sinLatitude: number;
  cosLatitude: number;
  /** Straight up, at orbit altitude. The local vertical does not pass through the Earth's centre. */
  zenith: MeridianPoint;
}

export interface ServingSatellite extends SkyDirection {
  satelliteId: number;
}

export function createObserver(latitudeDeg: number): Observer {
  const sinLatitude = sin(latitudeDeg * RADIANS_PER_DEGREE);
  const cosLatitude = cos(latitudeDeg * RADIANS_PER_DEGREE);
  const normalKm = EQUATORIAL_RADIUS_KM / sqrt(1 - EARTH_ECCENTRICITY_SQUARED * sinLatitude ** 2);
  const getPoint = (heightKm: number): MeridianPoint => ({
    distanceFromAxisKm: (normalKm + heightKm) * cosLatitude,
    distanceFromEquatorKm: (normalKm * (1 - EARTH_ECCENTRICITY_SQUARED) + heightKm) * sinLatitude,
  });
  return { ...getPoint(0), sinLatitude, cosLatitude, zenith: getPoint(MEAN_ALTITUDE_KM) };
}

/** `offsetSlots` is in [0, SLOTS_PER_PLANE]. The slot of a spare ends in a half. */
function findNearestSlot(offsetSlots: number): number {
  const hasSpare = floor(offsetSlots) % SLOTS_PER_SPARE === 0;
  return hasSpare ? round(offsetSlots * 2) / 2 : round(offsetSlots);
}

function createSatellite(plane: OrbitalPlane, slot: number): Satellite {
  const index = Number.isInteger(slot)
    ? slot % SLOTS_PER_PLANE
    : SLOTS_PER_PLANE + floor(slot / SLOTS_PER_SPARE);
  return { id: plane.firstSatelliteId + index, plane, phaseRad: slot * SLOT_SPACING_RAD };
}

/** Iterates over planes, not satellites: each plane's nearest slot has a closed form. */
export function findHighestSatellite(observer: Observer, timeS: number): Satellite {
  const { distanceFromAxisKm, distanceFromEquatorKm } = observer.zenith;
  let nearestPlane = PLANES[0] as OrbitalPlane;
  let nearestSlot = 0;
  let maxProjectionKm = 0;
  for (const plane of PLANES) {
    const hourAngleRad = EARTH_ROTATION_RAD_PER_S * timeS - plane.nodeRad;
    // The zenith, projected onto the plane with x towards the ascending node.
    const x = distanceFromAxisKm * cos(hourAngleRad);
    const y =
      distanceFromAxisKm * sin(hourAngleRad) * COS_INCLINATION +
      distanceFromEquatorKm * SIN_INCLINATION;
    const inPlaneKm = sqrt(x * x + y * y);
    if (inPlaneKm <= maxProjectionKm) {
      continue;
    }
    const turns = (atan2(y, x) - plane.meanMotionRadPerS * timeS) / (2 * Math.PI);
    const offsetSlots = (turns - floor(turns)) * SLOTS_PER_PLANE;
    const slot = findNearestSlot(offsetSlots);
    const projectionKm = inPlaneKm * cos((offsetSlots - slot) * SLOT_SPACING_RAD);
    if (projectionKm > maxProjectionKm) {
      maxProjectionKm = projectionKm;
      nearestPlane = plane;
      nearestSlot = slot;
    }
  }
  return createSatellite(nearestPlane, nearestSlot);
}

export function locateSatellite(
  observer: Observer,
  { id, plane, phaseRad }: Satellite,
  timeS: number,
): ServingSatellite {
  const hourAngleRad = EARTH_ROTATION_RAD_PER_S * timeS - plane.nodeRad;
  const sinHourAngle = sin(hourAngleRad);
  const cosHourAngle = cos(hourAngleRad);
  const orbitAngleRad = phaseRad + plane.meanMotionRadPerS * timeS;
  const sinOrbitAngle = sin(orbitAngleRad);
  const radiusKm = plane.radiusKm - POLAR_OFFSET_KM * sinOrbitAngle;
  // In the equatorial plane, with x towards the ascending node.
  const x = radiusKm * cos(orbitAngleRad);
  const y = radiusKm * sinOrbitAngle * COS_INCLINATION;

  // From the observer to the satellite.
  const awayFromAxis = x * cosHourAngle + y * sinHourAngle - observer.distanceFromAxisKm;
  const alongAxis = radiusKm * sinOrbitAngle * SIN_INCLINATION - observer.distanceFromEquatorKm;
  const east = y * cosHourAngle - x * sinHourAngle;
  const north = alongAxis * observer.cosLatitude - awayFromAxis * observer.sinLatitude;
  const up = alongAxis * observer.sinLatitude + awayFromAxis * observer.cosLatitude;
  return {
    satelliteId: id,
    azimuthDeg: (atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360,
    elevationDeg: atan2(up, sqrt(east * east + north * north)) / RADIANS_PER_DEGREE,
  };
}

/** The satellite in use, which is the highest one. `timeS` counts from any fixed epoch. */
export function getServingSatellite(latitudeDeg: number, timeS: number): ServingSatellite {
  const observer = createObserver(latitudeDeg);
  return locateSatellite(observer, findHighestSatellite(observer, timeS), timeS);
}
