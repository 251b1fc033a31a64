import type { ReactElement } from 'react';
import type { ButtonProps } from '../../components/base/Button';
import { DeliveryCard } from '../../components/outbox/DeliveryCard';
import { DELIVERY_APPEARANCES } from '../../constants/deliveryStates';
import { formatDateTime } from '../../domain/format/dates';
import { getFailureMessage } from '../../domain/outbox/deliveryState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { deleteMedia, mediaQueueStore } from '../../store/media/mediaQueueStore';
import { retryItem } from '../../store/outbox/itemDelivery';
import type { QueuedMedia } from '../../types/outbox.types';

const PENDING_MESSAGE =
  'The phone could not store this yet, and keeps trying. Free some space before you close the app.';

export function QueuedMediaCard({ item }: { item: QueuedMedia }): ReactElement {
  const [retrySave] = useAsyncAction(() => retryItem(mediaQueueStore, item.id), 'Could not retry');
  const [removeMedia] = useAsyncAction(() => deleteMedia(item.id), 'Could not remove it');
  const failedActions: ButtonProps[] = [
    { label: 'Retry', onPress: retrySave },
    { label: 'Remove', variant: 'destructive', onPress: removeMedia },
  ];
  return (
    <DeliveryCard
      category={item.mime.startsWith('image/') ? 'Photo' : 'File'}
      title={`Added ${formatDateTime(item.queuedAt)}`}
      appearance={DELIVERY_APPEARANCES[item.status]}
      message={getFailureMessage(item) ?? PENDING_MESSAGE}
      actions={item.status === 'failed' ? failedActions : []}
    />
  );
}
