import { z } from 'zod';
import { readingSchema } from './reading.types';

export const MAX_PHOTO_COUNT = 12;

export const paperSizeSchema = z.enum(['a4', 'letter']);
export type PaperSize = z.infer<typeof paperSizeSchema>;

/** In the order in which the app suggests them. */
export const photoSubjectSchema = z.enum([
  'site',
  'antenna',
  'mount',
  'skyNorth',
  'skyEast',
  'skySouth',
  'skyWest',
  'earthing',
  'cable',
  'buildingEntry',
  'boxLights',
  'serialLabel',
]);
export type PhotoSubject = z.infer<typeof photoSubjectSchema>;

export const photoOriginSchema = z.enum(['camera', 'library']);
export type PhotoOrigin = z.infer<typeof photoOriginSchema>;

const photoDetailsSchema = z.object({
  subject: photoSubjectSchema.nullable(),
  caption: z.string(),
  origin: photoOriginSchema,
  widthPx: z.number().int(),
  heightPx: z.number().int(),
  addedAt: z.number(),
});
export type PhotoDetails = z.infer<typeof photoDetailsSchema>;

export const reportOutcomeSchema = z.enum(['commissioned', 'notCommissioned']);
export type ReportOutcome = z.infer<typeof reportOutcomeSchema>;

/** An issued PDF. It never changes: regenerating adds a revision. */
const reportRevisionSchema = z.object({
  id: z.string(),
  /** Counts from 1. */
  number: z.number().int(),
  pdfKey: z.string(),
  fileName: z.string(),
  sizeBytes: z.number().int(),
  /** The serial printed in the PDF, which a later serial change does not reach. */
  terminalSerial: z.string(),
  outcome: reportOutcomeSchema,
  /** The readings snapshot printed in the PDF. */
  reading: readingSchema.nullable(),
  /** Identifies the printed content, so that later edits can be detected. */
  contentHash: z.string(),
  generatedAt: z.number(),
});
export type ReportRevision = z.infer<typeof reportRevisionSchema>;

export const reportSchema = z.object({
  id: z.string(),
  installationId: z.string(),
  // Text is stored as typed, valid or not. It is validated when the PDF is generated.
  siteName: z.string(),
  siteAddress: z.string(),
  ticketNo: z.string(),
  notes: z.string(),
  /** In print order. */
  photoKeys: z.array(z.string()).max(MAX_PHOTO_COUNT),
  photoDetailsByKey: z.record(z.string(), photoDetailsSchema),
  /** `pdfKey` and `status` describe the latest revision. */
  pdfKey: z.string().nullable(),
  status: z.enum(['draft', 'generated', 'uploaded']),
  /** Oldest first. */
  revisions: z.array(reportRevisionSchema),
});
export type Report = z.infer<typeof reportSchema>;

export type ReportText = Pick<Report, 'siteName' | 'siteAddress' | 'ticketNo' | 'notes'>;
