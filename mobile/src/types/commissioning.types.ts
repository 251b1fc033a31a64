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

export const checkResultSchema = z.object({
  id: checkIdSchema,
  status: z.enum(['pending', 'running', 'needsConfirmation', 'passed', 'failed']),
  /** `installer` when the terminal cannot report the check. Null until the check ends. */
  verifiedBy: z.enum(['terminal', 'installer']).nullable(),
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
  startedAt: z.number(),
  finishedAt: z.number().nullable(),
});
export type CommissioningRun = z.infer<typeof commissioningRunSchema>;
