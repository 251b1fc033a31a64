import type { Role } from '@boresight/shared/role';
import { noop } from 'es-toolkit';
import { create } from 'zustand';
import {
  authenticateUser,
  endFirebaseSession,
  fetchCurrentUser,
  registerUser,
  watchFirebaseUserId,
} from '../../services/cloud/account.service';
import { createTaskQueue } from '../../services/scheduling/taskQueue.service';
import { readCachedUser, writeCachedUser } from '../../services/storage/userCache.service';
import type { Credentials, User } from '../../types/account.types';
import type { Unsubscribe } from '../../types/ports.types';
import { closeRecordSession, openRecordSession } from '../records/recordSession';
import { closeAllDialogs } from '../system/dialogStore';

interface AccountState {
  status: 'loading' | 'loadFailed' | 'ready';
  /** The owner of the open records. It does not depend on Firebase, so it is set offline too. */
  user: User | null;
  /** Undefined until Firebase Auth has started. */
  firebaseUserId: string | null | undefined;
}

export const useAccountStore = create<AccountState>(() => ({
  status: 'loading',
  user: null,
  firebaseUserId: undefined,
}));

// Keeps a late role refresh from caching a user who has signed out.
const enqueueAccountChange = createTaskQueue();

/** True when local work is open but uploads need a new sign-in. */
export function selectIsSessionExpired({ user, firebaseUserId }: AccountState): boolean {
  return user !== null && firebaseUserId !== undefined && firebaseUserId !== user.id;
}

export function getCurrentRole(): Role {
  return useAccountStore.getState().user?.role ?? 'installer';
}

async function activateUser(user: User): Promise<void> {
  if (useAccountStore.getState().user?.id !== user.id) {
    useAccountStore.setState({ user: null });
    await openRecordSession(user.id);
  }
  useAccountStore.setState({ user });
}

async function cacheAndActivateUser(user: User): Promise<void> {
  await writeCachedUser(user);
  await activateUser(user);
}

export function restoreAccount(): Promise<void> {
  return enqueueAccountChange(async () => {
    try {
      const cachedUser = await readCachedUser();
      if (cachedUser) {
        await activateUser(cachedUser);
      }
      useAccountStore.setState({ status: 'ready' });
    } catch {
      useAccountStore.setState({ status: 'loadFailed' });
    }
  });
}

export async function signIn(credentials: Credentials): Promise<void> {
  const user = await authenticateUser(credentials);
  await enqueueAccountChange(() => cacheAndActivateUser(user));
}

export async function createAccount(credentials: Credentials): Promise<void> {
  const user = await registerUser(credentials);
  await enqueueAccountChange(() => cacheAndActivateUser(user));
}

export function signOut(): Promise<void> {
  return enqueueAccountChange(async () => {
    await writeCachedUser(null);
    useAccountStore.setState({ user: null });
    closeRecordSession();
    closeAllDialogs();
    // Not awaited: it queues behind Auth's start-up, which can take 60 s.
    endFirebaseSession().catch(noop);
  });
}

/** Never rejects: offline, the last known role stays in force. */
export async function refreshRole(): Promise<void> {
  const fetchedUser = await fetchCurrentUser().catch(() => null);
  await enqueueAccountChange(async () => {
    const { user } = useAccountStore.getState();
    if (fetchedUser && fetchedUser.id === user?.id && fetchedUser.role !== user.role) {
      // A demotion applies even when the disk is full.
      useAccountStore.setState({ user: fetchedUser });
      await writeCachedUser(fetchedUser).catch(noop);
    }
  });
}

export function watchFirebaseSession(): Unsubscribe {
  return watchFirebaseUserId((firebaseUserId) => {
    useAccountStore.setState({ firebaseUserId });
    void refreshRole();
  });
}
