import type { AntennaType } from '@boresight/shared/equipment';
import type { Drawing } from './drawing.types';
import type { Part, Scene } from './illustration.types';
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

export interface GuideStep {
  title: string;
  text: string;
  /** A risk to people or equipment. */
  warning?: string;
  scene?: Scene;
}

export interface Guide {
  title: string;
  summary: string;
  scene?: Scene;
  /** Conditions under which this equipment is the right choice. */
  suitability?: string[];
  tools?: string[];
  steps: GuideStep[];
  /** Values that depend on the model. A guide names them and never states them. */
  makerFigures: string[];
}

export type GuideGroupId = 'antennas' | 'mounts' | 'boxes';

export interface GuideGroup {
  title: string;
  summary: string;
  icon: IconName;
  entries: (CatalogueEntry & { guideId: GuideId })[];
}

export type VideoId = 'prepare' | 'position' | 'commission';

export interface VideoGuide {
  title: string;
  summary: string;
  thumbnail: Part;
  /** By shot name, in playing order. */
  captions: Record<string, string>;
}
