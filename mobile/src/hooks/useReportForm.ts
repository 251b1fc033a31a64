import { isEqual, pick } from 'es-toolkit';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { reportTextSchema } from '../domain/report/reportText';
import { getReport, saveReportText } from '../store/report/reportStore';
import type { ReportText } from '../types/report.types';
import { useAutosave, type Autosave } from './useAutosave';
import { useSchemaForm } from './useSchemaForm';

const FIELD_NAMES = reportTextSchema.keyof().options;

interface ReportForm {
  form: UseFormReturn<ReportText, unknown, ReportText>;
  autosave: Autosave;
}

/** The report's text fields. Each change is saved and validated as it is typed. */
export function useReportForm(installationId: string): ReportForm {
  const form = useSchemaForm(reportTextSchema, pick(getReport(installationId), FIELD_NAMES));
  const autosave = useAutosave();
  const { scheduleSave } = autosave;
  const { getValues, subscribe, trigger } = form;

  useEffect(() => {
    // Text that was saved over its limit shows its error at once. An empty form shows none.
    void trigger(FIELD_NAMES.filter((name) => getValues(name) !== ''));
  }, [getValues, trigger]);

  useEffect(() => {
    let previousText = getValues();
    return subscribe({
      formState: { values: true },
      callback({ name }) {
        const text = getValues();
        if (!isEqual(text, previousText)) {
          previousText = text;
          scheduleSave(() => saveReportText(installationId, text));
          void trigger(name as keyof ReportText);
        }
      },
    });
  }, [getValues, installationId, scheduleSave, subscribe, trigger]);

  return { form, autosave };
}
