import type { Sector } from '@boresight/shared/sector';
import { round } from 'es-toolkit';
import type { AzimuthRange, NorthReference } from '../../types/blockage.types';
import { formatMinutes } from '../format/durations';
import { formatDegrees, formatPercent } from '../format/units';
import { getRangeCenterDeg, isFullCircle } from './azimuthRanges';

export const NORTH_LABELS: Record<NorthReference, string> = {
  true: 'True north',
  magnetic: 'Magnetic north',
};

const COMPASS_POINTS = [
  'North',
  'North-east',
  'East',
  'South-east',
  'South',
  'South-west',
  'West',
  'North-west',
];

export function formatRangeDirection(range: AzimuthRange): string {
  const pointIndex = Math.round(getRangeCenterDeg(range) / 45) % COMPASS_POINTS.length;
  return isFullCircle(range) ? 'All around' : (COMPASS_POINTS[pointIndex] as string);
}

export function formatRange({ azStartDeg, azEndDeg }: AzimuthRange): string {
  return `${round(azStartDeg, 1)}°–${round(azEndDeg, 1)}°`;
}

/** For example `350°–20°, up to 30°`. */
export function formatSector(sector: Sector): string {
  return `${formatRange(sector)}, up to ${round(sector.elMaxDeg, 1)}°`;
}

/** A share that is not zero never prints as zero. */
export function formatTimeShare(timeBlockedPct: number): string {
  return timeBlockedPct > 0 && timeBlockedPct < 0.1 ? '<0.1%' : formatPercent(timeBlockedPct);
}

export function formatSectorCost(minutesPerDay: number): string {
  return minutesPerDay === 0 ? 'No loss' : `${formatMinutes(minutesPerDay)} a day`;
}

export function describeDeclination(declinationDeg: number): string {
  const side = declinationDeg < 0 ? 'west' : 'east';
  return `Here a compass points ${formatDegrees(Math.abs(declinationDeg))} ${side} of true north.`;
}
