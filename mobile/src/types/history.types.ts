import { z } from 'zod';
import { readingSchema } from './reading.types';

/** The charted part of a reading. Null means "not reported". */
export const historyPointSchema = readingSchema
  .pick({
    at: true,
    sinrDb: true,
    tiltDeg: true,
    yawDeg: true,
    temperatureC: true,
    azimuthDeg: true,
    elevationDeg: true,
    northOffsetDeg: true,
    targetSatId: true,
    blockageDetected: true,
  })
  .extend({ online: z.boolean().nullable() });
export type HistoryPoint = z.infer<typeof historyPointSchema>;
