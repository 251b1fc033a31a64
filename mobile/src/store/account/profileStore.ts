import type { ProfileFields } from '@boresight/shared/cloudApi';
import { noop } from 'es-toolkit';
import { createOutboxItem, markItemSent, requeueItem } from '../../domain/outbox/deliveryState';
import { fetchCloudProfile, writeCloudProfile } from '../../services/cloud/cloud.service';
import { profileSchema, type Profile } from '../../types/outbox.types';
import type { DeliveryContext } from '../outbox/itemDelivery';
import { assertSessionIsCurrent, getRecordSession } from '../records/recordSession';
import { createRecordStore, getRecord } from '../records/recordStore';
import { runTransaction, updateRecord } from '../records/transaction';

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

export async function saveProfile(fields: ProfileFields): Promise<void> {
  await updateRecord(profileStore, PROFILE_ID, (profile) => ({
    ...(profile ? requeueItem(profile) : createOutboxItem(PROFILE_ID, Date.now())),
    ...fields,
  }));
}

export async function sendProfile(profile: Profile, { userId }: DeliveryContext): Promise<Profile> {
  await writeCloudProfile(userId, profile);
  return profile;
}

async function downloadProfile(): Promise<void> {
  const session = getRecordSession();
  const profile = getRecord(profileStore, PROFILE_ID);
  if (profile && profile.status !== 'sent') {
    return;
  }
  const fields = await fetchCloudProfile(session.userId);
  assertSessionIsCurrent(session);
  await runTransaction((transaction) => {
    const { name, company } = getProfile();
    const wasEditedConcurrently = transaction.getRecord(profileStore, PROFILE_ID) !== profile;
    if (!wasEditedConcurrently && (fields.name !== name || fields.company !== company)) {
      const item = markItemSent(profile ?? createOutboxItem(PROFILE_ID, Date.now()));
      transaction.putRecord(profileStore, PROFILE_ID, { ...item, ...fields });
    }
  });
}

/** Adopts an edit made on another phone, unless this one has an unsent edit. Never rejects. */
export function refreshProfile(): Promise<void> {
  return downloadProfile().catch(noop);
}
