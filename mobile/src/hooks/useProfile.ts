import type { ProfileFields } from '@boresight/shared/cloudApi';
import { useStore } from 'zustand';
import { getProfile, profileStore } from '../store/account/profileStore';

export function useProfile(): ProfileFields {
  return useStore(profileStore, getProfile);
}
