import type { ProfileFields } from '@boresight/shared/cloudApi';
import { profileSchema } from '../types/outbox.types';
import { createRecordStore, getRecord } from './records/recordStore';

const PROFILE_ID = 'current';
const EMPTY_PROFILE: ProfileFields = { name: '', company: '' };

export const profileStore = createRecordStore({
  name: 'profile',
  version: 1,
  schema: profileSchema,
  scope: 'account',
});

/** The phone's copy, so it works offline. A field that is not set is the empty string. */
export function getProfile(): ProfileFields {
  return getRecord(profileStore, PROFILE_ID) ?? EMPTY_PROFILE;
}
