import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button } from '../../components/base/Button';
import { Sheet } from '../../components/base/Sheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { confirmDiscard } from '../../hooks/useDiscardGuard';

interface FormSheetProps<Input extends FieldValues, Output> {
  title: string;
  saveLabel: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** Resolving to false keeps the sheet open. */
  onSave: (values: Output) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** Closes once `onSave` has succeeded, and asks before it drops typed text. */
export function FormSheet<Input extends FieldValues, Output>({
  title,
  saveLabel,
  form,
  onSave,
  onClose,
  children,
}: FormSheetProps<Input, Output>): ReactElement {
  const { isDirty } = useFormState({ control: form.control });
  const [saveForm, isSaving] = useAsyncAction(
    form.handleSubmit(async (values) => {
      if ((await onSave(values)) !== false) {
        onClose();
      }
    }),
    'Could not save',
  );

  async function closeSheet(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      onClose={closeSheet}
      footer={<Button label={saveLabel} isBusy={isSaving} onPress={saveForm} />}
    >
      {children}
    </Sheet>
  );
}
