import { useNavigationState, useRoute } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ScreenChromeContext } from '../components/base/Screen';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { CrashFallback } from '../screens/common/RecoveryScreen';
import type { JobParam } from '../types/routes/jobs.types';
import { Dock, isDockRoute } from './Dock';
import { JobLoader } from './JobLoader';
import type { AnyRouteGroup } from './routeGroups';

interface ScreenLayoutProps {
  groups: readonly AnyRouteGroup[];
  children: ReactNode;
}

/** Wraps every screen with its chrome, an error boundary and, for a job screen, its records. */
export function ScreenLayout({ groups, children }: ScreenLayoutProps): ReactElement {
  const navigation = useAppNavigation();
  const { key, name, params } = useRoute();
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === key);
  const installationId = (params as Partial<JobParam> | undefined)?.installationId;

  const chrome = useMemo(
    () => ({
      onBack: isFirstRoute || isDockRoute(name) ? undefined : navigation.goBack,
      dock: isDockRoute(name) ? <Dock activeRoute={name} /> : undefined,
      statusStrip: groups.map(
        ({ StatusStrip }, index) => StatusStrip && <StatusStrip key={index} />,
      ),
    }),
    [groups, isFirstRoute, name, navigation],
  );

  return (
    <ScreenChromeContext value={chrome}>
      <ErrorBoundary FallbackComponent={CrashFallback}>
        {installationId === undefined ? (
          children
        ) : (
          <JobLoader key={installationId} installationId={installationId}>
            {children}
          </JobLoader>
        )}
      </ErrorBoundary>
    </ScreenChromeContext>
  );
}
