import { z } from 'zod';
import { serialSchema } from './equipment';
import { roleSchema } from './role';

const MEBIBYTE = 1024 * 1024;

export const CLOUD_LIMITS = {
  reportBytes: 20 * MEBIBYTE,
  /** A Firestore document holds 1 MiB. */
  reportPartBytes: MEBIBYTE / 2,
  reportBytesPerUser: 2048 * MEBIBYTE,
  reportsPerUser: 1000,
  warrantiesPerUser: 20_000,
  linkLifetimeDays: 90,
  /** An upload that receives no part for this long is abandoned. */
  uploadLifetimeDays: 7,
} as const;

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

/** `firestore.rules` repeats these fields and lengths. */
export const profileFieldsSchema = z.object({
  name: createTextSchema(120),
  company: createTextSchema(120),
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

export const warrantyFieldsSchema = z.object({
  serial: serialSchema,
  /** `YYYY-MM-DD`, so the day is the same in every time zone. */
  installDate: z.iso.date(),
  site: createTextSchema(200).min(1, 'Enter the site.'),
  company: createTextSchema(120).min(1, 'Enter the customer’s company.'),
});
export type WarrantyFields = z.infer<typeof warrantyFieldsSchema>;

/** The server rejects a request whose `userId` is not the uid of its token. */
const requestSchema = z.strictObject({ userId: z.string() });

const reportRequestSchema = requestSchema.extend({ reportId: z.uuid() });

const reportFileSchema = z.object({
  fileName: z.string().min(1).max(255),
  sizeBytes: z.int().positive().max(CLOUD_LIMITS.reportBytes),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});
export type ReportFile = z.infer<typeof reportFileSchema>;

export const reportLinkSchema = z.object({ url: z.string(), expiresAt: z.number() });
export type ReportLink = z.infer<typeof reportLinkSchema>;

const roleAssignmentSchema = z.object({ email: z.email().toLowerCase(), role: roleSchema });
export type RoleAssignment = z.infer<typeof roleAssignmentSchema>;

/** The callable functions. Each is idempotent, because a timeout does not cancel a request. */
export const CLOUD_CALLS = {
  registerWarranty: {
    request: requestSchema.extend({
      warrantyId: z.uuid(),
      /** The highest revision wins, so a late request never undoes an edit. */
      revision: z.int().positive(),
      ...warrantyFieldsSchema.shape,
    }),
    response: z.object({ id: z.uuid() }),
  },
  startReportUpload: {
    request: reportRequestSchema.extend(reportFileSchema.shape),
    response: z.object({ missingPartIndexes: z.array(z.int()) }),
  },
  uploadReportPart: {
    request: reportRequestSchema.extend({ partIndex: z.int().nonnegative(), base64: z.string() }),
    response: z.object({ partIndex: z.int() }),
  },
  shareReport: { request: reportRequestSchema, response: reportLinkSchema },
  revokeReport: { request: reportRequestSchema, response: z.object({ reportId: z.uuid() }) },
  setRole: {
    request: requestSchema.extend(roleAssignmentSchema.shape),
    response: roleAssignmentSchema,
  },
  deleteAccount: { request: requestSchema, response: z.object({ userId: z.string() }) },
};

export type CloudCallName = keyof typeof CLOUD_CALLS;
export type CloudRequest<Name extends CloudCallName> = z.infer<
  (typeof CLOUD_CALLS)[Name]['request']
>;
export type CloudResponse<Name extends CloudCallName> = z.infer<
  (typeof CLOUD_CALLS)[Name]['response']
>;

export const refusalReasonSchema = z.enum([
  'invalidRequest',
  'warrantyQuotaExceeded',
  'reportQuotaExceeded',
  'reportNotFound',
  'reportMismatch',
  'notPdf',
  'roleRequired',
  'ownRole',
  'accountNotFound',
  'recentSignInRequired',
]);
export type RefusalReason = z.infer<typeof refusalReasonSchema>;

/**
 * The `details` of an error that the server raised on purpose. The SDK gives network and platform
 * faults the same codes as refusals, so the code alone identifies nothing.
 */
export const refusalDetailsSchema = z.object({ refusalReason: refusalReasonSchema });

export function countReportParts(sizeBytes: number): number {
  return Math.ceil(sizeBytes / CLOUD_LIMITS.reportPartBytes);
}

/** `end` is exclusive. */
export function getReportPartRange(
  sizeBytes: number,
  partIndex: number,
): [start: number, end: number] {
  const start = partIndex * CLOUD_LIMITS.reportPartBytes;
  return [start, Math.min(start + CLOUD_LIMITS.reportPartBytes, sizeBytes)];
}
