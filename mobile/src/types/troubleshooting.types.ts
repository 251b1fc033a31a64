import type { GuideId } from './guide.types';
import type { Scene } from './illustration.types';
import type { WizardPage } from './job.types';
import type { IconName } from './theme.types';

/** Acts on the terminal or the phone, and reports a result. */
export type RecoveryActionId =
  | 'reconnect'
  | 'uploadEphemeris'
  | 'sendZones'
  | 'calibrateNorth'
  | 'commission'
  | 'reboot'
  | 'shareDiagnostics';

/** Empty when there is nothing to report, as after a cancellation. */
export interface RecoveryResult {
  message?: string;
  /** The wizard page that shows the action's progress. */
  jobPage?: WizardPage;
}

/** Opens the screen on which the user makes the correction. */
export type ScreenAction = { label: string } & (
  { screen: 'Connect' | 'Logs' | 'Surveys' } | { jobPage: WizardPage }
);

export type RemedyAction = RecoveryActionId | ScreenAction;

/** A leaf of the tree. */
export interface Remedy {
  title: string;
  cause: string;
  steps: string[];
  /** The first is the main action, and every role may use it. */
  actions: [Exclude<RemedyAction, 'reboot'>, ...RemedyAction[]];
  scene?: Scene;
  guideId?: GuideId;
}

/** The questions that readings and records can answer. */
type FindingId =
  | 'phoneOnWifi'
  | 'onTerminalWifi'
  | 'terminalResponds'
  | 'antennaHealthy'
  | 'hasPositionFix'
  | 'ephemerisLoaded'
  | 'satelliteBlocked'
  | 'hasSignal'
  | 'serviceRegistered'
  | 'sinrSufficient'
  | 'northCalibrated'
  | 'antennaLevel'
  | 'interferenceMeasured'
  | 'interferenceDetected'
  | 'temperatureNormal'
  | 'temperatureCritical'
  | 'serialMatches'
  | 'ephemerisAccepted'
  | 'hasEphemerisFile'
  | 'fileRejected'
  | 'zonesConfirmed'
  | 'zonesReady';

export interface Finding {
  isYes: boolean;
  /** What was observed, in the user's words. */
  evidence: string;
}

/** Absent or null where nothing was reported, in which case the user is asked. */
export type Findings = Partial<Record<FindingId, Finding | null>>;

export interface Question {
  text: string;
  hint?: string;
  findingId?: FindingId;
  scene?: Scene;
}

export interface Decision {
  question: Question;
  yes: TreeNode;
  no: TreeNode;
}

export type TreeNode = Decision | Remedy;

export type SymptomId =
  | 'noWifi'
  | 'noTerminal'
  | 'staleReadings'
  | 'wrongTerminal'
  | 'offline'
  | 'noPositionFix'
  | 'noSatellite'
  | 'blocked'
  | 'noService'
  | 'serviceUnknown'
  | 'regularDrops'
  | 'lowSinr'
  | 'interference'
  | 'antennaFault'
  | 'heat'
  | 'notLevel'
  | 'trueNorth'
  | 'ephemeris'
  | 'zones';

export interface Symptom {
  title: string;
  group: 'Phone and terminal' | 'Signal and service' | 'Antenna and setup';
  icon: IconName;
  /** Other words that installers search for. */
  keywords: string;
  root: Decision;
}

export interface AnsweredQuestion {
  question: Question;
  isYes: boolean;
  /** Null when the user answered. */
  evidence: string | null;
}
