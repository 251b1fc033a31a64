import type { ReactElement } from 'react';
import { z } from 'zod';
import { AppText } from '../../components/base/AppText';
import { FormField } from '../../components/base/FormField';
import { DECIMAL_INPUT_PROPS } from '../../components/base/inputProps';
import { Grid } from '../../components/base/Layout';
import { decimalInputSchema } from '../../domain/format/decimalInput';
import { useAlignment } from '../../hooks/useAlignment';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { updateAlignment } from '../../store/commissioning/alignmentStore';
import { levelTargetSchema } from '../../types/alignment.types';
import { FormSheet } from '../common/FormSheet';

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
  const form = useSchemaForm(targetFormSchema, {
    tiltDeg: String(savedTarget.tiltDeg),
    toleranceDeg: String(savedTarget.toleranceDeg),
  });
  const { control } = form;
  return (
    <FormSheet
      title="Target tilt"
      saveLabel="Save target"
      form={form}
      onSave={(target) => updateAlignment(installationId, { target })}
      onClose={onClose}
    >
      <AppText color="textSecondary">
        Level within 2° is Boresight’s default. Some panels are pitched on purpose, so check the
        maker’s manual.
      </AppText>
      <Grid columnCount={2}>
        <FormField
          {...DECIMAL_INPUT_PROPS}
          control={control}
          name="tiltDeg"
          label="Tilt"
          unit="°"
        />
        <FormField
          {...DECIMAL_INPUT_PROPS}
          control={control}
          name="toleranceDeg"
          label="Tolerance"
          unit="°"
        />
      </Grid>
    </FormSheet>
  );
}
