import {
  profileFieldsSchema,
  refusalReasonSchema,
  reportLinkSchema,
  warrantyFieldsSchema,
} from '@boresight/shared/cloudApi';
import { z } from 'zod';

/** The server's refusals, and two that the phone detects before it sends. */
const failureReasonSchema = z.enum([...refusalReasonSchema.options, 'fileMissing', 'fileTooLarge']);
export type FailureReason = z.infer<typeof failureReasonSchema>;

/** The delivery state is part of each item's own record, so saving an item also queues it. */
const outboxItemSchema = z.object({
  id: z.string(),
  status: z.enum(['pending', 'sent', 'failed']),
  /** Increments at each edit. The result of sending an older revision is discarded. */
  revision: z.int(),
  refusalCount: z.int(),
  failureReason: failureReasonSchema.nullable(),
  queuedAt: z.number(),
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;
export type DeliveryStatus = OutboxItem['status'];

export const warrantySchema = outboxItemSchema.extend({
  ...warrantyFieldsSchema.shape,
  installationId: z.string().nullable(),
  /** The job's new serial, when it changed after this warranty was sent. */
  changedSerial: z.string().nullable(),
});
export type Warranty = z.infer<typeof warrantySchema>;

/** One link to one PDF. `id` is the server's `reportId`. */
export const reportShareSchema = outboxItemSchema.extend({
  installationId: z.string(),
  revisionId: z.string(),
  pdfKey: z.string(),
  fileName: z.string(),
  /** What the server has to do while `status` is pending. */
  operation: z.enum(['share', 'revoke']),
  link: reportLinkSchema.nullable(),
});
export type ReportShare = z.infer<typeof reportShareSchema>;

export const profileSchema = outboxItemSchema.extend(profileFieldsSchema.shape);
export type Profile = z.infer<typeof profileSchema>;

/** A file whose `MediaStore.put` failed. `id` is its media key. */
export const queuedMediaSchema = outboxItemSchema.extend({
  mime: z.string(),
  sourceUri: z.string(),
});
export type QueuedMedia = z.infer<typeof queuedMediaSchema>;

export type OutboxEntry =
  | (Warranty & { kind: 'warranty' })
  | (ReportShare & { kind: 'share' })
  | (Profile & { kind: 'profile' })
  | (QueuedMedia & { kind: 'media' });
