import { CLOUD_LIMITS } from '@boresight/shared/cloudApi';
import type { FailureReason } from '../../types/outbox.types';
import { UserFacingError } from '../errors';
import { formatCount } from '../format/units';

const { reportBytes, reportBytesPerUser, reportsPerUser, warrantiesPerUser } = CLOUD_LIMITS;

export const FAILURE_MESSAGES: Record<FailureReason, string> = {
  invalidRequest: 'The server did not accept these details. Check them, or update the app.',
  warrantyQuotaExceeded: `This account has reached its limit of ${formatCount(warrantiesPerUser, 'warranty', 'warranties')}. Contact your support team.`,
  reportQuotaExceeded: `This account has reached its limit of ${formatCount(reportsPerUser, 'link')} or ${reportBytesPerUser / 2 ** 30} GB. Revoke links that you no longer need, then retry.`,
  reportNotFound: 'The server no longer has this upload. Remove it and share the report again.',
  reportMismatch: 'The PDF was damaged on its way to the server. Retry on another network.',
  notPdf: 'This file is not a readable PDF. Generate the report again.',
  roleRequired: 'Only a senior installer can change roles.',
  ownRole: 'You cannot change your own role. Ask another senior installer.',
  accountNotFound: 'No account has that e-mail. Check the spelling, or ask them to create one.',
  recentSignInRequired: 'Your password check has expired. Enter your password again.',
  fileMissing: 'The file is no longer on this phone. Add or generate it again.',
  fileTooLarge: `A link holds a PDF of up to ${reportBytes / 2 ** 20} MB. Send the file itself, or use fewer photos.`,
};

/** A failure that recurs for the same request, unlike a network or platform fault. */
export class RefusalError extends UserFacingError {
  readonly reason: FailureReason;

  constructor(reason: FailureReason, options?: ErrorOptions) {
    super(FAILURE_MESSAGES[reason], options);
    this.reason = reason;
  }
}
