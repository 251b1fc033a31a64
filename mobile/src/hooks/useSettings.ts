import { useStore } from 'zustand';
import { getSettings, preferencesStore, type Settings } from '../store/settings/preferencesStore';

export function useSettings(): Settings {
  return useStore(preferencesStore, getSettings);
}
