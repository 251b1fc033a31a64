import type { AntennaType } from '@boresight/shared/equipment';
import type { Drawing } from './drawing.types';
import type { ConnectionBoxType, MountType } from './job.types';
import type { IconName } from './theme.types';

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
  drawing: Drawing;
}

export interface SafetyMeasure {
  label: string;
  summary: string;
  icon: IconName;
}
