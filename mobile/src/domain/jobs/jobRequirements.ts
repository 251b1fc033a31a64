import type { Installation, JobState, WizardPage, WizardStep } from '../../types/job.types';
import { getSecondSerialRule } from './serials';

export interface Requirement {
  label: string;
  /** The page on which the user meets the requirement. */
  page: WizardPage;
  isMet(job: Installation): boolean;
}

const PREPARATION_REQUIREMENTS: Requirement[] = [
  {
    label: 'Acknowledge the safety measures',
    page: 'Safety',
    isMet: (job) => job.safetyAcknowledged,
  },
  { label: 'Select the antenna', page: 'Antenna', isMet: (job) => job.antenna !== null },
  { label: 'Enter the serial number', page: 'Serial', isMet: (job) => job.terminalSerial !== null },
  {
    label: 'Enter the second antenna’s serial',
    page: 'Serial',
    isMet: (job) => job.secondSerial !== null || getSecondSerialRule(job) !== 'required',
  },
];

const BLOCKAGE_REQUIREMENT: Requirement = {
  label: 'Save the blockage settings',
  page: 'BlockageSettings',
  isMet: (job) => isStepComplete(job, 2),
};

const STEP_REQUIREMENTS: Record<WizardStep, Requirement[]> = {
  1: [],
  2: PREPARATION_REQUIREMENTS,
  3: [...PREPARATION_REQUIREMENTS, BLOCKAGE_REQUIREMENT],
};

const COMPLETED_STEP_COUNTS: Record<JobState, number> = {
  draft: 0,
  positioning: 1,
  commissioning: 2,
  failed: 2,
  commissioned: 3,
  reported: 3,
};

export function isStepComplete(job: Installation, step: WizardStep): boolean {
  return COMPLETED_STEP_COUNTS[job.state] >= step;
}

/** What `job` lacks before `step` can start. */
export function listMissingRequirements(job: Installation, step: WizardStep): Requirement[] {
  return STEP_REQUIREMENTS[step].filter((requirement) => !requirement.isMet(job));
}

export function listMissingPreparation(job: Installation): Requirement[] {
  return listMissingRequirements(job, 2);
}
