import { useStore } from 'zustand';
import { getSettings, settingsStore, type Settings } from '../store/settings/settingsStore';

export function useSettings(): Settings {
  return useStore(settingsStore, getSettings);
}
