import type { WarrantyFields } from '@boresight/shared/cloudApi';
import { compact, uniq } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { ListGroup } from '../../components/base/ListGroup';
import { SwitchRow } from '../../components/base/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecord } from '../../hooks/useRecords';
import { listRecords } from '../../store/records/recordStore';
import { requestConfirmation } from '../../store/system/dialogStore';
import { createWarrantyDraft } from '../../store/warranty/warrantyDraft';
import { editWarranty, queueWarranties, warrantyStore } from '../../store/warranty/warrantyStore';
import type { ScreenProps } from '../../types/navigation.types';
import type { Warranty } from '../../types/outbox.types';
import { WarrantyForm } from './WarrantyForm';

async function confirmIfDuplicate(serials: readonly string[]): Promise<boolean> {
  const duplicate = listRecords(warrantyStore).find(({ serial }) => serials.includes(serial));
  return (
    duplicate === undefined ||
    requestConfirmation({
      title: 'Register it again?',
      message: `${duplicate.serial} already has a warranty, for ${duplicate.site}. To correct that one, edit it under Warranties.`,
      confirmLabel: 'Register again',
    })
  );
}

function NewWarrantyForm({ installationId }: { installationId: string | null }): ReactElement {
  const navigation = useAppNavigation();
  const [draft] = useState(() => createWarrantyDraft(installationId));
  const [includesSecondSerial, setIncludesSecondSerial] = useState(true);

  async function saveWarranties(fields: WarrantyFields): Promise<boolean> {
    const serials = uniq(compact([fields.serial, includesSecondSerial && draft.secondSerial]));
    const isConfirmed = await confirmIfDuplicate(serials);
    if (isConfirmed) {
      const fieldsList = serials.map((serial) => ({ ...fields, serial }));
      await queueWarranties(fieldsList, installationId);
    }
    return isConfirmed;
  }

  return (
    <WarrantyForm title="Register warranty" initialFields={draft.fields} onSubmit={saveWarranties}>
      {draft.secondSerial !== undefined && (
        <ListGroup>
          <SwitchRow
            label="Second antenna too"
            hint={draft.secondSerial}
            isOn={includesSecondSerial}
            onChange={setIncludesSecondSerial}
          />
        </ListGroup>
      )}
      {draft.isJobRegistered && (
        <Banner
          message="This job already has its warranty."
          action={{ label: 'Open Warranties', onPress: () => navigation.popTo('Warranties') }}
        />
      )}
    </WarrantyForm>
  );
}

function EditWarrantyForm({ warranty }: { warranty: Warranty }): ReactElement {
  async function saveEdit(fields: WarrantyFields): Promise<boolean> {
    await editWarranty(warranty, fields);
    return true;
  }

  const initialFields = { ...warranty, serial: warranty.changedSerial ?? warranty.serial };
  return <WarrantyForm title="Edit warranty" initialFields={initialFields} onSubmit={saveEdit} />;
}

export function WarrantyFormScreen({ route }: ScreenProps<'WarrantyForm'>): ReactElement {
  const { warrantyId, installationId } = { warrantyId: '', installationId: null, ...route.params };
  const warranty = useRecord(warrantyStore, warrantyId);
  return warranty ? (
    <EditWarrantyForm warranty={warranty} />
  ) : (
    <NewWarrantyForm installationId={installationId} />
  );
}
