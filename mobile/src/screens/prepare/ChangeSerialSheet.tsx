import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Sheet } from '../../components/base/Sheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { confirmDiscard } from '../../hooks/useDiscardGuard';
import { useSerialsForm } from '../../hooks/useSerialsForm';
import type { Installation } from '../../types/job.types';
import { SerialFields } from './SerialFields';

interface ChangeSerialSheetProps {
  job: Installation;
  onClose: () => void;
}

export function ChangeSerialSheet({ job, onClose }: ChangeSerialSheetProps): ReactElement {
  const form = useSerialsForm(job);
  const [saveSerials, isSaving] = useAsyncAction(async () => {
    if (await form.saveSerials()) {
      onClose();
    }
  }, 'Could not change the serial');

  async function closeSheet(): Promise<void> {
    if (!form.isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title="Change the serial"
      onClose={closeSheet}
      footer={<Button label="Save serial" isBusy={isSaving} onPress={saveSerials} />}
    >
      <SerialFields job={job} form={form} />
      <AppText variant="caption" color="textSecondary">
        The job’s zones, its report and any warranty that is not sent yet follow the new serial.
        Issued PDFs and sent warranties keep the old one, and are flagged.
      </AppText>
    </Sheet>
  );
}
