import type { CatalogueEntry } from '../../types/guide.types';
import type { MountType } from '../../types/job.types';

export const MOUNT_TYPES: Record<MountType, CatalogueEntry> = {
  nonPenetrating: {
    label: 'Non-penetrating',
    summary: 'A weighted frame for a flat roof. Nothing is drilled.',
  },
  pole: {
    label: 'Pole',
    summary: 'Clamps to a rigid mast, and lifts the antenna above what is near.',
  },
  wall: {
    label: 'Wall',
    summary: 'Brackets on solid masonry, for a roof that is pitched or too weak.',
  },
  ground: {
    label: 'Ground',
    summary: 'A post on a concrete base in open land. No work at height.',
  },
  vehicle: {
    label: 'Vehicle or vessel',
    summary: 'Bolted to roof bars or a deck pedestal, and locked against vibration.',
  },
};
