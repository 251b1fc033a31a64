import type Feather from '@expo/vector-icons/Feather';

export type IconName = keyof typeof Feather.glyphMap;

export type ThemeName = 'daylight' | 'night';

/** The meaning of a state's colour. */
export type Tone = 'neutral' | 'action' | 'good' | 'caution' | 'fault';

/** Colours of illustrations. They keep their hue in both themes, and never carry text. */
type MaterialRole =
  'lineArt' | 'housing' | 'steel' | 'casing' | 'concrete' | 'brick' | 'foliage' | 'soil' | 'hiVis';

export type ColorRole =
  | MaterialRole
  | Tone
  | `${Tone}Tint`
  | 'page'
  | 'card'
  | 'inset'
  | 'text'
  | 'textSecondary'
  | 'onAction'
  | 'outline'
  | 'divider'
  | 'sky'
  | 'scrim';

export type Palette = Record<ColorRole, string>;

/** How a state is shown: by word and icon as well as by colour. */
export interface StateAppearance {
  label: string;
  tone: Tone;
  icon: IconName;
}
