import type { CheckId, Verifier } from '../../types/commissioning.types';

export const CHECK_LABELS: Record<CheckId, string> = {
  terminal: 'Terminal',
  antenna: 'Antenna',
  level: 'Level',
  zones: 'Zones',
  ephemeris: 'Ephemeris',
  position: 'Position',
  trueNorth: 'True north',
  service: 'Service',
};

export const VERIFIER_LABELS: Record<Verifier, string> = {
  terminal: 'Confirmed by the terminal',
  installer: 'Confirmed by the installer',
};
