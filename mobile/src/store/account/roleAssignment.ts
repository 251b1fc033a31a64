import type { RoleAssignment } from '@boresight/shared/cloudApi';
import { callCloud } from '../../services/cloud/cloud.service';
import { getRecordSession } from '../records/recordSession';
import { refreshRole } from './accountStore';

/** Never queued: a delayed role change could undo a later one. */
export async function assignRole(assignment: RoleAssignment): Promise<void> {
  try {
    await callCloud('setRole', { userId: getRecordSession().userId, ...assignment });
  } finally {
    // A refusal can mean that the caller has been demoted.
    void refreshRole();
  }
}
