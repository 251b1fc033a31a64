import { useStore } from 'zustand';
import { alignmentStore, getAlignment } from '../store/commissioning/alignmentStore';
import type { Alignment } from '../types/alignment.types';

export function useAlignment(installationId: string): Alignment {
  return useStore(alignmentStore, () => getAlignment(installationId));
}
