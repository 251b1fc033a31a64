import { useMemo } from 'react';
import { resolveWidgetPrefs } from '../domain/widgets/widgetLayout';
import { WIDGET_PREFS_ID, widgetStore } from '../store/settings/widgetStore';
import type { WidgetPref } from '../types/widget.types';
import { useRecord } from './useRecords';

export function useWidgetPrefs(): WidgetPref[] {
  const savedPrefs = useRecord(widgetStore, WIDGET_PREFS_ID);
  return useMemo(() => resolveWidgetPrefs(savedPrefs), [savedPrefs]);
}
