import type { JobParam } from './jobs.types';

interface SurveyParam {
  surveyId: string;
}

/** A sky belongs either to a job or to a stand-alone survey. */
export type SkyTarget = JobParam | SurveyParam;

export type SkyParams = {
  PreSetup: JobParam;
  LoadData: JobParam;
  ObstructionScan: JobParam;
  BlockageSettings: JobParam;
  ObstructionAnalysis: JobParam;
  Surveys: undefined;
  Survey: SurveyParam;
  CompareSurveys: undefined;
};
