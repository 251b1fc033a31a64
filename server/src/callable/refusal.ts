import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import type { RefusalReason } from '../../../shared/cloudApi';

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  invalidRequest: 'invalid-argument',
  warrantyQuotaExceeded: 'resource-exhausted',
  reportQuotaExceeded: 'resource-exhausted',
  reportNotFound: 'not-found',
  reportMismatch: 'failed-precondition',
  notPdf: 'invalid-argument',
  roleRequired: 'permission-denied',
  ownRole: 'permission-denied',
  accountNotFound: 'not-found',
  recentSignInRequired: 'failed-precondition',
};

/** The app counts only these errors as refusals, and retries every other error indefinitely. */
export function createRefusal(refusalReason: RefusalReason, message: string): HttpsError {
  return new HttpsError(ERROR_CODES[refusalReason], message, { refusalReason });
}
