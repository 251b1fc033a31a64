import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Row } from '../../components/base/Layout';
import { Pill } from '../../components/base/Pill';
import { getServiceAppearance } from '../../domain/readings/offlineReasons';
import { useFastPolling } from '../../hooks/useFastPolling';
import { useLatestReading } from '../../hooks/useLatestReading';

/** Shows the effect of a remedy as it happens. Renders nothing without a live reading. */
export function LiveStatusRow(): ReactElement | null {
  const { reading, offlineReason, staleAge } = useLatestReading();
  useFastPolling(useIsFocused());
  if (!reading || staleAge !== null) {
    return null;
  }
  return (
    <Row isSpread role="status" aria-label="Terminal now">
      <AppText variant="mono" color="textSecondary">
        {reading.terminalSerial ?? 'Terminal'}
      </AppText>
      <Pill {...getServiceAppearance(offlineReason)} />
    </Row>
  );
}
