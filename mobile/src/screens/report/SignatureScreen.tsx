import { useEffect, useState, type ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { FormField } from '../../components/base/FormField';
import { Column, Row } from '../../components/base/Layout';
import { Pill } from '../../components/base/Pill';
import { Screen } from '../../components/base/Screen';
import { SignaturePad } from '../../components/report/SignaturePad';
import { getReportOutcome, OUTCOME_APPEARANCES } from '../../domain/report/reportOutcome';
import { signatureFormSchema } from '../../domain/report/reportText';
import {
  extendSignaturePath,
  getValidSignature,
  SIGNER_LABELS,
} from '../../domain/report/signatures';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useReportRecords } from '../../hooks/useReport';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { deleteSignature, saveSignature } from '../../store/report/signatureStore';
import type { ScreenProps } from '../../types/navigation.types';

export function SignatureScreen({ navigation, route }: ScreenProps<'Signature'>): ReactElement {
  const { installationId, signer } = route.params;
  const records = useReportRecords(installationId);
  const { job, installer } = records;
  const signature = getValidSignature(records, signer);
  const savedPath = signature?.path ?? '';
  const [path, setPath] = useState(savedPath);
  const { control, formState, handleSubmit } = useSchemaForm(signatureFormSchema, {
    name: signature?.name ?? (signer === 'installer' ? installer.name : ''),
  });
  const hasChanges = formState.isDirty || path !== savedPath;
  const isRemoval = signature !== null && path === '';
  const releaseGuard = useDiscardGuard(hasChanges);
  const [submitForm, isSaving] = useAsyncAction(
    handleSubmit(async ({ name }) => {
      if (isRemoval) {
        await deleteSignature(installationId, signer);
      } else if (hasChanges) {
        await saveSignature(installationId, signer, { name, path });
      }
      releaseGuard();
      navigation.goBack();
    }),
    'Could not save the signature',
  );

  // On iOS a stroke from left to right would otherwise start the swipe back.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return (
    <Screen
      title={`${SIGNER_LABELS[signer]} signature`}
      subtitle={job.siteName || undefined}
      isSingleColumn
      footer={
        isRemoval ? (
          <Button
            label="Remove signature"
            variant="destructive"
            isBusy={isSaving}
            onPress={submitForm}
          />
        ) : (
          <Button
            label="Save signature"
            isBusy={isSaving}
            isDisabled={path === ''}
            onPress={submitForm}
          />
        )
      }
    >
      <Row isSpread>
        <AppText variant="mono">{job.terminalSerial}</AppText>
        <Pill {...OUTCOME_APPEARANCES[getReportOutcome(job)]} />
      </Row>
      <FormField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Column gap="x1">
        <Row isSpread>
          <AppText variant="strong">Sign with your finger</AppText>
          <Button
            label="Clear"
            icon="rotate-ccw"
            variant="plain"
            isDisabled={path === ''}
            onPress={() => setPath('')}
          />
        </Row>
        <SignaturePad
          path={path}
          onDraw={(point, isNewStroke) =>
            setPath((drawnPath) => extendSignaturePath(drawnPath, point, isNewStroke))
          }
        />
      </Column>
    </Screen>
  );
}
