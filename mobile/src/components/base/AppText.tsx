import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TEXT_STYLES, usePalette } from '../../theme';
import type { ColorRole } from '../../types/theme.types';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorRole;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        isCentered && styles.centered,
        { color: palette[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  base: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
