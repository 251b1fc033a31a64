import { retry } from 'es-toolkit';
import { UserFacingError } from '../../domain/errors';
import { RefusalError } from '../../domain/outbox/refusalError';
import { authenticateUser } from '../../services/cloud/account.service';
import { callCloud } from '../../services/cloud/cloud.service';
import { getPorts } from '../../services/ports.service';
import { deleteTerminalCredentials } from '../../services/storage/terminalCredentials.service';
import type { Credentials } from '../../types/account.types';
import { assertSessionIsCurrent, getRecordSession, loadRecords } from '../records/recordSession';
import { listRecords, listRecordStores } from '../records/recordStore';
import { closeConnection } from '../terminal/terminalConnection';
import { signOut } from './accountStore';

const LOST_RESPONSE_RETRY_COUNT = 1;

/** No response arrived, so the server may or may not have deleted the account. */
export class UnconfirmedDeletionError extends UserFacingError {
  constructor(options: ErrorOptions) {
    super(
      'The server did not confirm. Try again with internet. If your password then no longer works, the account is gone.',
      options,
    );
  }
}

async function listAccountMediaKeys(): Promise<string[]> {
  const stores = listRecordStores().filter(({ kind }) => kind.listMediaKeys);
  await Promise.all(stores.map((store) => loadRecords(store)));
  return stores.flatMap((store) =>
    listRecords(store).flatMap((record) => store.kind.listMediaKeys?.(record) ?? []),
  );
}

/** Deletes everything that the signed-in user has on this phone, and signs out. */
export async function eraseAccountFromPhone(): Promise<void> {
  const { userId, service } = getRecordSession();
  const { files, mediaStore } = getPorts();

  async function deleteStoredData(mediaKeys: string[]): Promise<void> {
    await Promise.all(mediaKeys.map((key) => mediaStore.delete(key)));
    await service.deleteAllRecords();
  }

  // Sign-out comes after the data, so that the user can repeat an interrupted erase.
  await closeConnection();
  await files.clearCache([]);
  await deleteTerminalCredentials(userId);
  await deleteStoredData(await listAccountMediaKeys());
  // Work in flight, such as a photo import, may have written again in the meantime.
  const remainingMediaKeys = await listAccountMediaKeys();
  await signOut();
  await deleteStoredData(remainingMediaKeys);
}

async function deleteCloudAccount(userId: string): Promise<void> {
  try {
    await retry(() => callCloud('deleteAccount', { userId }), LOST_RESPONSE_RETRY_COUNT);
  } catch (error) {
    throw error instanceof RefusalError ? error : new UnconfirmedDeletionError({ cause: error });
  }
}

/** The server requires a recent sign-in. The phone is erased only after it has confirmed. */
export async function deleteAccount(credentials: Credentials): Promise<void> {
  const session = getRecordSession();
  await authenticateUser(credentials);
  await deleteCloudAccount(session.userId);
  assertSessionIsCurrent(session);
  await eraseAccountFromPhone();
}
