import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Icon } from '../../components/base/Icon';
import { Touchable } from '../../components/base/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectNeedsPassword, useLinkStore } from '../../store/terminal/linkStore';
import { SPACE, usePalette } from '../../theme';
import type { LinkState } from '../../types/link.types';
import type { StateAppearance } from '../../types/theme.types';

const STRIP_APPEARANCES: Partial<Record<LinkState, StateAppearance>> = {
  lost: { label: 'No link to the terminal. Trying again…', tone: 'caution', icon: 'wifi-off' },
  rebooting: { label: 'The terminal is restarting…', tone: 'action', icon: 'refresh-cw' },
  rejoining: { label: 'Join the terminal’s new Wi-Fi', tone: 'action', icon: 'wifi' },
  otherTerminal: { label: 'A different terminal is answering', tone: 'caution', icon: 'shuffle' },
};

const PASSWORD_APPEARANCE: StateAppearance = {
  label: 'Enter the terminal’s password',
  tone: 'caution',
  icon: 'lock',
};

/** Shown on every screen while the link is down. It opens Connect. */
export function LinkStrip(): ReactElement | null {
  const navigation = useAppNavigation();
  const palette = usePalette();
  const appearance = useLinkStore((state) =>
    selectNeedsPassword(state) ? PASSWORD_APPEARANCE : STRIP_APPEARANCES[state.linkState],
  );
  if (!appearance) {
    return null;
  }
  const { label, tone, icon } = appearance;
  return (
    <Touchable
      aria-live="polite"
      onPress={() => navigation.navigate('Connect', undefined, { pop: true })}
      style={[styles.strip, { backgroundColor: palette[`${tone}Tint`] }]}
    >
      <Icon name={icon} color={tone} size={18} />
      <AppText variant="strong" color={tone}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.x2,
    marginBottom: SPACE.x1,
    paddingHorizontal: SPACE.x4,
    paddingVertical: SPACE.x1,
  },
});
