import { ACCOUNT_STATES } from './accountStates';
import { COMMISSION_STATES } from './commissionStates';
import { CONFIRMATION_STATES } from './confirmationStates';
import { FAULT_STATES } from './faultStates';
import { LOG_STATES } from './logStates';
import { MONITOR_STATES } from './monitorStates';
import { POSITION_STATES } from './positionStates';
import { PREPARE_STATES } from './prepareStates';
import { REPORT_STATES } from './reportStates';
import { SETTINGS_STATES } from './settingsStates';
import { SUPPORT_STATES } from './supportStates';
import { SURVEY_STATES } from './surveyStates';

/** Each scenario starts on a new phone, and passes through its states in order. */
export const SCENARIOS = {
  account: ACCOUNT_STATES,
  monitor: MONITOR_STATES,
  settings: SETTINGS_STATES,
  prepare: PREPARE_STATES,
  position: POSITION_STATES,
  survey: SURVEY_STATES,
  commission: COMMISSION_STATES,
  report: REPORT_STATES,
  log: LOG_STATES,
  support: SUPPORT_STATES,
  confirmation: CONFIRMATION_STATES,
  fault: FAULT_STATES,
};
