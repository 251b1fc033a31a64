import type { WizardPage, WizardStep } from '../types/job.types';
import type { IconName } from '../types/theme.types';

export const WIZARD_STEPS: readonly { step: WizardStep; label: string; firstPage: WizardPage }[] = [
  { step: 1, label: 'Prepare', firstPage: 'Safety' },
  { step: 2, label: 'Position', firstPage: 'PreSetup' },
  { step: 3, label: 'Commission', firstPage: 'Ephemeris' },
];

export const WIZARD_PAGES: Record<WizardPage, { step: WizardStep; title: string; icon: IconName }> =
  {
    Safety: { step: 1, title: 'Safety measures', icon: 'shield' },
    Antenna: { step: 1, title: 'Select antenna', icon: 'radio' },
    Mount: { step: 1, title: 'Mount type', icon: 'tool' },
    Serial: { step: 1, title: 'Serial number', icon: 'hash' },
    ConnectionBox: { step: 1, title: 'Connection box', icon: 'hard-drive' },
    PreSetup: { step: 2, title: 'Blockage pre-setup', icon: 'sliders' },
    ObstructionScan: { step: 2, title: 'Obstruction scan', icon: 'camera' },
    BlockageSettings: { step: 2, title: 'Blockage settings', icon: 'pie-chart' },
    Alignment: { step: 2, title: 'Tilt and heading', icon: 'compass' },
    LteCheck: { step: 2, title: 'LTE interference', icon: 'activity' },
    Ephemeris: { step: 3, title: 'Ephemeris', icon: 'upload' },
    Commissioning: { step: 3, title: 'Commissioning', icon: 'check-square' },
    Report: { step: 3, title: 'Installation report', icon: 'file-text' },
  };
