import { terminalZonesSchema } from '@boresight/shared/sector';
import { z } from 'zod';

/** In execution order. */
export const checkIdSchema = z.enum([
  'terminal',
  'antenna',
  'level',
  'zones',
  'ephemeris',
  'position',
  'trueNorth',
  'service',
]);
export type CheckId = z.infer<typeof checkIdSchema>;

export const verifierSchema = z.enum(['terminal', 'installer']);
export type Verifier = z.infer<typeof verifierSchema>;

const checkResultSchema = z.object({
  id: checkIdSchema,
  status: z.enum(['pending', 'running', 'needsConfirmation', 'passed', 'failed']),
  /** `installer` when the terminal cannot report the check. Null until the check ends. */
  verifiedBy: verifierSchema.nullable(),
  /** What was observed, or the cause of the failure, in the user's words. */
  detail: z.string(),
  finishedAt: z.number().nullable(),
});
export type CheckResult = z.infer<typeof checkResultSchema>;

export const commissioningRunSchema = z.object({
  installationId: z.string(),
  /** The job's `setupRevision` when the run started. */
  setupRevision: z.number().int(),
  checks: z.array(checkResultSchema),
  /** Observed time that each check has spent waiting. */
  waitedMs: z.partialRecord(checkIdSchema, z.number()),
  installerConfirmedIds: z.array(checkIdSchema),
  startedAt: z.number(),
  finishedAt: z.number().nullable(),
});
export type CommissioningRun = z.infer<typeof commissioningRunSchema>;

/** Exists only while the terminal is known to hold the job's zones. */
export const zoneConfirmationSchema = z.object({
  installationId: z.string(),
  setupRevision: z.number().int(),
  /** As the terminal holds them, which can be fewer and larger sectors than the job's. */
  zones: terminalZonesSchema,
  verifiedBy: verifierSchema,
  confirmedAt: z.number(),
});
export type ZoneConfirmation = z.infer<typeof zoneConfirmationSchema>;
