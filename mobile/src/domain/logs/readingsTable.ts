import type { HistoryPoint } from '../../types/history.types';
import { LOG_CHANNELS, type LogChannel, type LogTable } from '../../types/log.types';
import { parseSatelliteId } from './reader/valueParser';

function getChannelValue(point: HistoryPoint, channel: LogChannel): number {
  return channel === 'satelliteId'
    ? parseSatelliteId(point.targetSatId ?? '')
    : (point[channel] ?? NaN);
}

/** `points` must be in time order. */
export function createReadingsTable(points: readonly HistoryPoint[]): LogTable {
  const channels: LogTable['channels'] = {};
  for (const channel of LOG_CHANNELS) {
    const values = Float32Array.from(points, (point) => getChannelValue(point, channel));
    if (values.some(Number.isFinite)) {
      channels[channel] = values;
    }
  }
  return { timesMs: Float64Array.from(points, ({ at }) => at), channels };
}
