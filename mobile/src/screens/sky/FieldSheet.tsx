import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormField } from '../../components/base/FormField';
import type { TextFieldProps } from '../../components/base/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormSheet } from '../common/FormSheet';

interface FieldSheetProps<Value> {
  title: string;
  field: TextFieldProps;
  schema: z.ZodType<Value, string>;
  initialText: string;
  onSave: (value: Value) => Promise<void>;
  onClose: () => void;
}

/** Edits one value. */
export function FieldSheet<Value>({
  field,
  schema,
  initialText,
  onSave,
  ...sheetProps
}: FieldSheetProps<Value>): ReactElement {
  const form = useSchemaForm(z.object({ value: schema }), { value: initialText });
  return (
    <FormSheet {...sheetProps} saveLabel="Save" form={form} onSave={({ value }) => onSave(value)}>
      <FormField control={form.control} name="value" autoFocus {...field} />
    </FormSheet>
  );
}
