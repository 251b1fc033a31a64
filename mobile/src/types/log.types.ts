import { z } from 'zod';
import type { ByteSource } from './ports.types';

const logChannelSchema = z.enum([
  'sinrDb',
  'yawDeg',
  'tiltDeg',
  'temperatureC',
  'azimuthDeg',
  'elevationDeg',
  'satelliteId',
]);
export type LogChannel = z.infer<typeof logChannelSchema>;
export const LOG_CHANNELS = logChannelSchema.options;

/** What a column can hold. Tilt follows from pitch and roll. */
export type LogField = LogChannel | 'pitchDeg' | 'rollDeg';

export const CHARTED_CHANNELS = ['sinrDb', 'yawDeg', 'tiltDeg', 'temperatureC'] as const;
export type ChartedChannel = (typeof CHARTED_CHANNELS)[number];

/**
 * A log's rows, by column. NaN is a gap. A channel with no value is absent, except a file's SINR,
 * which is empty when the terminal has no signal.
 */
export interface LogTable {
  timesMs: Float64Array;
  channels: Partial<Record<LogChannel, Float32Array>>;
}

/** `unreadableValue` and `unreadColumn` leave gaps. Every other kind skips a row. */
const readIssueSchema = z.object({
  kind: z.enum([
    'missingCells',
    'extraCells',
    'unreadableTime',
    'unsetClock',
    'duplicateRow',
    'unreadableValue',
    'unreadColumn',
  ]),
  count: z.number(),
  firstExample: z.object({ lineNumber: z.number(), text: z.string() }).nullable(),
});
export type ReadIssue = z.infer<typeof readIssueSchema>;

/** For each present channel, the heading that it was read from. */
const logHeadingsSchema = z.partialRecord(logChannelSchema, z.string());
export type LogHeadings = z.infer<typeof logHeadingsSchema>;

export interface ParsedLog {
  /** Has at least one row, and its times ascend. */
  table: LogTable;
  headings: LogHeadings;
  issues: ReadIssue[];
}

const sourceFileSchema = z.object({
  name: z.string(),
  issues: z.array(readIssueSchema),
  /** Why this file was left out of the timeline. */
  refusal: z.string().nullable(),
});
export type SourceFile = z.infer<typeof sourceFileSchema>;

/** One import: the joined timeline of its files. The rows are in the media store. */
export const logFileSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Null for picked files. */
  terminalSerial: z.string().nullable(),
  importedAt: z.number(),
  rowCount: z.number(),
  startMs: z.number(),
  endMs: z.number(),
  headings: logHeadingsSchema,
  sourceFiles: z.array(sourceFileSchema),
  /** Rows that were dropped because two files both held them. */
  overlapRowCount: z.number(),
  /** The periods of the files that have an SINR column. Only there is a gap a loss of signal. */
  sinrRanges: z.array(z.object({ startMs: z.number(), endMs: z.number() })),
  partKeys: z.array(z.string()),
});
export type LogFile = z.infer<typeof logFileSchema>;

/** A picked file, or one of the terminal's logs. */
export interface LogInput {
  name: string;
  openSource(): Promise<ByteSource>;
}

/** An imported log, or the readings that the app collected from one terminal. */
export interface LogSource {
  kind: 'file' | 'readings';
  /** The id of the log's record, or of the terminal's. */
  id: string;
}
