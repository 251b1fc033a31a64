import { z } from 'zod';
import type { TimeRange } from './chart.types';

const serviceSampleSchema = z.object({
  at: z.number(),
  sinrDb: z.number().nullable(),
  /** Null when the terminal does not report its service state. */
  online: z.boolean().nullable(),
  targetSatId: z.string().nullable(),
});
export type ServiceSample = z.infer<typeof serviceSampleSchema>;

export const serviceTestSchema = z.object({
  installationId: z.string(),
  /** The job's `setupRevision` when the test started. */
  setupRevision: z.number().int(),
  startedAt: z.number(),
  plannedDurationMs: z.number(),
  /** The end of the time that `samples` accounts for, observed or not. */
  recordedUntil: z.number(),
  isRunning: z.boolean(),
  /** In ascending time order. */
  samples: z.array(serviceSampleSchema),
});
export type ServiceTest = z.infer<typeof serviceTestSchema>;

export interface ServiceSpan extends TimeRange {
  state: 'online' | 'offline' | 'unobserved';
}

/** A null figure had no data to be calculated from. */
export interface ServiceTestSummary {
  durationMs: number;
  offlineMs: number;
  unobservedMs: number;
  isServiceStateReported: boolean;
  /** Of the observed time only. */
  onlinePct: number | null;
  medianSinrDb: number | null;
  /** The 5th percentile. */
  lowSinrDb: number | null;
  handoverTimesMs: number[] | null;
  /** Contiguous, and covering the whole test. */
  spans: ServiceSpan[];
}
