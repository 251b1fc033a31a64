import { getAuth } from 'firebase-admin/auth';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import {
  CLOUD_CALLS,
  type CloudCallName,
  type CloudRequest,
  type CloudResponse,
} from '../../../shared/cloudApi';
import { DEFAULT_RUNTIME_OPTIONS } from '../config';
import { createRefusal } from './refusal';

interface ParsedRequest<Name extends CloudCallName> {
  auth: NonNullable<CallableRequest['auth']>;
  data: CloudRequest<Name>;
}

/** After this, `data.userId` is the uid of a verified ID token. */
export function parseRequest<Name extends CloudCallName>(
  name: Name,
  { auth, data }: CallableRequest<unknown>,
): ParsedRequest<Name> {
  if (!auth) {
    throw new HttpsError('unauthenticated', `${name} requires an ID token`);
  }
  const result = CLOUD_CALLS[name].request.safeParse(data);
  if (!result.success) {
    throw createRefusal('invalidRequest', result.error.message);
  }
  // Not a refusal: the item stays pending until its own account signs in again.
  if (result.data.userId !== auth.uid) {
    throw new HttpsError('unauthenticated', 'userId differs from the uid of the ID token');
  }
  return { auth, data: result.data as CloudRequest<Name> };
}

/** `onCall` accepts the token of a deleted, disabled or revoked account for up to an hour. */
export async function assertTokenIsNotRevoked(rawToken: string): Promise<void> {
  try {
    await getAuth().verifyIdToken(rawToken, true);
  } catch {
    throw new HttpsError('unauthenticated', 'The ID token failed the revocation check');
  }
}

export function defineCallable<Name extends CloudCallName>(
  name: Name,
  handleRequest: (data: CloudRequest<Name>) => Promise<CloudResponse<Name>>,
  options: CallableOptions = DEFAULT_RUNTIME_OPTIONS,
): CallableFunction<unknown, unknown> {
  return onCall(options, async (request) => {
    const { auth, data } = parseRequest(name, request);
    await assertTokenIsNotRevoked(auth.rawToken);
    return handleRequest(data);
  });
}
