import type { ReactElement } from 'react';
import { Button } from '../../components/base/Button';
import { CardList } from '../../components/base/CardList';
import { EmptyState } from '../../components/base/EmptyState';
import { Screen } from '../../components/base/Screen';
import { DeliveryCard } from '../../components/outbox/DeliveryCard';
import { DELIVERY_APPEARANCES } from '../../constants/deliveryStates';
import { formatCount } from '../../domain/format/units';
import { sortByDeliveryStatus } from '../../domain/outbox/deliveryState';
import { getShareState } from '../../domain/outbox/shareState';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useOutboxEntries } from '../../hooks/useOutboxEntries';
import { flushOutbox } from '../../store/outbox/outbox';
import { showToast } from '../../store/system/dialogStore';
import type { OutboxEntry } from '../../types/outbox.types';
import { SessionExpiredBanner } from '../common/SessionExpiredBanner';
import { WarrantyCard } from '../warranty/WarrantyCard';
import { QueuedMediaCard } from './QueuedMediaCard';
import { ShareCard } from './ShareCard';

function renderEntry(entry: OutboxEntry, nowMs: number): ReactElement {
  switch (entry.kind) {
    case 'warranty':
      return <WarrantyCard warranty={entry} />;
    case 'share':
      return <ShareCard share={entry} nowMs={nowMs} />;
    case 'media':
      return <QueuedMediaCard item={entry} />;
    case 'profile':
      return (
        <DeliveryCard
          category="Profile"
          title="Your name and company"
          appearance={DELIVERY_APPEARANCES[entry.status]}
          message="Reports on this phone use them already."
        />
      );
  }
}

function retryPendingItems(): void {
  flushOutbox();
  showToast('Trying now');
}

export function UploadsScreen(): ReactElement {
  const nowMs = useCurrentTime(60_000);
  const entries = useOutboxEntries();
  const unsentEntries = entries.filter(({ status }) => status !== 'sent');
  const openLinks = entries.filter(
    (entry) => entry.kind === 'share' && getShareState(entry, nowMs) === 'open',
  );
  const shownEntries = sortByDeliveryStatus([...unsentEntries, ...openLinks]);

  if (shownEntries.length === 0) {
    return (
      <Screen title="Uploads">
        <SessionExpiredBanner />
        <EmptyState
          icon="check-circle"
          title="Everything is sent"
          hint="Work that waits for internet shows here, and so do your open report links."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Uploads"
      subtitle={`${unsentEntries.length || 'Nothing'} unsent · ${formatCount(openLinks.length, 'open link')}`}
      isScrollable={false}
      footer={
        unsentEntries.some(({ status }) => status === 'pending') && (
          <Button label="Send now" icon="upload-cloud" onPress={retryPendingItems} />
        )
      }
    >
      <CardList
        header={<SessionExpiredBanner />}
        items={shownEntries}
        renderCard={(entry) => renderEntry(entry, nowMs)}
      />
    </Screen>
  );
}
