import type { SafetyMeasure } from '../../types/guide.types';

export const SAFETY_MEASURES: readonly SafetyMeasure[] = [
  {
    label: 'Height',
    summary: 'Secure the ladder, and clip on before you go near an edge.',
    icon: 'trending-up',
  },
  {
    label: 'Power lines',
    summary: 'Keep ladders and masts where they cannot reach a line, even if they fall.',
    icon: 'zap',
  },
  {
    label: 'Radio exposure',
    summary: 'Switch the terminal off before anyone works near or above the antenna.',
    icon: 'radio',
  },
  {
    label: 'Weather',
    summary: 'Come down in thunder, strong wind, ice or heavy rain.',
    icon: 'cloud-lightning',
  },
  {
    label: 'Lifting',
    summary: 'Lift with two people or a hoist. Nobody stands under the load.',
    icon: 'package',
  },
  {
    label: 'Earthing',
    summary: 'Bond the antenna and the mount to earth before you connect power.',
    icon: 'anchor',
  },
];
