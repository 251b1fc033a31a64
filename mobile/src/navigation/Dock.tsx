import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/base/AppText';
import { Icon } from '../components/base/Icon';
import { Touchable } from '../components/base/Touchable';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { createStyleHook, SPACE, TARGET_SIZE, useIsNarrow } from '../theme';
import type { RouteName } from '../types/navigation.types';
import type { IconName } from '../types/theme.types';

const DOCK_ITEMS = [
  { route: 'Home', icon: 'home' },
  { route: 'Installations', icon: 'clipboard' },
  { route: 'Logs', icon: 'activity' },
  { route: 'Support', icon: 'life-buoy' },
] as const satisfies readonly { route: RouteName; icon: IconName }[];

type DockRoute = (typeof DOCK_ITEMS)[number]['route'];

export function isDockRoute(name: string): name is DockRoute {
  return DOCK_ITEMS.some((item) => item.route === name);
}

/** With large text, the active item shows only its label and the others only their icons. */
export function Dock({ activeRoute }: { activeRoute: DockRoute }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();

  // Home stays at the bottom of the stack, so Android's Back returns there before it exits.
  function openRoute(route: DockRoute): void {
    if (route !== activeRoute) {
      navigation.popTo('Home');
      navigation.navigate(route);
    }
  }

  return (
    <View style={styles.margin}>
      <View role="tablist" style={styles.capsule}>
        {DOCK_ITEMS.map(({ route, icon }) => {
          const isActive = route === activeRoute;
          const color = isActive ? 'action' : 'textSecondary';
          return (
            <Touchable
              key={route}
              role="tab"
              aria-label={route}
              aria-selected={isActive}
              onPress={() => openRoute(route)}
              style={[styles.item, isActive && styles.activeItem]}
            >
              {!(isNarrow && isActive) && (
                <Icon name={icon} color={color} size={isNarrow ? 28 : 22} />
              )}
              {(!isNarrow || isActive) && (
                <AppText variant="caption" color={color} style={styles.label}>
                  {route}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  margin: {
    alignItems: 'center',
    paddingHorizontal: SPACE.x3,
    paddingTop: SPACE.x1,
    paddingBottom: SPACE.x2,
  },
  capsule: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 480,
    padding: SPACE.x1,
    borderWidth: 1,
    borderRadius: TARGET_SIZE.primary / 2 + SPACE.x1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  item: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TARGET_SIZE.primary,
    paddingHorizontal: SPACE.x2,
    borderRadius: TARGET_SIZE.primary / 2,
  },
  activeItem: { backgroundColor: palette.actionTint },
  label: { fontSize: 13, fontWeight: '600' },
}));
