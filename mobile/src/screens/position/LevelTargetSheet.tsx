import type { ReactElement } from 'react';
import { z } from 'zod';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { FormField } from '../../components/base/FormField';
import { DECIMAL_INPUT_PROPS } from '../../components/base/inputProps';
import { Sheet } from '../../components/base/Sheet';
import { decimalInputSchema } from '../../domain/format/decimalInput';
import { useAlignment } from '../../hooks/useAlignment';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { confirmDiscard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { updateAlignment } from '../../store/alignmentStore';
import { levelTargetSchema } from '../../types/alignment.types';

const targetFormSchema = z.object({
  tiltDeg: decimalInputSchema.pipe(levelTargetSchema.shape.tiltDeg),
  toleranceDeg: decimalInputSchema.pipe(levelTargetSchema.shape.toleranceDeg),
});

interface LevelTargetSheetProps {
  installationId: string;
  onClose: () => void;
}

export function LevelTargetSheet({ installationId, onClose }: LevelTargetSheetProps): ReactElement {
  const { target: savedTarget } = useAlignment(installationId);
  const { control, handleSubmit, formState } = useSchemaForm(targetFormSchema, {
    tiltDeg: String(savedTarget.tiltDeg),
    toleranceDeg: String(savedTarget.toleranceDeg),
  });
  const { isDirty } = formState;
  const [saveTarget, isSaving] = useAsyncAction(
    handleSubmit(async (target) => {
      await updateAlignment(installationId, { target });
      onClose();
    }),
    'Could not save the target',
  );

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title="Target tilt"
      onClose={requestClose}
      footer={<Button label="Save target" isBusy={isSaving} onPress={saveTarget} />}
    >
      <AppText color="textSecondary">
        The default is our own. Some panels are pitched on purpose, so use the figures in the maker’s
        manual.
      </AppText>
      <FormField {...DECIMAL_INPUT_PROPS} control={control} name="tiltDeg" label="Tilt" unit="°" />
      <FormField {...DECIMAL_INPUT_PROPS} control={control} name="toleranceDeg" label="Tolerance" unit="°" />
    </Sheet>
  );
}
