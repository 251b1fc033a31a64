import type { ColorRole } from './theme.types';

/** Epoch milliseconds. Both ends are included. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface Extent {
  min: number;
  max: number;
}

/** A segment tree of the extremes of `values`, with one leaf for each block of samples. */
export interface ExtentIndex {
  values: ArrayLike<number>;
  leafCount: number;
  minima: Float64Array;
  maxima: Float64Array;
}

export interface SeriesOptions {
  /** Samples further apart than this are not joined. */
  maxGapMs: number;
  /** The values are bearings, which wrap from 360 to 0. */
  isBearing?: boolean;
}

export interface TimeSeries extends SeriesOptions {
  timesMs: ArrayLike<number>;
  index: ExtentIndex;
}

export interface ChartLine {
  label: string;
  unit: string;
  color: ColorRole;
  series: TimeSeries;
  /** The least span of the line's axis, so that noise does not fill the chart. Default 1. */
  minSpan?: number;
}

export interface ChartBand extends TimeRange {
  color: ColorRole;
}

export interface TimeChartSpec {
  range: TimeRange;
  primary: ChartLine;
  /** Drawn against a second axis, on the right. */
  secondary?: ChartLine;
  /** Dashed levels on the primary axis. Those outside the axis are omitted. */
  thresholds?: readonly { value: number; color: ColorRole }[];
  /** Ascending times, ticked along the top edge. */
  markersMs?: ArrayLike<number>;
  bands?: readonly ChartBand[];
  /** Keeps the second axis's margin, so that charts above one another share one time axis. */
  isStacked?: boolean;
}

export interface ChartSize {
  width: number;
  height: number;
}

export interface PlotBounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}
