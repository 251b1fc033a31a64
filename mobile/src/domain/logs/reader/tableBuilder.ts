import {
  CHARTED_CHANNELS,
  LOG_CHANNELS,
  type LogField,
  type ParsedLog,
} from '../../../types/log.types';
import { calculateTiltDeg, normalizeDegrees } from '../../angles';
import { processInBatches, type IncrementalTask } from '../../incrementalTask';
import type { ValueColumn } from './logHeader';
import { assertRowCount, MAX_LOG_ROWS } from './logLimits';

const INITIAL_CAPACITY = 1024;

export interface ColumnBuffer {
  heading: string;
  values: Float32Array;
}

interface BuiltTable extends Pick<ParsedLog, 'table' | 'headings'> {
  hasChartedValue: boolean;
}

function* mapInPlace(
  values: Float32Array,
  getValue: (value: number, index: number) => number,
): IncrementalTask<void> {
  yield* processInBatches(values.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      values[index] = getValue(values[index] ?? NaN, index);
    }
  });
}

function* hasAnyValue(values: Float32Array): IncrementalTask<boolean> {
  let hasValue = false;
  yield* processInBatches(values.length, (startIndex, endIndex) => {
    hasValue ||= values.subarray(startIndex, endIndex).some(Number.isFinite);
  });
  return hasValue;
}

/** Collects rows in typed arrays that double when they are full. */
export class TableBuilder {
  rowCount = 0;
  private timesMs = new Float64Array(INITIAL_CAPACITY);
  private readonly buffers: Partial<Record<LogField, ColumnBuffer>> = {};

  /** `appendRow` may replace the `values` of the returned buffer. */
  getBuffer({ field, heading }: Pick<ValueColumn, 'field' | 'heading'>): ColumnBuffer {
    this.buffers[field] ??= { heading, values: new Float32Array(this.timesMs.length).fill(NaN) };
    return this.buffers[field];
  }

  /** Appends a row of gaps and returns its index. */
  appendRow(timeMs: number): number {
    if (this.rowCount === this.timesMs.length) {
      assertRowCount(this.rowCount + 1);
      this.growBuffers(Math.min(2 * this.rowCount, MAX_LOG_ROWS));
    }
    this.timesMs[this.rowCount] = timeMs;
    return this.rowCount++;
  }

  /** The rows in file order, with bearings wrapped and empty channels other than SINR dropped. */
  *buildTable(): IncrementalTask<BuiltTable> {
    yield* this.deriveTilt();
    const table: ParsedLog['table'] = {
      timesMs: this.timesMs.subarray(0, this.rowCount),
      channels: {},
    };
    const headings: ParsedLog['headings'] = {};
    const filledChannels = new Set<LogField>();
    for (const channel of LOG_CHANNELS) {
      const buffer = this.buffers[channel];
      const values = buffer?.values.subarray(0, this.rowCount);
      if (values && (yield* hasAnyValue(values))) {
        filledChannels.add(channel);
      }
      if (buffer && values && (filledChannels.has(channel) || channel === 'sinrDb')) {
        if (channel === 'yawDeg' || channel === 'azimuthDeg') {
          yield* mapInPlace(values, normalizeDegrees);
        }
        table.channels[channel] = values;
        headings[channel] = buffer.heading;
      }
    }
    const hasChartedValue = CHARTED_CHANNELS.some((channel) => filledChannels.has(channel));
    return { table, headings, hasChartedValue };
  }

  private *deriveTilt(): IncrementalTask<void> {
    const { pitchDeg, rollDeg } = this.buffers;
    if (pitchDeg && rollDeg) {
      const heading = `${rollDeg.heading} and ${pitchDeg.heading}`;
      const { values } = this.getBuffer({ field: 'tiltDeg', heading });
      yield* mapInPlace(values.subarray(0, this.rowCount), (tiltDeg, index) =>
        Number.isNaN(tiltDeg)
          ? calculateTiltDeg(pitchDeg.values[index] ?? NaN, rollDeg.values[index] ?? NaN)
          : tiltDeg,
      );
    }
  }

  private growBuffers(capacity: number): void {
    const timesMs = new Float64Array(capacity);
    timesMs.set(this.timesMs);
    this.timesMs = timesMs;
    for (const buffer of Object.values(this.buffers)) {
      const values = new Float32Array(capacity).fill(NaN, this.rowCount);
      values.set(buffer.values);
      buffer.values = values;
    }
  }
}
