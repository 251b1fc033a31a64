import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { WIZARD_PAGES } from '../constants/wizard';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { usePalette } from '../theme';
import type { RouteName, RouteParams } from '../types/navigation.types';
import { isDockRoute } from './Dock';
import type { AnyRouteGroup } from './routeGroups';
import { ScreenLayout } from './ScreenLayout';
import { createWizardRouter } from './wizardRouter';

const Stack = createNativeStackNavigator<RouteParams>();

/** Dock items and wizard pages are siblings that share their chrome, so they do not slide. */
function isSiblingRoute(name: RouteName): boolean {
  return isDockRoute(name) || name in WIZARD_PAGES;
}

export function RootNavigator({ groups }: { groups: readonly AnyRouteGroup[] }): ReactElement {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const theme = useMemo<Theme>(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } }),
    [palette],
  );
  const screens = groups.flatMap(
    (group) => Object.entries(group.screens) as [RouteName, ComponentType][],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        UNSTABLE_router={createWizardRouter}
        screenOptions={({ route }) => ({
          headerShown: false,
          // From iOS 26 any rightward drag would go back, on a chart or a held button too.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced || isSiblingRoute(route.name) ? 'none' : 'default',
        })}
        screenLayout={({ children }) => <ScreenLayout groups={groups}>{children}</ScreenLayout>}
      >
        {screens.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {groups.map(({ Lifecycle }, index) => Lifecycle && <Lifecycle key={index} />)}
    </NavigationContainer>
  );
}
