import { z } from 'zod';
import { northReferenceSchema } from './blockage.types';

const TILT_RANGE_MESSAGE = 'Enter 0 to 45 degrees.';
const TOLERANCE_RANGE_MESSAGE = 'Enter 0.1 to 15 degrees.';

export const levelTargetSchema = z.object({
  tiltDeg: z.number().min(0, TILT_RANGE_MESSAGE).max(45, TILT_RANGE_MESSAGE),
  toleranceDeg: z.number().min(0.1, TOLERANCE_RANGE_MESSAGE).max(15, TOLERANCE_RANGE_MESSAGE),
});
export type LevelTarget = z.infer<typeof levelTargetSchema>;

/** Positive pitch raises the front. Positive roll lowers the right side. */
const attitudeSchema = z.object({ pitchDeg: z.number(), rollDeg: z.number(), tiltDeg: z.number() });
export type Attitude = z.infer<typeof attitudeSchema>;

const alignmentMeasurementSchema = z.object({
  level: z
    .object({ source: z.enum(['terminal', 'phone']), antennas: z.array(attitudeSchema).min(1) })
    .nullable(),
  /** The phone's heading is magnetic unless a position was known. */
  heading: z
    .object({
      source: z.enum(['terminal', 'phone']),
      headingDeg: z.number(),
      northReference: northReferenceSchema,
    })
    .nullable(),
});
export type AlignmentMeasurement = z.infer<typeof alignmentMeasurementSchema>;

const lteVerdictSchema = z.enum(['clear', 'detected', 'notMeasured']);
export type LteVerdict = z.infer<typeof lteVerdictSchema>;

export const alignmentSchema = alignmentMeasurementSchema.extend({
  target: levelTargetSchema,
  measuredAt: z.number().nullable(),
  lteVerdict: lteVerdictSchema,
  lteCheckedAt: z.number().nullable(),
});
export type Alignment = z.infer<typeof alignmentSchema>;
