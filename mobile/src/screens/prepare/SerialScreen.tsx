import { useState, type ReactElement } from 'react';
import { DrawingView } from '../../components/charts/DrawingView';
import { SERIAL_LABEL_DRAWING } from '../../constants/drawings/serialLabel';
import type { JobSerials } from '../../domain/jobs/serials';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useJob } from '../../hooks/useJob';
import { useSaveAndContinue } from '../../hooks/useSaveAndContinue';
import { useSerialsForm } from '../../hooks/useSerialsForm';
import type { ScreenProps } from '../../types/navigation.types';
import { SerialScanSheet } from '../common/SerialScanSheet';
import { WizardScreen } from '../jobs/WizardScreen';
import { SerialFields } from './SerialFields';

export function SerialScreen({ route }: ScreenProps<'Serial'>): ReactElement {
  const job = useJob(route.params.installationId);
  const form = useSerialsForm(job);
  const [scannedField, setScannedField] = useState<keyof JobSerials | null>(null);
  const releaseGuard = useDiscardGuard(form.isDirty);
  const continueAction = useSaveAndContinue(job.id, 'Serial', async () => {
    const isSaved = await form.saveSerials();
    if (isSaved) {
      releaseGuard();
    }
    return isSaved;
  });

  return (
    <WizardScreen installationId={job.id} page="Serial" action={continueAction} isSingleColumn>
      <DrawingView drawing={SERIAL_LABEL_DRAWING} maxWidth={300} />
      <SerialFields job={job} form={form} onScan={setScannedField} />
      {scannedField && (
        <SerialScanSheet
          onClose={() => setScannedField(null)}
          onConfirm={(serial) => {
            form.fillSerial(scannedField, serial, 'phone');
            setScannedField(null);
          }}
        />
      )}
    </WizardScreen>
  );
}
