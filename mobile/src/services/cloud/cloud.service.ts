import {
  CLOUD_CALLS,
  profileFieldsSchema,
  refusalDetailsSchema,
  type CloudCallName,
  type CloudRequest,
  type CloudResponse,
  type ProfileFields,
} from '@boresight/shared/cloudApi';
import { withTimeout } from 'es-toolkit';
import { doc, getDoc, setDoc, setLogLevel, type DocumentReference } from 'firebase/firestore/lite';
import { FunctionsError, httpsCallable } from 'firebase/functions';
import { UserFacingError } from '../../domain/errors';
import { RefusalError } from '../../domain/outbox/refusalError';
import { getPorts } from '../ports.service';

const DEFAULT_TIMEOUT_MS = 30_000;
const LONG_TIMEOUT_MS = 120_000;
const LONG_CALLS: readonly CloudCallName[] = ['uploadReportPart', 'shareReport', 'deleteAccount'];

const SIGNED_OUT_MESSAGE = 'Your sign-in has expired. Sign in again, then retry.';
const NO_RESPONSE_MESSAGE =
  'The server did not answer. This needs the internet: try mobile data or another Wi-Fi.';

// Firestore logs each offline request as an error. Offline is normal here, and the call rejects too.
setLogLevel('silent');

function translateError(error: unknown): UserFacingError {
  const details = error instanceof FunctionsError ? error.details : undefined;
  const reason = refusalDetailsSchema.safeParse(details).data?.refusalReason;
  return reason
    ? new RefusalError(reason, { cause: error })
    : new UserFacingError(NO_RESPONSE_MESSAGE, { cause: error });
}

/** `timeoutMs` also covers the token refresh, which the SDK's own timeout does not. */
async function sendAsUser<Result>(
  userId: string,
  sendRequest: () => Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  if (getPorts().firebase.auth.currentUser?.uid !== userId) {
    throw new UserFacingError(SIGNED_OUT_MESSAGE);
  }
  try {
    return await withTimeout(sendRequest, timeoutMs);
  } catch (error) {
    throw translateError(error);
  }
}

/** Rejects with a `RefusalError` only when our server marked the error as a refusal. */
export function callCloud<Name extends CloudCallName>(
  name: Name,
  request: CloudRequest<Name>,
): Promise<CloudResponse<Name>> {
  const timeout = LONG_CALLS.includes(name) ? LONG_TIMEOUT_MS : DEFAULT_TIMEOUT_MS;

  async function sendRequest(): Promise<CloudResponse<Name>> {
    const { data } = await httpsCallable(getPorts().firebase.functions, name, { timeout })(request);
    // A captive portal can answer 200 with JSON of its own.
    return CLOUD_CALLS[name].response.parse(data) as CloudResponse<Name>;
  }

  return sendAsUser(request.userId, sendRequest, timeout);
}

function getUserReference(userId: string): DocumentReference {
  return doc(getPorts().firebase.firestore, 'users', userId);
}

export async function fetchCloudProfile(userId: string): Promise<ProfileFields> {
  const snapshot = await sendAsUser(userId, () => getDoc(getUserReference(userId)));
  return profileFieldsSchema.parse({ name: '', company: '', ...snapshot.data() });
}

export function writeCloudProfile(userId: string, { name, company }: ProfileFields): Promise<void> {
  return sendAsUser(userId, () =>
    setDoc(getUserReference(userId), { name, company }, { merge: true }),
  );
}
