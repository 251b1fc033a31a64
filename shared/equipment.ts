import { z } from 'zod';

/** Outputs trimmed upper case, so scanned and typed serials compare equal. */
export const serialSchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z0-9]{8,20}$/, 'A serial number has 8 to 20 letters and digits, with no spaces.')
  .toUpperCase();

export const antennaTypeSchema = z.enum(['parabolic', 'flatSingle', 'flatDual']);
export type AntennaType = z.infer<typeof antennaTypeSchema>;

export const geoPositionSchema = z.object({
  latitudeDeg: z.number().min(-90).max(90),
  longitudeDeg: z.number().min(-180).max(180),
});
export type GeoPosition = z.infer<typeof geoPositionSchema>;

export const positionFixSchema = z.enum(['none', '2d', '3d']);

export const northCalibrationSchema = z.enum(['notStarted', 'running', 'complete']);
