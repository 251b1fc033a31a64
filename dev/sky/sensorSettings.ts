import { z } from 'zod';

export const sensorSettingsSchema = z.object({
  hasSensors: z.boolean().catch(true),
  rotationConvention: z.enum(['android', 'ios']).catch('android'),
  /** Standard deviation of the noise on each rotation angle. */
  sensorNoiseDeg: z.number().catch(0),
  isHeldSideways: z.boolean().catch(false),
  compassAccuracyLevel: z.number().catch(3),
});
