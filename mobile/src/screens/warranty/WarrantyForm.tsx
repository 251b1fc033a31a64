import type { WarrantyFields } from '@boresight/shared/cloudApi';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/base/Button';
import { FormField } from '../../components/base/FormField';
import { SERIAL_INPUT_PROPS } from '../../components/base/inputProps';
import { Column } from '../../components/base/Layout';
import { Screen } from '../../components/base/Screen';
import { formatCalendarDate, formatLongCalendarDate } from '../../domain/warranty/typedDate';
import { createWarrantyFormSchema } from '../../domain/warranty/warrantyForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showToast } from '../../store/system/dialogStore';
import { SerialScanSheet } from '../common/SerialScanSheet';

const formSchema = createWarrantyFormSchema(() => Date.now());

interface WarrantyFormProps {
  title: string;
  initialFields: WarrantyFields;
  /** Resolves to false when the user chose not to save. */
  onSubmit: (fields: WarrantyFields) => Promise<boolean>;
  /** Shown under the serial. */
  children?: ReactNode;
}

export function WarrantyForm({
  title,
  initialFields,
  onSubmit,
  children,
}: WarrantyFormProps): ReactElement {
  const navigation = useAppNavigation();
  const [isScanning, setIsScanning] = useState(false);
  const { control, formState, handleSubmit, setFocus, setValue } = useSchemaForm(formSchema, {
    ...initialFields,
    installDate: formatCalendarDate(initialFields.installDate),
  });
  const releaseGuard = useDiscardGuard(formState.isDirty);
  const installDateText = useWatch({ control, name: 'installDate' });
  const installDate = formSchema.shape.installDate.safeParse(installDateText).data;

  const [submitForm, isSubmitting] = useAsyncAction(
    handleSubmit(async (fields) => {
      if (await onSubmit(fields)) {
        releaseGuard();
        showToast('Warranty saved');
        navigation.popTo('Warranties');
      }
    }),
    'Could not save the warranty',
  );

  function acceptScan(serial: string): void {
    setValue('serial', serial, { shouldDirty: true, shouldValidate: true });
    setIsScanning(false);
  }

  return (
    <Screen
      title={title}
      isSingleColumn
      footer={<Button label="Submit warranty" isBusy={isSubmitting} onPress={submitForm} />}
    >
      <Column gap="x2">
        <FormField {...SERIAL_INPUT_PROPS} control={control} name="serial" label="Serial number" />
        <Button
          label="Scan barcode"
          icon="maximize"
          variant="secondary"
          onPress={() => setIsScanning(true)}
        />
      </Column>
      {children}
      <FormField
        control={control}
        name="installDate"
        label="Install date"
        hint={installDate ? formatLongCalendarDate(installDate) : 'Day, month and year.'}
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="next"
        onSubmitEditing={() => setFocus('site')}
      />
      <FormField
        control={control}
        name="site"
        label="Site"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('company')}
      />
      <FormField
        control={control}
        name="company"
        label="Customer company"
        autoCapitalize="words"
        returnKeyType="done"
      />
      {isScanning && (
        <SerialScanSheet onConfirm={acceptScan} onClose={() => setIsScanning(false)} />
      )}
    </Screen>
  );
}
