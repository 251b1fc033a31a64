import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, usePalette } from '../../theme';
import type { ColorRole, IconName, Tone } from '../../types/theme.types';

interface IconProps {
  name: IconName;
  color?: ColorRole;
  size?: number;
}

/** Decorative: the text or control around it carries the accessible name. */
export function Icon({ name, color = 'text', size = 20 }: IconProps): ReactElement {
  const palette = usePalette();
  return <Feather aria-hidden name={name} size={size} color={palette[color]} />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ name, tone = 'action', size = 36 }: IconTileProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: palette[`${tone}Tint`] }]}
    >
      <Icon name={name} color={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
