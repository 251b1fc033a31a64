import { orderBy, sortBy } from 'es-toolkit';
import type { Survey } from '../../types/blockage.types';
import { calculateBlockedPct } from './blockedArea';
import { forecastSky } from './forecast';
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

/**
 * Best first: by time blocked, then by blocked area. Unchecked sky counts as blocked, so a spot
 * cannot win through an incomplete sweep. No spot is best in a tie, or while one lacks a forecast.
 */
export function rankSurveys(surveys: readonly Survey[]): { survey: Survey; isBest: boolean }[] {
  const scores = surveys.map((survey) => {
    const uncheckedSectors = survey.uncheckedRanges.map((range) => ({ ...range, elMaxDeg: 90 }));
    const sectors = [...survey.sectors, ...uncheckedSectors];
    return {
      survey,
      timePct: forecastSky({ position: survey.position, sectors })?.timeBlockedPct ?? Infinity,
      areaPct: calculateBlockedPct(sectors, survey.minElevationDeg),
    };
  });
  const ranking = sortBy(scores, ['timePct', 'areaPct']);
  const [first, second] = ranking;
  const isTie = first?.timePct === second?.timePct && first?.areaPct === second?.areaPct;
  const hasBest = scores.length > 1 && !isTie && scores.every(({ timePct }) => timePct < Infinity);
  return ranking.map(({ survey }, index) => ({ survey, isBest: hasBest && index === 0 }));
}
