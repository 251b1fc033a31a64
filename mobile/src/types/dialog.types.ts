import type { IconName, Tone } from './theme.types';

export interface DialogContent<ActionId extends string> {
  title: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** The first is the main action. */
  actions?: readonly { id: ActionId; label: string; isDestructive?: boolean }[];
  dismissLabel?: string;
}
