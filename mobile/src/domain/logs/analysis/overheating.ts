import { millisecondsInMinute } from 'date-fns/constants';
import type { TimeSeries } from '../../../types/chart.types';
import type { LogFinding } from '../../../types/logAnalysis.types';
import { queryExtent } from '../../charts/extentIndex';
import { getDurationMs } from '../../charts/timeRange';
import { formatCelsius } from '../../format/units';
import type { IncrementalTask } from '../../incrementalTask';
import { getTemperatureBand, WARNING_TEMPERATURE_RANGE_C } from '../../readings/temperatureBands';
import { formatTotalDuration } from '../logLabels';
import { findEpisodes } from './episodes';

/** A temperature that oscillates around the limit is one occurrence. */
const MAX_PAUSE_MS = 10 * millisecondsInMinute;

export function* findOverheating(temperature: TimeSeries): IncrementalTask<LogFinding | null> {
  const { timesMs, index: extentIndex, maxGapMs } = temperature;
  const { min: warningC, max: criticalC } = WARNING_TEMPERATURE_RANGE_C;
  const peakC = queryExtent(extentIndex, 0, timesMs.length).max;
  const band = getTemperatureBand(peakC);
  if (band === 'normal') {
    return null;
  }
  const occurrences = yield* findEpisodes(
    timesMs,
    (index) => (extentIndex.values[index] ?? NaN) >= warningC,
    { maxGapMs, maxPauseMs: MAX_PAUSE_MS, minDurationMs: 0 },
  );
  const isBrief = occurrences.every((occurrence) => getDurationMs(occurrence) < 1000);
  const duration = isBrief ? 'for a moment' : `for ${formatTotalDuration(occurrences)}`;
  const isCritical = band === 'critical';
  const severity = isCritical ? `, and passed the critical ${criticalC} °C` : '';
  return {
    kind: 'overheating',
    tone: isCritical ? 'fault' : 'caution',
    title: `${isCritical ? 'Overheated' : 'Ran hot'}, up to ${formatCelsius(peakC)}`,
    detail: `It was at ${warningC} °C or more ${duration}${severity}. Check that air can flow around the antenna.`,
    occurrences,
  };
}
