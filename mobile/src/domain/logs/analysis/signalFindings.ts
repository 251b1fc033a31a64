import { max } from 'd3-array';
import type { TimeRange } from '../../../types/chart.types';
import type { LogFinding, SuspectedSector } from '../../../types/logAnalysis.types';
import { getDurationMs } from '../../charts/timeRange';
import { formatCount } from '../../format/units';
import { isFullCircle } from '../../sky/azimuthRanges';
import { formatRangeDirection, formatSector } from '../../sky/skyLabels';
import { formatLogDuration, formatTotalDuration } from '../logLabels';

function describeOutages(outages: readonly TimeRange[]): string {
  const longest = formatLogDuration(max(outages, getDurationMs) ?? 0);
  return outages.length === 1
    ? `The signal was lost for ${longest}.`
    : `The signal was lost for ${formatTotalDuration(outages)} in all, up to ${longest} at a time.`;
}

export function createBlockageFinding(
  { sector, drops }: SuspectedSector,
  outages: TimeRange[],
): LogFinding {
  const direction = isFullCircle(sector)
    ? 'all around'
    : `to the ${formatRangeDirection(sector).toLowerCase()}`;
  const cause = `Something seems to stand at ${formatSector(sector)}. Clear it, or move the antenna.`;
  return outages.length > 0
    ? {
        kind: 'blockage',
        tone: 'fault',
        title: `${formatCount(outages.length, 'outage')} ${direction}`,
        detail: `${describeOutages(outages)} ${cause}`,
        occurrences: outages,
      }
    : {
        kind: 'blockage',
        tone: 'caution',
        title: `Weak signal ${direction}`,
        detail: cause,
        occurrences: drops,
      };
}

export function createOutageFinding(outages: TimeRange[]): LogFinding {
  return {
    kind: 'outage',
    tone: 'fault',
    title: formatCount(outages.length, 'outage'),
    detail: `${describeOutages(outages)} The log shows no cause. Check the cables, the power and the sky view.`,
    occurrences: outages,
  };
}

export function createFadeOutageFinding(outages: TimeRange[]): LogFinding {
  return {
    ...createOutageFinding(outages),
    title: `${formatCount(outages.length, 'outage')} during weak signal`,
    detail: `${describeOutages(outages)} It was already weak, as in heavy rain.`,
  };
}

export function createFadeFinding(fades: TimeRange[]): LogFinding {
  return {
    kind: 'fade',
    tone: 'caution',
    title: `Weak signal for ${formatTotalDuration(fades)}`,
    detail: 'It stayed weak from one satellite to the next. Rain or snow is the usual cause.',
    occurrences: fades,
  };
}
