import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/base/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUnsentCounts } from '../../hooks/useUnsentCounts';

export function UploadsRow(): ReactElement {
  const navigation = useAppNavigation();
  const { pendingCount, failedCount } = useUnsentCounts();
  const counts = [
    pendingCount > 0 && `${pendingCount} waiting`,
    failedCount > 0 && `${failedCount} failed`,
  ];
  return (
    <ListRow
      icon="upload-cloud"
      tone={failedCount > 0 ? 'caution' : 'action'}
      label="Uploads"
      hint={compact(counts).join(' · ') || 'Nothing waiting'}
      onPress={() => navigation.navigate('Uploads')}
    />
  );
}
