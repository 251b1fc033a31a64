import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Screen } from './components/base/Screen';
import { SkeletonCards } from './components/base/SkeletonCards';
import { useSettings } from './hooks/useSettings';
import { RootNavigator } from './navigation/RootNavigator';
import { SIGNED_IN_GROUPS, SIGNED_OUT_GROUPS } from './navigation/routeGroups';
import { FeedbackHost } from './screens/common/FeedbackHost';
import { CrashFallback, RecoveryScreen } from './screens/common/RecoveryScreen';
import { registerPorts } from './services/ports.service';
import { configureNetworkInfo, watchRetryTriggers } from './services/system/appEvents.service';
import {
  refreshRole,
  restoreAccount,
  useAccountStore,
  watchFirebaseSession,
} from './store/account/accountStore';
import { ThemeContext } from './theme';
import type { AppPorts } from './types/ports.types';

function AccountRouter(): ReactElement {
  const status = useAccountStore((state) => state.status);
  const userId = useAccountStore((state) => state.user?.id);

  useEffect(() => void restoreAccount(), []);
  useEffect(() => watchFirebaseSession(), []);
  useEffect(() => watchRetryTriggers(refreshRole), []);

  if (status === 'loading') {
    return (
      <Screen title="Boresight">
        <SkeletonCards />
      </Screen>
    );
  }
  if (status === 'loadFailed') {
    return <RecoveryScreen title="Your saved work could not be read" onRetry={restoreAccount} />;
  }
  return <RootNavigator key={userId} groups={userId ? SIGNED_IN_GROUPS : SIGNED_OUT_GROUPS} />;
}

function App(): ReactElement {
  const { theme } = useSettings();
  const systemTheme = useColorScheme() === 'dark' ? 'night' : 'daylight';
  const themeName = theme === 'system' ? systemTheme : theme;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeContext value={themeName}>
          <StatusBar style={themeName === 'night' ? 'light' : 'dark'} />
          <ErrorBoundary FallbackComponent={CrashFallback}>
            <FeedbackHost>
              <AccountRouter />
            </FeedbackHost>
          </ErrorBoundary>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function createApp(ports: AppPorts): ComponentType {
  registerPorts(ports);
  configureNetworkInfo();
  return App;
}
