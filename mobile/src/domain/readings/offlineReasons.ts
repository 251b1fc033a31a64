import type { OfflineReason } from '../../types/reading.types';
import type { StateAppearance } from '../../types/theme.types';
import { NOT_REPORTED_APPEARANCE } from './terminalLabels';

interface OfflineReasonText {
  title: string;
  cause: string;
  nextStep: string;
}

export const OFFLINE_REASON_TEXTS: Record<OfflineReason, OfflineReasonText> = {
  readingStale: {
    title: 'No recent reading',
    cause: 'The terminal has not answered for three statistics intervals.',
    nextStep: 'Check that it has power and that this phone is on its Wi-Fi.',
  },
  serviceNotReported: {
    title: 'Service state not reported',
    cause: 'This terminal does not say whether its service is up. That is not an outage.',
    nextStep: 'Read the state on the terminal’s own page, or open a website over its Wi-Fi.',
  },
  antennaFault: {
    title: 'Antenna fault',
    cause: 'The antenna reports a fault.',
    nextStep: 'Switch the power off, reseat both ends of the antenna cable, then switch it on.',
  },
  noPositionFix: {
    title: 'No position fix',
    cause: 'The terminal does not know where it is, so it cannot find a satellite.',
    nextStep: 'Clear anything that covers the antenna, then wait a few minutes.',
  },
  noEphemeris: {
    title: 'No ephemeris',
    cause: 'The terminal has no ephemeris, so it does not know where the satellites are.',
    nextStep: 'Upload a current ephemeris file in step 3 of the installation.',
  },
  blocked: {
    title: 'Satellite blocked',
    cause: 'Something stands between the antenna and the satellite.',
    nextStep: 'Wait for the next satellite. If it keeps happening, raise or move the mount.',
  },
  noSatellite: {
    title: 'No satellite',
    cause: 'The antenna is not tracking a satellite.',
    nextStep: 'Check that the antenna is level and has open sky, then let it search.',
  },
  notRegistered: {
    title: 'Service not registered',
    cause: 'The terminal sees a satellite, but the network has not let it in.',
    nextStep: 'Leave the antenna alone. Ask the operator whether this terminal is activated.',
  },
  lowSinr: {
    title: 'Signal too weak',
    cause: 'A flat panel must report a SINR of 0 dB or more.',
    nextStep: 'A short dip at a handover is normal. If it lasts, look for obstructions and LTE.',
  },
};

/** The Online/Offline chip. */
export function getServiceAppearance(reason: OfflineReason | null): StateAppearance {
  if (reason === null) {
    return { label: 'Online', tone: 'good', icon: 'check-circle' };
  }
  return reason === 'serviceNotReported'
    ? NOT_REPORTED_APPEARANCE
    : { label: 'Offline', tone: 'fault', icon: 'x-circle' };
}
