import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { Sheet } from '../../components/base/Sheet';
import { ServiceStageList } from '../../components/monitor/ServiceStageList';
import { OFFLINE_REASON_TEXTS } from '../../domain/readings/offlineReasons';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { OfflineReason, Reading } from '../../types/reading.types';
import { TerminalPageButton } from '../common/TerminalPageButton';

interface ServiceReasonSheetProps {
  reading: Reading;
  offlineReason: OfflineReason | null;
  staleAge: string | null;
  onClose: () => void;
}

export function ServiceReasonSheet({
  reading,
  offlineReason,
  staleAge,
  onClose,
}: ServiceReasonSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const reasonText = offlineReason && OFFLINE_REASON_TEXTS[offlineReason];

  function openTroubleshooting(reason: OfflineReason): void {
    onClose();
    navigation.navigate('Troubleshooting', { offlineReason: reason });
  }

  return (
    <Sheet
      title={reasonText?.title ?? 'Service is up'}
      onClose={onClose}
      footer={
        offlineReason && (
          <Button label="Troubleshoot" onPress={() => openTroubleshooting(offlineReason)} />
        )
      }
    >
      <AppText>
        {reasonText?.cause ?? 'The terminal reports that its service is registered.'}
      </AppText>
      {reasonText && <Banner icon="tool" title="Try this next" message={reasonText.nextStep} />}
      {offlineReason === 'serviceNotReported' && <TerminalPageButton />}
      <ServiceStageList reading={reading} staleAge={staleAge} />
    </Sheet>
  );
}
