import type { Sector } from '@boresight/shared/sector';
import type { TimeRange, TimeSeries } from './chart.types';
import type { ChartedChannel, LogTable } from './log.types';

export interface SuspectedSector {
  sector: Sector;
  /** The passes through `sector` on which the signal dropped. */
  drops: TimeRange[];
}

/** The mean SINR of the samples in one cell of the sky grid. The angles are its lower bounds. */
export interface SkyCell {
  azimuthDeg: number;
  elevationDeg: number;
  level: 'usual' | 'weak' | 'lost';
}

export interface LogFinding {
  kind: 'blockage' | 'outage' | 'fade' | 'overheating' | 'mountShift';
  tone: 'caution' | 'fault';
  title: string;
  detail: string;
  /** In time order, and never empty. */
  occurrences: TimeRange[];
}

export interface LogTiming {
  /** The usual time between rows. */
  intervalMs: number;
  /** Rows further apart than this have a break in logging between them. */
  maxGapMs: number;
}

export interface LogAnalysis extends LogTiming {
  table: LogTable;
  range: TimeRange;
  series: Partial<Record<ChartedChannel, TimeSeries>>;
  handoverTimesMs: number[];
  /** The most severe first. */
  findings: LogFinding[];
  /** Empty for a log without SINR, azimuth and elevation. */
  skyCells: SkyCell[];
  suspectedSectors: SuspectedSector[];
}
