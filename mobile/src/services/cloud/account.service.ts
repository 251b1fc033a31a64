import { parseRoleClaim } from '@boresight/shared/role';
import { TimeoutError, withTimeout } from 'es-toolkit';
import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User as FirebaseUser,
} from 'firebase/auth';
import { UserFacingError } from '../../domain/errors';
import type { Credentials, User } from '../../types/account.types';
import type { Unsubscribe } from '../../types/ports.types';
import { getPorts } from '../ports.service';

const AUTH_TIMEOUT_MS = 20_000;

const OFFLINE_MESSAGE =
  'Sign-in needs the internet. The terminal’s Wi-Fi may have none yet, so try mobile data.';
const WRONG_CREDENTIALS_MESSAGE = 'The e-mail or the password is wrong. Check both and try again.';
const WEAK_PASSWORD_MESSAGE =
  'That password is too weak. Use a longer one with digits and symbols.';

const AUTH_ERROR_MESSAGES: Record<string, string> = {
  'auth/network-request-failed': OFFLINE_MESSAGE,
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,
  'auth/invalid-email': 'That e-mail address is not valid.',
  'auth/email-already-in-use': 'That e-mail already has an account. Sign in instead.',
  'auth/weak-password': WEAK_PASSWORD_MESSAGE,
  'auth/password-does-not-meet-requirements': WEAK_PASSWORD_MESSAGE,
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes, or reset your password.',
  'auth/user-disabled': 'This account is disabled. Contact your support team.',
};

/** Adds a timeout to an Auth call, and translates its known failures for the user. */
async function runAuthRequest<Result>(
  sendRequest: (auth: Auth) => Promise<Result>,
): Promise<Result> {
  try {
    return await withTimeout(() => sendRequest(getPorts().firebase.auth), AUTH_TIMEOUT_MS);
  } catch (error) {
    if (error instanceof TimeoutError) {
      throw new UserFacingError(OFFLINE_MESSAGE, { cause: error });
    }
    const message = error instanceof FirebaseError ? AUTH_ERROR_MESSAGES[error.code] : undefined;
    throw message ? new UserFacingError(message, { cause: error }) : error;
  }
}

async function readUser(firebaseUser: FirebaseUser, shouldRefreshToken = false): Promise<User> {
  const { claims, authTime } = await firebaseUser.getIdTokenResult(shouldRefreshToken);
  return {
    id: firebaseUser.uid,
    email: firebaseUser.email ?? '',
    role: parseRoleClaim(claims.role),
    createdAt: Date.parse(firebaseUser.metadata.creationTime ?? authTime),
  };
}

export function registerUser({ email, password }: Credentials): Promise<User> {
  return runAuthRequest(async (auth) =>
    readUser((await createUserWithEmailAndPassword(auth, email, password)).user),
  );
}

export function authenticateUser({ email, password }: Credentials): Promise<User> {
  return runAuthRequest(async (auth) =>
    readUser((await signInWithEmailAndPassword(auth, email, password)).user),
  );
}

/** Succeeds for an unknown address too, so the form does not reveal who has an account. */
export function requestPasswordReset(email: string): Promise<void> {
  return runAuthRequest((auth) =>
    sendPasswordResetEmail(auth, email).catch((error: unknown) => {
      if (!(error instanceof FirebaseError && error.code === 'auth/user-not-found')) {
        throw error;
      }
    }),
  );
}

/** Fetches a new ID token, which carries the current role. Null without a Firebase session. */
export function fetchCurrentUser(): Promise<User | null> {
  return runAuthRequest(async ({ currentUser }) => currentUser && readUser(currentUser, true));
}

export function endFirebaseSession(): Promise<void> {
  return signOut(getPorts().firebase.auth);
}

export function watchFirebaseUserId(listener: (userId: string | null) => void): Unsubscribe {
  return onAuthStateChanged(getPorts().firebase.auth, (user) => listener(user?.uid ?? null));
}
