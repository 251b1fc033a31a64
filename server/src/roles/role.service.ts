import { getAuth, type UserRecord } from 'firebase-admin/auth';
import type { Role } from '../../../shared/role';
import { getUserReference } from '../database';

/** The claim is the authority. The user's document mirrors it for support staff. */
export async function saveRole(user: UserRecord, role: Role): Promise<void> {
  if (user.customClaims?.role !== role) {
    await getAuth().setCustomUserClaims(user.uid, { ...user.customClaims, role });
  }
  await getUserReference(user.uid).set(
    { role, email: user.email ?? null, createdAt: Date.parse(user.metadata.creationTime) },
    { merge: true },
  );
}
