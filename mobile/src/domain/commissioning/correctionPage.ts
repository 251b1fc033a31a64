import type { BlockageConfig } from '../../types/blockage.types';
import type { CheckId, CheckResult } from '../../types/commissioning.types';
import type { WizardPage } from '../../types/job.types';
import { findZoneProblem, isAwaitingTrueNorth } from '../sky/zones';

const CORRECTION_PAGES: Partial<Record<CheckId, WizardPage>> = {
  terminal: 'Serial',
  level: 'Alignment',
  zones: 'BlockageSettings',
  ephemeris: 'Ephemeris',
};

/** The wizard page on which the installer corrects `check`. */
export function getCorrectionPage(
  check: CheckResult,
  config: BlockageConfig | undefined,
): WizardPage | undefined {
  const isHeadingMissing =
    config && !isAwaitingTrueNorth(config) && check.detail === findZoneProblem(config, 'yaw');
  return isHeadingMissing ? 'PreSetup' : CORRECTION_PAGES[check.id];
}
