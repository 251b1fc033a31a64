import type { Survey } from '../../types/blockage.types';

const DEFAULT_NAME_PATTERN = /^Spot (\d+)$/;

export function getNextSurveyName(surveys: readonly Survey[]): string {
  const usedNumbers = surveys.map(({ name }) => Number(DEFAULT_NAME_PATTERN.exec(name)?.[1] ?? 0));
  return `Spot ${Math.max(surveys.length, ...usedNumbers) + 1}`;
}
