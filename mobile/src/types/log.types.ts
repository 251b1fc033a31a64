import { z } from 'zod';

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

export const CHARTED_CHANNELS = ['sinrDb', 'yawDeg', 'tiltDeg', 'temperatureC'] as const;
export type ChartedChannel = (typeof CHARTED_CHANNELS)[number];

/** A log's rows, by column. NaN is a gap, and a channel with no value is absent. */
export interface LogTable {
  timesMs: Float64Array;
  channels: Partial<Record<LogChannel, Float32Array>>;
}

/** `unreadableValue` leaves a gap in a row. Every other kind skips the row. */
const readIssueSchema = z.object({
  kind: z.enum([
    'missingCells',
    'extraCells',
    'unreadableTime',
    'unsetClock',
    'duplicateRow',
    'unreadableValue',
  ]),
  count: z.number(),
  firstExample: z.object({ lineNumber: z.number(), text: z.string() }).nullable(),
});
export type ReadIssue = z.infer<typeof readIssueSchema>;

const readSummarySchema = z.object({
  /** The file's headings from which each present channel was read. */
  headings: z.partialRecord(logChannelSchema, z.string()),
  issues: z.array(readIssueSchema),
});
export type ReadSummary = z.infer<typeof readSummarySchema>;

/** Has at least one row, and its times ascend. */
export interface ParsedLog extends ReadSummary {
  table: LogTable;
}

/** An imported log. Its rows are in the media store, under `partKeys`. */
export const logFileSchema = readSummarySchema.extend({
  id: z.string(),
  name: z.string(),
  /** Null for a picked file. */
  terminalSerial: z.string().nullable(),
  sizeBytes: z.number(),
  importedAt: z.number(),
  rowCount: z.number(),
  startMs: z.number(),
  endMs: z.number(),
  partKeys: z.array(z.string()),
});
export type LogFile = z.infer<typeof logFileSchema>;
