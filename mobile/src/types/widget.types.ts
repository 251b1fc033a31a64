import { z } from 'zod';
import type { LevelTarget } from './alignment.types';
import type { BlockageConfig } from './blockage.types';
import type { Drawing } from './drawing.types';
import type { HistoryPoint } from './history.types';
import type { OfflineReason, Reading } from './reading.types';
import type { Tone } from './theme.types';

/** In the default order. */
export const WIDGET_IDS = [
  'sinr',
  'tilt',
  'obstructions',
  'trueNorth',
  'angle',
  'heading',
  'temperature',
  'service',
] as const;
export type WidgetId = (typeof WIDGET_IDS)[number];

/** The array's order is the display order. A newer version may have saved ids unknown here. */
export const savedWidgetPrefsSchema = z.array(
  z.object({ widget: z.string(), visible: z.boolean() }),
);
export type SavedWidgetPrefs = z.infer<typeof savedWidgetPrefsSchema>;

export interface WidgetPref {
  widget: WidgetId;
  visible: boolean;
}

/** Everything that widgets and their details are computed from. */
export interface WidgetInputs {
  reading: Reading;
  offlineReason: OfflineReason | null;
  recentPoints: readonly HistoryPoint[];
  levelTarget: LevelTarget;
  blockage: BlockageConfig | undefined;
}

export interface WidgetSummary {
  value: string;
  caption: string;
  tone: Tone;
  drawing: Drawing;
}

export interface LabeledValue {
  label: string;
  /** Null when the terminal does not report it. */
  value: string | null;
}

export interface ValueGroup {
  title: string;
  values: LabeledValue[];
}
