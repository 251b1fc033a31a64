import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { auth } from 'firebase-functions/v1';
import { parseRoleClaim } from '../../../shared/role';

export const initializeAccount = auth.user().onCreate(async ({ uid }) => {
  // The trigger can run late, so it keeps a role that was assigned in the meantime.
  const user = await getAuth().getUser(uid);
  const role = parseRoleClaim(user.customClaims?.role);
  if (user.customClaims?.role === undefined) {
    await getAuth().setCustomUserClaims(uid, { ...user.customClaims, role });
  }
  await getFirestore()
    .doc(`users/${uid}`)
    .set(
      { role, email: user.email ?? null, createdAt: new Date(user.metadata.creationTime) },
      { merge: true },
    );
});
