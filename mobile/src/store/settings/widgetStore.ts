import { moveItem, resolveWidgetPrefs } from '../../domain/widgets/widgetLayout';
import { savedWidgetPrefsSchema, type WidgetId } from '../../types/widget.types';
import { createRecordStore } from '../records/recordStore';
import { updateRecord } from '../records/transaction';

export const WIDGET_PREFS_ID = 'home';

export const widgetStore = createRecordStore({
  name: 'widgetPrefs',
  version: 1,
  schema: savedWidgetPrefsSchema,
  scope: 'account',
});

export async function toggleWidget(widgetId: WidgetId): Promise<void> {
  await updateRecord(widgetStore, WIDGET_PREFS_ID, (savedPrefs) =>
    resolveWidgetPrefs(savedPrefs).map((pref) =>
      pref.widget === widgetId ? { ...pref, visible: !pref.visible } : pref,
    ),
  );
}

export async function moveWidget(widgetId: WidgetId, toIndex: number): Promise<void> {
  await updateRecord(widgetStore, WIDGET_PREFS_ID, (savedPrefs) => {
    const prefs = resolveWidgetPrefs(savedPrefs);
    const fromIndex = prefs.findIndex(({ widget }) => widget === widgetId);
    return moveItem(prefs, fromIndex, toIndex);
  });
}
