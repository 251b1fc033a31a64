import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { formatCount } from '../../domain/format/units';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUnreadableRecordStore } from '../../store/records/recordSession';

export function UnreadableRecordsBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const recordCount = useUnreadableRecordStore((records) => Object.keys(records).length);
  const [dismissedCount, setDismissedCount] = useState(0);
  if (recordCount <= dismissedCount) {
    return null;
  }
  return (
    <Banner
      tone="caution"
      title={`${formatCount(recordCount, 'saved item')} could not be opened`}
      message="Nothing was deleted, and the rest of your work is fine."
      action={{ label: 'See why', onPress: () => navigation.navigate('Storage') }}
      onDismiss={() => setDismissedCount(recordCount)}
    />
  );
}
