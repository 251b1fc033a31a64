import { geoPositionSchema } from '@boresight/shared/equipment';
import { sectorSchema } from '@boresight/shared/sector';
import { z } from 'zod';
import { valueSourceSchema } from './reading.types';

const surveySectorSchema = sectorSchema.safeExtend({
  id: z.string(),
  photoKey: z.string().nullable(),
  distanceM: z.number().positive().nullable(),
});
export type SurveySector = z.infer<typeof surveySectorSchema>;

/** The sky at one spot. A job and a stand-alone survey hold the same shape. */
export const skySurveySchema = z.object({
  sectors: z.array(surveySectorSchema),
  minElevationDeg: z.number().min(0).max(90),
  /** The north that `sectors` and `uncheckedRanges` are measured from. */
  northReference: z.enum(['true', 'magnetic']),
  /** Azimuth ranges that a camera sweep did not cover. */
  uncheckedRanges: z.array(z.object({ azStartDeg: z.number(), azEndDeg: z.number() })),
  position: geoPositionSchema.extend({ source: valueSourceSchema }).nullable(),
});
export type SkySurvey = z.infer<typeof skySurveySchema>;

export const blockageConfigSchema = skySurveySchema.extend({
  id: z.string(),
  installationId: z.string(),
  mountHeightM: z.number(),
  headingDeg: z.number().min(0).max(359.9),
  /** Null while `headingDeg` is the default, which counts as not measured. */
  headingSource: valueSourceSchema.nullable(),
  transmissionProhibited: z.boolean(),
  blockedPct: z.number(),
  savedAt: z.number(),
});
export type BlockageConfig = z.infer<typeof blockageConfigSchema>;
