import { z } from 'zod';
import { readingSchema } from './reading.types';
import { terminalIdentitySchema } from './terminal.types';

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

const photoOriginSchema = z.enum(['camera', 'library']);

const photoDetailsSchema = z.object({
  /** A retake changes the photo's media key and keeps its id. */
  id: z.string(),
  subject: photoSubjectSchema.nullable(),
  caption: z.string(),
  origin: photoOriginSchema,
  widthPx: z.number().int(),
  heightPx: z.number().int(),
  addedAt: z.number(),
});
export type PhotoDetails = z.infer<typeof photoDetailsSchema>;
export type ReportPhoto = PhotoDetails & { key: string };

/** Says where the photos of one pick or capture belong. */
export const photoRequestSchema = z.object({
  installationId: z.string(),
  origin: photoOriginSchema,
  subject: photoSubjectSchema.nullable(),
  /** The photo that a retake replaces. */
  replacedId: z.string().nullable(),
});
export type PhotoRequest = z.infer<typeof photoRequestSchema>;

const reportOutcomeSchema = z.enum(['commissioned', 'notCommissioned']);
export type ReportOutcome = z.infer<typeof reportOutcomeSchema>;

/** An issued PDF. It never changes: regenerating adds a revision. */
const reportRevisionSchema = z.object({
  id: z.string(),
  /** Counts from 1. */
  number: z.number().int(),
  pdfKey: z.string(),
  fileName: z.string(),
  sizeBytes: z.number().int(),
  // The serials printed in the PDF, which a later serial change does not reach.
  terminalSerial: z.string(),
  secondSerial: z.string().nullable(),
  outcome: reportOutcomeSchema,
  /** The readings snapshot printed in the PDF. */
  reading: readingSchema.nullable(),
  /** `createJobFingerprint` of the printed records. */
  jobFingerprint: z.string(),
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
  /** The latest revision's. */
  pdfKey: z.string().nullable(),
  /** Any edit returns the report to `draft`. */
  status: z.enum(['draft', 'generated', 'uploaded']),
  /** Oldest first. */
  revisions: z.array(reportRevisionSchema),
});
export type Report = z.infer<typeof reportSchema>;

export type ReportDraft = Omit<Report, 'id' | 'installationId'>;
export type ReportText = Pick<Report, 'siteName' | 'siteAddress' | 'ticketNo' | 'notes'>;

export const signerSchema = z.enum(['installer', 'customer']);
export type Signer = z.infer<typeof signerSchema>;

const signatureSchema = z.object({
  name: z.string(),
  /** SVG path data within `SIGNATURE_SIZE`. */
  path: z.string(),
  signedAt: z.number(),
  // What was signed for. The signature is void once either differs from the job's.
  setupRevision: z.number().int(),
  outcome: reportOutcomeSchema,
});
export type Signature = z.infer<typeof signatureSchema>;

export const signaturesSchema = z.partialRecord(signerSchema, signatureSchema);
export type Signatures = z.infer<typeof signaturesSchema>;

/** The latest data from a job's terminal, kept so that the report can be finished off site. */
export const terminalSnapshotSchema = z.object({
  /** The job's serial at capture. The snapshot is void once the job has another. */
  jobSerial: z.string(),
  /** The `TerminalRecord`, which identifies a terminal that reports no serial. */
  terminalId: z.string().nullable(),
  identity: terminalIdentitySchema,
  reading: readingSchema,
});
export type TerminalSnapshot = z.infer<typeof terminalSnapshotSchema>;

/** `unconfirmed`: the connected terminal reports no serial, so only the installer can tell. */
export type TerminalMatch = 'matching' | 'unconfirmed' | 'otherTerminal' | 'disconnected';
