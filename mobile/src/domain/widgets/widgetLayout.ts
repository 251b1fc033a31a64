import { intersection, union } from 'es-toolkit';
import {
  WIDGET_IDS,
  type SavedWidgetPrefs,
  type WidgetId,
  type WidgetPref,
} from '../../types/widget.types';

/** Drops unknown widgets. A widget that `savedPrefs` lacks is appended, switched on. */
export function resolveWidgetPrefs(savedPrefs: SavedWidgetPrefs = []): WidgetPref[] {
  const savedIds = intersection(
    savedPrefs.map(({ widget }) => widget),
    WIDGET_IDS,
  ) as WidgetId[];
  return union(savedIds, WIDGET_IDS).map((widget) => ({
    widget,
    visible: savedPrefs.find((pref) => pref.widget === widget)?.visible ?? true,
  }));
}

/** `toIndex` is clamped to the list. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  'worklet';
  const reorderedItems = items.slice();
  const movedItems = reorderedItems.splice(fromIndex, 1);
  reorderedItems.splice(Math.max(toIndex, 0), 0, ...movedItems);
  return reorderedItems;
}
