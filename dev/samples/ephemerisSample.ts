import { toGpsSeconds } from '@boresight/mobile/src/domain/ephemeris/ltefFormat';

const FULL_SATELLITE_COUNT = 580;
const PLANE_COUNT = 12;

/** Text in the shape of ltef.csv. Its orbits are made up: never upload it to a real terminal. */
export function createEphemerisSample(
  issuedAtMs: number,
  satelliteCount = FULL_SATELLITE_COUNT,
): string {
  const gpsSeconds = toGpsSeconds(issuedAtMs);
  const rows = Array.from({ length: satelliteCount }, (_, index) => {
    const plane = index % PLANE_COUNT;
    const identity = [index + 1, gpsSeconds + 1800 + index * 9, gpsSeconds];
    const orbit = [plane * 90 - 500, plane - 6, 1900, 4096, plane * 11_100, index * 450];
    return [...identity, ...orbit, -20, plane * 40, 3, 0, 0, 0, 0, 16].join(',');
  });
  return `${rows.join('\n')}\n`;
}
