import type { ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSettings } from '../../hooks/useSettings';
import { getPorts } from '../../services/ports.service';
import { updateSettings } from '../../store/settings/preferencesStore';

export function MigrationNotice(): ReactElement | null {
  const { migrationNotice } = getPorts().config;
  const { dismissedNotice } = useSettings();
  const [dismissNotice] = useAsyncAction(
    () => updateSettings({ dismissedNotice: migrationNotice }),
    'Could not dismiss the notice',
  );
  if (migrationNotice === null || migrationNotice === dismissedNotice) {
    return null;
  }
  return (
    <Banner
      icon="arrow-up-circle"
      title="This version is being replaced"
      message={migrationNotice}
      onDismiss={dismissNotice}
    />
  );
}
