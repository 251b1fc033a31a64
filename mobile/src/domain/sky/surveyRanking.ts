import type { Sector } from '@boresight/shared/sector';
import { sortBy } from 'es-toolkit';
import type { Survey } from '../../types/blockage.types';
import { calculateBlockedPct } from './blockedArea';
import { forecastSky } from './forecast';

interface Loss {
  /** Infinity without a forecast. */
  timePct: number;
  areaPct: number;
}

function calculateLoss({ position, minElevationDeg }: Survey, sectors: readonly Sector[]): Loss {
  return {
    timePct: forecastSky({ position, sectors })?.timeBlockedPct ?? Infinity,
    areaPct: calculateBlockedPct(sectors, minElevationDeg),
  };
}

/** The loss if all of the unchecked sky is blocked. */
function calculateWorstLoss(survey: Survey): Loss {
  const uncheckedSectors = survey.uncheckedRanges.map((range) => ({ ...range, elMaxDeg: 90 }));
  return calculateLoss(survey, [...survey.sectors, ...uncheckedSectors]);
}

function isSmallerLoss(first: Loss, second: Loss): boolean {
  return first.timePct === second.timePct
    ? first.areaPct < second.areaPct
    : first.timePct < second.timePct;
}

/**
 * Ordered by known time blocked, then by blocked area. The first spot is best only if it leads
 * whatever its unchecked sky holds, and every spot has a forecast.
 */
export function rankSurveys(surveys: readonly Survey[]): { survey: Survey; isBest: boolean }[] {
  const ranking = sortBy(
    surveys.map((survey) => ({ survey, ...calculateLoss(survey, survey.sectors) })),
    ['timePct', 'areaPct'],
  );
  const [first, second] = ranking;
  const hasBest =
    first !== undefined &&
    second !== undefined &&
    ranking.every(({ timePct }) => timePct < Infinity) &&
    isSmallerLoss(calculateWorstLoss(first.survey), second);
  return ranking.map(({ survey }, index) => ({ survey, isBest: hasBest && index === 0 }));
}
