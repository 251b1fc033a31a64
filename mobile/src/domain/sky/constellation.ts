import { range } from 'es-toolkit';
import type { SkyDirection } from '../../types/sweep.types';
import { RADIANS_PER_DEGREE } from '../angles';

// An ideal OneWeb-type constellation. docs/sky-method.md describes the model and its accuracy.
const PLANE_COUNT = 12;
const SATELLITES_PER_PLANE = 48;
const PLANE_SPACING_RAD = 15.25 * RADIANS_PER_DEGREE;
const INCLINATION_RAD = 87.9 * RADIANS_PER_DEGREE;
const ALTITUDE_KM = 1200;

const EARTH_RADIUS_KM = 6371;
const EARTH_GRAVITY_KM3_PER_S2 = 398_600.4418;
const EARTH_ROTATION_RAD_PER_S = 7.292115e-5;

const ORBIT_RADIUS_KM = EARTH_RADIUS_KM + ALTITUDE_KM;
const MEAN_MOTION_RAD_PER_S = Math.sqrt(EARTH_GRAVITY_KM3_PER_S2 / ORBIT_RADIUS_KM ** 3);
const SLOT_SPACING_RAD = (2 * Math.PI) / SATELLITES_PER_PLANE;
const SIN_INCLINATION = Math.sin(INCLINATION_RAD);
const COS_INCLINATION = Math.cos(INCLINATION_RAD);

const { atan2, cos, round, sin, sqrt } = Math;

interface OrbitalPlane {
  index: number;
  nodeRad: number;
  phaseRad: number;
}

/** Real planes drift against each other, so each pair of neighbours gets a different stagger. */
const PLANES: OrbitalPlane[] = range(PLANE_COUNT).map((index) => ({
  index,
  nodeRad: index * PLANE_SPACING_RAD,
  phaseRad: (index ** 2 / (2 * (PLANE_COUNT - 1))) * SLOT_SPACING_RAD,
}));

export interface Satellite {
  /** From 1 to 576. */
  id: number;
  nodeRad: number;
  /** The angle from the ascending node at time 0. */
  phaseRad: number;
}

export interface Observer {
  sinLatitude: number;
  cosLatitude: number;
}

export interface ServingSatellite extends SkyDirection {
  satelliteId: number;
}

export function createObserver(latitudeDeg: number): Observer {
  const latitudeRad = latitudeDeg * RADIANS_PER_DEGREE;
  return { sinLatitude: sin(latitudeRad), cosLatitude: cos(latitudeRad) };
}

/** Within a plane the nearest satellite follows from one angle, so only the planes are visited. */
export function findHighestSatellite(observer: Observer, timeS: number): Satellite {
  const { sinLatitude, cosLatitude } = observer;
  const highest = { id: 0, nodeRad: 0, phaseRad: 0 };
  let maxCosSeparation = -1;
  for (const { index, nodeRad, phaseRad } of PLANES) {
    const hourAngleRad = EARTH_ROTATION_RAD_PER_S * timeS - nodeRad;
    // The observer, projected onto the plane with x towards the ascending node.
    const x = cosLatitude * cos(hourAngleRad);
    const y = cosLatitude * sin(hourAngleRad) * COS_INCLINATION + sinLatitude * SIN_INCLINATION;
    const offsetRad = atan2(y, x) - phaseRad - MEAN_MOTION_RAD_PER_S * timeS;
    const slot = round(offsetRad / SLOT_SPACING_RAD);
    const cosSeparation = sqrt(x * x + y * y) * cos(offsetRad - slot * SLOT_SPACING_RAD);
    if (cosSeparation > maxCosSeparation) {
      maxCosSeparation = cosSeparation;
      const slotIndex = slot - SATELLITES_PER_PLANE * Math.floor(slot / SATELLITES_PER_PLANE);
      highest.id = index * SATELLITES_PER_PLANE + slotIndex + 1;
      highest.nodeRad = nodeRad;
      highest.phaseRad = phaseRad + slotIndex * SLOT_SPACING_RAD;
    }
  }
  return highest;
}

export function locateSatellite(
  { sinLatitude, cosLatitude }: Observer,
  satellite: Satellite,
  timeS: number,
): ServingSatellite {
  const hourAngleRad = EARTH_ROTATION_RAD_PER_S * timeS - satellite.nodeRad;
  const sinHourAngle = sin(hourAngleRad);
  const cosHourAngle = cos(hourAngleRad);
  // The satellite, in orbit radii, with x towards the ascending node and z towards the pole.
  const phaseRad = satellite.phaseRad + MEAN_MOTION_RAD_PER_S * timeS;
  const sinPhase = sin(phaseRad);
  const x = cos(phaseRad);
  const y = sinPhase * COS_INCLINATION;
  const z = sinPhase * SIN_INCLINATION;

  const towardsMeridian = x * cosHourAngle + y * sinHourAngle;
  const east = y * cosHourAngle - x * sinHourAngle;
  const north = z * cosLatitude - towardsMeridian * sinLatitude;
  const up = z * sinLatitude + towardsMeridian * cosLatitude - EARTH_RADIUS_KM / ORBIT_RADIUS_KM;
  return {
    satelliteId: satellite.id,
    azimuthDeg: (atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360,
    elevationDeg: atan2(up, sqrt(east * east + north * north)) / RADIANS_PER_DEGREE,
  };
}

/** The satellite in use, which is the highest one. `timeS` counts from any fixed epoch. */
export function getServingSatellite(latitudeDeg: number, timeS: number): ServingSatellite {
  const observer = createObserver(latitudeDeg);
  return locateSatellite(observer, findHighestSatellite(observer, timeS), timeS);
}
