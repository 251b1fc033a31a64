import { z } from 'zod';

const ephemerisSummarySchema = z.discriminatedUnion('format', [
  z.object({ format: z.literal('ltef'), satelliteCount: z.number().int(), issuedAt: z.number() }),
  z.object({ format: z.literal('unknown') }),
]);
export type EphemerisSummary = z.infer<typeof ephemerisSummarySchema>;

/** The last file that the installer picked or downloaded. Later jobs reuse it. */
export const ephemerisFileSchema = z.object({
  fileName: z.string(),
  sizeBytes: z.number().int(),
  mediaKey: z.string(),
  summary: ephemerisSummarySchema,
  /** Null for a picked file. */
  sourceUrl: z.string().nullable(),
  savedAt: z.number(),
});
export type EphemerisFile = z.infer<typeof ephemerisFileSchema>;
