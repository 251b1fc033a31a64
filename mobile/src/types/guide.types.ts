import type { AntennaType } from '@boresight/shared/equipment';
import type { Drawing } from './drawing.types';
import type { ConnectionBoxType, MountType } from './job.types';

export type GuideId =
  | 'overview'
  | 'safety'
  | `antenna.${AntennaType}`
  | `mount.${MountType}`
  | `box.${ConnectionBoxType}`;

/** One choice in the wizard. */
export interface CatalogueEntry {
  label: string;
  summary: string;
  /** Shown 88 points wide, so it carries no text. */
  drawing?: Drawing;
}
