import { auth } from 'firebase-functions/v1';
import { parseRoleClaim } from '../../../shared/role';
import { findUser } from '../account/userLookup.service';
import { saveRole } from './role.service';

export const initializeAccount = auth.user().onCreate(async ({ uid }) => {
  // The trigger can run late, after the account was given a role or deleted.
  const user = await findUser({ uid });
  if (user) {
    await saveRole(user, parseRoleClaim(user.customClaims?.role));
  }
});
