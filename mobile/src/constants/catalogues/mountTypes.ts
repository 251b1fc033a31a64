import { renderThumbnail } from '../../domain/illustration/sceneRenderer';
import type { CatalogueEntry } from '../../types/guide.types';
import type { MountType } from '../../types/job.types';
import { INSTALLED_MOUNTS } from '../drawings/models/mounts';

export const MOUNT_TYPES: Record<MountType, CatalogueEntry> = {
  nonPenetrating: {
    label: 'Non-penetrating',
    summary: 'A weighted frame for a flat roof. Nothing is drilled.',
    drawing: renderThumbnail(
      'A frame with ballast on a flat roof',
      INSTALLED_MOUNTS.nonPenetrating,
    ),
  },
  pole: {
    label: 'Pole',
    summary: 'Clamps to a rigid mast, and lifts the antenna above what is near.',
    drawing: renderThumbnail('A mast clamped to a pole', INSTALLED_MOUNTS.pole),
  },
  wall: {
    label: 'Wall',
    summary: 'Brackets on solid masonry, for a roof that is pitched or too weak.',
    drawing: renderThumbnail('A mast on wall brackets', INSTALLED_MOUNTS.wall),
  },
  ground: {
    label: 'Ground',
    summary: 'A post on a concrete base in open land. No work at height.',
    drawing: renderThumbnail('A post on a concrete base', INSTALLED_MOUNTS.ground),
  },
  vehicle: {
    label: 'Vehicle or vessel',
    summary: 'Bolted to roof bars or a deck pedestal, and locked against vibration.',
    drawing: renderThumbnail('A panel on the roof of a van', INSTALLED_MOUNTS.vehicle),
  },
};
