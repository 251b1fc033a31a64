import { getAuth } from 'firebase-admin/auth';
import { parseRoleClaim } from '../../../shared/role';
import { findUser } from '../account/userLookup.service';
import { defineCallable } from '../callable/defineCallable';
import { createRefusal } from '../callable/refusal';
import { getRoleAdminUids } from '../config';
import { saveRole } from './role.service';

export const setRole = defineCallable('setRole', async ({ userId, email, role }) => {
  const isRoleAdmin = getRoleAdminUids().includes(userId);
  // The token's claim can be an hour old, so the live record decides.
  const caller = await getAuth().getUser(userId);
  if (!isRoleAdmin && parseRoleClaim(caller.customClaims?.role) !== 'advanced') {
    throw createRefusal('roleRequired', 'The caller is neither advanced nor in ROLE_ADMIN_UIDS');
  }
  const targetUser = await findUser({ email });
  if (!targetUser) {
    throw createRefusal('accountNotFound', 'No account has this email');
  }
  // Otherwise the last advanced user could leave nobody who can assign roles.
  if (targetUser.uid === userId && !isRoleAdmin) {
    throw createRefusal('ownRole', 'email belongs to the caller');
  }
  await saveRole(targetUser, role);
  return { email, role };
});
