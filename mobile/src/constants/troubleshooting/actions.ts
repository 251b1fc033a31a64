import type { IconName } from '../../types/theme.types';
import type {
  RecoveryActionId,
  RemedyAction,
  ScreenAction,
} from '../../types/troubleshooting.types';

interface ActionText {
  label: string;
  hint?: string;
  /** Shown while the action runs. */
  progress?: string;
  icon: IconName;
}

export const RECOVERY_ACTIONS: Record<RecoveryActionId, ActionText> = {
  reconnect: {
    label: 'Reconnect',
    hint: 'Looks for the terminal again at its last address',
    progress: 'Looking for the terminal…',
    icon: 'wifi',
  },
  uploadEphemeris: {
    label: 'Upload the ephemeris again',
    hint: 'Sends the file that is kept on this phone',
    progress: 'Uploading…',
    icon: 'upload',
  },
  sendZones: {
    label: 'Send the zones again',
    hint: 'Sends the saved sectors, then reads them back',
    progress: 'Sending…',
    icon: 'pie-chart',
  },
  calibrateNorth: {
    label: 'Recalibrate north',
    hint: 'Use it after the antenna has been moved or turned',
    progress: 'Calibrating. This can take 15 minutes. Keep the antenna still.',
    icon: 'compass',
  },
  commission: {
    label: 'Commission again',
    hint: 'Runs every check from the start',
    progress: 'Starting…',
    icon: 'check-square',
  },
  reboot: {
    label: 'Reboot the terminal',
    hint: 'Service and Wi-Fi stop while it restarts',
    progress: 'Waiting for the terminal to restart…',
    icon: 'power',
  },
  shareDiagnostics: {
    label: 'Share diagnostics',
    hint: 'A file for support, with no passwords',
    progress: 'Preparing the file…',
    icon: 'share',
  },
};

export const SCREEN_ACTIONS = {
  connect: { label: 'Open Connect', screen: 'Connect' },
  logs: { label: 'Analyse a log', screen: 'Logs' },
  survey: { label: 'Survey another spot', screen: 'Surveys' },
  serial: { label: 'Correct the serial number', jobPage: 'Serial' },
  scan: { label: 'Scan for obstructions', jobPage: 'ObstructionScan' },
  blockage: { label: 'Open blockage settings', jobPage: 'BlockageSettings' },
  alignment: { label: 'Open tilt and heading', jobPage: 'Alignment' },
  lteCheck: { label: 'Open the LTE check', jobPage: 'LteCheck' },
  ephemeris: { label: 'Choose an ephemeris', jobPage: 'Ephemeris' },
} satisfies Record<string, ScreenAction>;

export function getActionText(action: RemedyAction): ActionText {
  return typeof action === 'string'
    ? RECOVERY_ACTIONS[action]
    : { label: action.label, icon: 'arrow-right' };
}
