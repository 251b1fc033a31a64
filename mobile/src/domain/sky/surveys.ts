import { orderBy } from 'es-toolkit';
import type { Survey } from '../../types/blockage.types';
import { isOtherSite } from './siteDistance';
import { isSkyUnsurveyed } from './skySurvey';

const DEFAULT_NAME_PATTERN = /^Spot (\d+)$/;
const DEFAULT_COMPARISON_COUNT = 4;

export function getNextSurveyName(surveys: readonly Survey[]): string {
  const usedNumbers = surveys.map(({ name }) => Number(DEFAULT_NAME_PATTERN.exec(name)?.[1] ?? 0));
  return `Spot ${Math.max(surveys.length, ...usedNumbers) + 1}`;
}

export function sortNewestFirst(surveys: readonly Survey[]): Survey[] {
  return orderBy(surveys, ['createdAt'], ['desc']);
}

/** The newest surveyed spots of the site that was surveyed last. */
export function listLatestSiteSurveys(surveys: readonly Survey[]): Survey[] {
  const surveyedSpots = sortNewestFirst(surveys).filter((survey) => !isSkyUnsurveyed(survey));
  const sitePosition = surveyedSpots[0]?.position ?? null;
  return surveyedSpots
    .filter((survey) => !isOtherSite(survey.position, sitePosition))
    .slice(0, DEFAULT_COMPARISON_COUNT);
}
