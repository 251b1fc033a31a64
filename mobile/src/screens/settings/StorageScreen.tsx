import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Button } from '../../components/base/Button';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { Screen } from '../../components/base/Screen';
import { SkeletonCards } from '../../components/base/SkeletonCards';
import { formatByteSize } from '../../domain/format/units';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { shareBytesAsFile } from '../../services/media/fileSharing.service';
import { getPorts } from '../../services/ports.service';
import { listQueuedCacheUris } from '../../store/media/mediaQueueStore';
import { useUnreadableRecordStore } from '../../store/records/recordSession';
import { showToast } from '../../store/system/dialogStore';
import type { StorageUsage } from '../../types/ports.types';
import type { UnreadableRecord } from '../../types/record.types';

const UNREADABLE_RECORD_TEXTS: Record<UnreadableRecord['cause'], { label: string; hint: string }> =
  {
    corrupt: {
      label: 'Damaged item',
      hint: 'Support may be able to repair it from a shared copy.',
    },
    newerVersion: { label: 'Saved by a newer Boresight', hint: 'Update the app to open it again.' },
  };

async function shareUnreadableRecords(records: readonly UnreadableRecord[]): Promise<void> {
  const bytes = new TextEncoder().encode(JSON.stringify(records, null, 2));
  await shareBytesAsFile('boresight-set-aside.json', bytes, 'application/json');
}

export function StorageScreen(): ReactElement {
  const unreadableRecords = Object.values(useUnreadableRecordStore());
  const [usage, setUsage] = useState<StorageUsage | null>(null);
  const [measureUsage] = useAsyncAction(
    async () => setUsage(await getPorts().files.measureStorage()),
    'Could not measure the space used',
  );
  const [emptyCaches, isEmptying] = useAsyncAction(async () => {
    await getPorts().files.clearCache(listQueuedCacheUris());
    showToast('Caches emptied');
    measureUsage();
  }, 'Could not empty the caches');
  const [shareRecords] = useAsyncAction(
    () => shareUnreadableRecords(unreadableRecords),
    'Could not share',
  );

  const handleMount = useEffectEvent(measureUsage);
  useEffect(() => void handleMount(), []);

  return (
    <Screen
      title="Storage"
      isSingleColumn
      footer={<Button label="Empty caches" icon="wind" isBusy={isEmptying} onPress={emptyCaches} />}
    >
      {usage ? (
        <ListGroup
          title="Space used"
          footnote="Emptying caches never removes a job, a photo or a PDF."
        >
          <ListRow
            icon="clipboard"
            label="Jobs and settings"
            value={formatByteSize(usage.recordBytes)}
          />
          <ListRow
            icon="image"
            label="Photos, PDFs, logs"
            value={formatByteSize(usage.mediaBytes)}
          />
          <ListRow icon="clock" label="Caches" value={formatByteSize(usage.cacheBytes)} />
        </ListGroup>
      ) : (
        <SkeletonCards count={1} />
      )}
      {unreadableRecords.length > 0 && (
        <ListGroup title="Set aside" footnote="These items are kept exactly as they were found.">
          {unreadableRecords.map(({ key, cause }) => (
            <ListRow key={key} icon="archive" tone="caution" {...UNREADABLE_RECORD_TEXTS[cause]} />
          ))}
          <ListRow icon="share" label="Share a copy with support" onPress={shareRecords} />
        </ListGroup>
      )}
    </Screen>
  );
}
