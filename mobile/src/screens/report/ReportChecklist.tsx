import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { listChecklistItems, type ChecklistItem } from '../../domain/report/reportChecklist';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWizardNavigation } from '../../hooks/useWizardNavigation';
import type { ReportRecords } from '../../types/reportContent.types';

interface ReportChecklistProps {
  records: ReportRecords;
  onEditTicket: () => void;
}

export function ReportChecklist({ records, onEditTicket }: ReportChecklistProps): ReactElement {
  const installationId = records.job.id;
  const navigation = useAppNavigation();
  const { openPage } = useWizardNavigation(installationId, 'Report');
  const [completeItems, missingItems] = partition(
    listChecklistItems(records),
    ({ isComplete }) => isComplete,
  );
  const pressHandlers: Record<ChecklistItem['id'], () => void> = {
    photos: () => navigation.navigate('ReportPhotos', { installationId }),
    serviceTest: () => navigation.navigate('ServiceTest', { installationId }),
    installer: () => navigation.navigate('Signature', { installationId, signer: 'installer' }),
    customer: () => navigation.navigate('Signature', { installationId, signer: 'customer' }),
    ticketNo: onEditTicket,
    profile: () => navigation.navigate('Profile'),
    mount: () => openPage('Mount'),
    lte: () => openPage('LteCheck'),
  };

  function renderItem({ id, isComplete, icon, ...content }: ChecklistItem): ReactElement {
    return (
      <ListRow
        key={id}
        {...content}
        icon={isComplete ? 'check' : icon}
        tone={isComplete ? 'good' : 'action'}
        onPress={pressHandlers[id]}
      />
    );
  }

  return (
    <>
      {missingItems.length > 0 && (
        <ListGroup
          title="Before you leave"
          footnote="Operators often ask for these. None is required."
        >
          {missingItems.map(renderItem)}
        </ListGroup>
      )}
      {completeItems.length > 0 && (
        <ListGroup title="In the report">{completeItems.map(renderItem)}</ListGroup>
      )}
    </>
  );
}
