import { z } from 'zod';
import { verifierSchema } from './commissioning.types';

const ephemerisSummarySchema = z.discriminatedUnion('format', [
  z.object({ format: z.literal('ltef'), satelliteCount: z.number().int(), issuedAt: z.number() }),
  z.object({ format: z.literal('unknown') }),
]);
export type EphemerisSummary = z.infer<typeof ephemerisSummarySchema>;

/** A file that the installer picked or downloaded. Later jobs reuse it. */
export const ephemerisFileSchema = z.object({
  fileName: z.string(),
  sizeBytes: z.number().int(),
  mediaKey: z.string(),
  sha256: z.string(),
  summary: ephemerisSummarySchema,
  /** Null for a picked file. */
  sourceUrl: z.string().nullable(),
});
export type EphemerisFile = z.infer<typeof ephemerisFileSchema>;

/** A job's latest attempt to give its terminal an ephemeris. */
export const ephemerisUploadSchema = z.object({
  id: z.string(),
  installationId: z.string(),
  /** The upload is void once the job has another serial. */
  terminalSerial: z.string().nullable(),
  /** The file fields are null when the installer loaded it on the terminal's own page. */
  fileName: z.string().nullable(),
  sizeBytes: z.number().int().nullable(),
  summary: ephemerisSummarySchema.nullable(),
  status: z.enum(['pending', 'uploading', 'done', 'failed']),
  error: z.string().nullable(),
  verifiedBy: verifierSchema,
  updatedAt: z.number(),
});
export type EphemerisUpload = z.infer<typeof ephemerisUploadSchema>;
