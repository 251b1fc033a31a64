import { useEffect } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { roundHeading } from '../domain/sky/blockageDraft';
import { preSetupFormSchema } from '../domain/sky/skyForms';
import { getMeasuredHeadingDeg } from '../domain/sky/zones';
import { updateBlockageDraft } from '../store/sky/blockageStore';
import type { ValueSource } from '../types/reading.types';
import { useSchemaForm } from './useSchemaForm';
import { useJobBlockage } from './useSky';

type FormValues = z.output<typeof preSetupFormSchema>;

interface PreSetupForm {
  control: UseFormReturn<z.input<typeof preSetupFormSchema>, unknown, FormValues>['control'];
  isDirty: boolean;
  /** The source of the heading in the field. */
  headingSource: ValueSource | null;
  saveMeasuredHeading: (angleDeg: number, source: ValueSource) => Promise<void>;
  /** Resolves to false when a field is invalid. */
  saveForm: () => Promise<boolean>;
}

export function usePreSetupForm(installationId: string): PreSetupForm {
  const { draft } = useJobBlockage(installationId);
  const mountHeightText = String(draft.mountHeightM);
  const headingText = String(getMeasuredHeadingDeg(draft) ?? '');
  const { control, handleSubmit, resetField } = useSchemaForm(preSetupFormSchema, {
    mountHeightM: mountHeightText,
    headingDeg: headingText,
  });
  const { dirtyFields } = useFormState({ control });

  // Load Data changes the draft while this form stays mounted.
  useEffect(() => {
    resetField('mountHeightM', { defaultValue: mountHeightText });
  }, [mountHeightText, resetField]);
  useEffect(() => {
    resetField('headingDeg', { defaultValue: headingText });
  }, [headingText, resetField]);

  async function saveMeasuredHeading(angleDeg: number, headingSource: ValueSource): Promise<void> {
    const headingDeg = roundHeading(angleDeg);
    await updateBlockageDraft(installationId, () => ({ headingDeg, headingSource }));
    resetField('headingDeg', { defaultValue: String(headingDeg) });
  }

  function saveValues({ mountHeightM, headingDeg }: FormValues): Promise<void> {
    return updateBlockageDraft(installationId, (latestDraft) => ({
      mountHeightM,
      ...(headingDeg !== getMeasuredHeadingDeg(latestDraft) && {
        headingDeg: headingDeg ?? 0,
        headingSource: headingDeg === null ? null : 'keyboard',
      }),
    }));
  }

  async function saveForm(): Promise<boolean> {
    let isSaved = false;
    await handleSubmit(async (values) => {
      await saveValues(values);
      isSaved = true;
    })();
    return isSaved;
  }

  return {
    control,
    isDirty: Boolean(dirtyFields.mountHeightM || dirtyFields.headingDeg),
    headingSource: dirtyFields.headingDeg ? 'keyboard' : draft.headingSource,
    saveMeasuredHeading,
    saveForm,
  };
}
