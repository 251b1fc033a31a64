import type { TerminalIdentity } from '../../types/terminal.types';
import type { StateAppearance } from '../../types/theme.types';

export const NOT_REPORTED_APPEARANCE: StateAppearance = {
  label: 'Not reported',
  tone: 'neutral',
  icon: 'help-circle',
};

export const NORTH_CALIBRATION_STATES = {
  notStarted: { label: 'Not calibrated', tone: 'caution' },
  running: { label: 'Calibrating…', tone: 'action' },
  complete: { label: 'Calibrated', tone: 'good' },
} as const;

export function getSerialLabel(identity: Pick<TerminalIdentity, 'serial'>): string {
  return identity.serial ?? 'Serial not reported';
}

export function getModelLabel({ vendor, model }: TerminalIdentity): string {
  return [vendor, model].filter(Boolean).join(' ') || 'Terminal';
}

export function getAntennaLabel(antennaIndex: number, antennaCount: number): string {
  return antennaCount > 1 ? `Antenna ${antennaIndex + 1}` : 'Antenna';
}
