import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Banner } from '../../components/base/Banner';
import type { ButtonProps } from '../../components/base/Button';
import { Column } from '../../components/base/Layout';
import { DeliveryCard } from '../../components/outbox/DeliveryCard';
import { DELIVERY_APPEARANCES } from '../../constants/deliveryStates';
import { getFailureMessage } from '../../domain/outbox/deliveryState';
import { formatCalendarDate } from '../../domain/warranty/typedDate';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { retryItem } from '../../store/outbox/itemDelivery';
import { requestConfirmation } from '../../store/system/dialogStore';
import { discardWarranty, warrantyStore } from '../../store/warranty/warrantyStore';
import type { DeliveryStatus, Warranty } from '../../types/outbox.types';

async function confirmAndDiscard({ id, serial }: Warranty): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Discard this warranty?',
    message: `This phone forgets the warranty for ${serial}. A version that already reached the server stays registered.`,
    confirmLabel: 'Discard warranty',
    isDestructive: true,
  });
  if (isConfirmed) {
    await discardWarranty(id);
  }
}

export function WarrantyCard({ warranty }: { warranty: Warranty }): ReactElement {
  const { id: warrantyId, status, changedSerial } = warranty;
  const navigation = useAppNavigation();
  const [handleRetry] = useAsyncAction(
    () => retryItem(warrantyStore, warrantyId),
    'Could not retry',
  );
  const [handleDiscard] = useAsyncAction(() => confirmAndDiscard(warranty), 'Could not discard it');

  const editAction: ButtonProps = {
    label: changedSerial === null ? 'Edit' : 'Correct the serial',
    onPress: () => navigation.navigate('WarrantyForm', { warrantyId }),
  };
  const discardAction: ButtonProps = {
    label: 'Discard',
    variant: 'destructive',
    onPress: handleDiscard,
  };
  const actionsByStatus: Record<DeliveryStatus, ButtonProps[]> = {
    sent: [editAction],
    pending: [editAction, discardAction],
    failed: [{ label: 'Retry', onPress: handleRetry }, editAction, discardAction],
  };

  return (
    <DeliveryCard
      category="Warranty"
      title={warranty.site}
      appearance={DELIVERY_APPEARANCES[status]}
      message={
        status === 'pending'
          ? 'Saved on this phone. It goes by itself when the app has internet.'
          : getFailureMessage(warranty)
      }
      actions={actionsByStatus[status]}
    >
      <Column gap="x1">
        <AppText variant="mono">{warranty.serial}</AppText>
        <AppText variant="caption" color="textSecondary">
          {warranty.company} · installed {formatCalendarDate(warranty.installDate)}
        </AppText>
      </Column>
      {changedSerial !== null && (
        <Banner
          tone="caution"
          message={`The job’s serial changed to ${changedSerial} after this was sent.`}
        />
      )}
    </DeliveryCard>
  );
}
