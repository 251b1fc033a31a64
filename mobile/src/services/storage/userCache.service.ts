import { noop } from 'es-toolkit';
import { userSchema, type User } from '../../types/account.types';
import type { RecordKind } from '../../types/record.types';
import { getRecordBackends } from '../records/recordBackends';
import { openRecordsService, type RecordsService } from '../records/records.service';

// Firebase Auth can take 60 s to start on a network that drops requests. The app starts from this
// record instead.
export const USER_KIND: RecordKind<User> = { name: 'user', version: 1, schema: userSchema };
const USER_RECORD_ID = 'current';

function openDeviceRecords(): Promise<RecordsService> {
  return openRecordsService(getRecordBackends(), 'device', noop);
}

export async function readCachedUser(): Promise<User | null> {
  const records = await openDeviceRecords();
  return (await records.readRecords(USER_KIND)).get(USER_RECORD_ID) ?? null;
}

export async function writeCachedUser(user: User | null): Promise<void> {
  const records = await openDeviceRecords();
  await records.commitChanges([{ kind: USER_KIND, id: USER_RECORD_ID, value: user ?? undefined }]);
}
