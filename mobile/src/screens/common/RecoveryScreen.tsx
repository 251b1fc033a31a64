import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { EmptyState } from '../../components/base/EmptyState';
import { Screen } from '../../components/base/Screen';

interface RecoveryScreenProps {
  title: string;
  onRetry: () => void;
}

export function RecoveryScreen({ title, onRetry }: RecoveryScreenProps): ReactElement {
  return (
    <Screen title="Boresight">
      <EmptyState
        icon="alert-triangle"
        title={title}
        hint="Everything that you saved is still on this phone. If it happens again, restart the app."
        action={{ label: 'Retry', icon: 'refresh-cw', onPress: onRetry }}
      />
    </Screen>
  );
}

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return <RecoveryScreen title="This screen stopped working" onRetry={resetErrorBoundary} />;
}
