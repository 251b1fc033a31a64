import type { JobParam } from './jobs.types';

/** A sky belongs either to a job or to a stand-alone survey. */
export type SkyTarget = JobParam | { surveyId: string };

export type SkyParams = {
  PreSetup: JobParam;
  ObstructionScan: JobParam;
  BlockageSettings: JobParam;
  ObstructionAnalysis: JobParam;
  Surveys: undefined;
};
