import { getAuth, type UserIdentifier, type UserRecord } from 'firebase-admin/auth';

/** The live Auth record, or undefined when no account matches `identifier`. */
export async function findUser(identifier: UserIdentifier): Promise<UserRecord | undefined> {
  const { users } = await getAuth().getUsers([identifier]);
  return users[0];
}
