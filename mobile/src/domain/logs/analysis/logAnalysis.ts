import { compact, partition } from 'es-toolkit';
import type { TimeRange } from '../../../types/chart.types';
import { CHARTED_CHANNELS, type LogTable } from '../../../types/log.types';
import type { LogAnalysis } from '../../../types/logAnalysis.types';
import { indexTimeSeries } from '../../charts/timeSeries';
import type { IncrementalTask } from '../../incrementalTask';
import { getTimeRange, selectTimeRanges } from '../table/logTable';
import { findHandoverTimes, measureTiming } from './logTiming';
import { findMountShift } from './mountShifts';
import { findOverheating } from './overheating';
import { analyzeSignal } from './signalAnalysis';

/** `table` must have a row, and its times must ascend. SINR is analysed only within `sinrRanges`. */
export function* analyzeLog(
  table: LogTable,
  sinrRanges: readonly TimeRange[] = [getTimeRange(table)],
): IncrementalTask<LogAnalysis> {
  const timing = measureTiming(table.timesMs);
  const series: LogAnalysis['series'] = {};
  for (const channel of CHARTED_CHANNELS) {
    const values = table.channels[channel];
    if (values) {
      const options = { maxGapMs: timing.maxGapMs, isBearing: channel === 'yawDeg' };
      series[channel] = yield* indexTimeSeries(table.timesMs, values, options);
    }
  }
  const handoverTimesMs = yield* findHandoverTimes(table);
  const signalTable = yield* selectTimeRanges(table, sinrRanges);
  const signal = yield* analyzeSignal(signalTable, handoverTimesMs);
  const findings = compact([
    ...signal.findings,
    series.temperatureC && (yield* findOverheating(series.temperatureC)),
    yield* findMountShift(series),
  ]);
  return {
    ...timing,
    ...signal,
    table,
    range: getTimeRange(table),
    series,
    handoverTimesMs,
    findings: partition(findings, ({ tone }) => tone === 'fault').flat(),
  };
}
