import type { ReactElement } from 'react';
import { EmptyState } from '../../components/base/EmptyState';
import { Screen } from '../../components/base/Screen';
import { SessionExpiredBanner } from '../account/SessionExpiredBanner';

export function HomeScreen(): ReactElement {
  return (
    <Screen title="Boresight">
      <SessionExpiredBanner />
      <EmptyState
        icon="radio"
        title="No terminal connected"
        hint="Join the terminal’s Wi-Fi to see its live readings."
      />
    </Screen>
  );
}
