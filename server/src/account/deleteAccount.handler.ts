import { getAuth } from 'firebase-admin/auth';
import { onCall } from 'firebase-functions/https';
import { runWith } from 'firebase-functions/v1';
import type { CloudResponse } from '../../../shared/cloudApi';
import { assertTokenIsNotRevoked, parseRequest } from '../callable/defineCallable';
import { createRefusal } from '../callable/refusal';
import { DEFAULT_RUNTIME_OPTIONS } from '../config';
import { purgeAccountData } from './accountPurge.service';
import { findUser } from './userLookup.service';

const MAX_SIGN_IN_AGE_SEC = 10 * 60;
const PURGE_RUNTIME_OPTIONS = { ...DEFAULT_RUNTIME_OPTIONS, timeoutSeconds: 540 };

// Not `defineCallable`: a repeat has to succeed although its account no longer exists.
export const deleteAccount = onCall(
  PURGE_RUNTIME_OPTIONS,
  async (request): Promise<CloudResponse<'deleteAccount'>> => {
    const { uid, token, rawToken } = parseRequest('deleteAccount', request).auth;
    if (await findUser({ uid })) {
      if (Date.now() / 1000 - token.auth_time > MAX_SIGN_IN_AGE_SEC) {
        throw createRefusal(
          'recentSignInRequired',
          `auth_time is over ${MAX_SIGN_IN_AGE_SEC} s old`,
        );
      }
      await assertTokenIsNotRevoked(rawToken);
      // The data goes first, so after a failure the user can still sign in and try again.
      await purgeAccountData(uid);
      await getAuth().deleteUser(uid);
    }
    return { userId: uid };
  },
);

/** Covers an account deleted in the Firebase console, and a write that raced with `deleteAccount`. */
export const purgeDeletedAccount = runWith({ ...PURGE_RUNTIME_OPTIONS, failurePolicy: true })
  .auth.user()
  .onDelete(({ uid }) => purgeAccountData(uid));
