import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook, RADIUS, SPACE, usePalette } from '../../theme';
import type { Tone } from '../../types/theme.types';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Draws the left edge of a status card. */
  edgeTone?: Tone;
  /** Makes the whole card one button, so it must contain no other control. */
  onPress?: () => void;
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  edgeTone,
  onPress,
  accessibleName,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const content = (
    <>
      {edgeTone && <View style={[styles.edge, { backgroundColor: palette[edgeTone] }]} />}
      {children}
    </>
  );
  return onPress ? (
    <Touchable aria-label={accessibleName} onPress={() => onPress()} style={[styles.card, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{content}</View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook((palette) => ({
  card: {
    gap: SPACE.x3,
    padding: SPACE.x4,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: palette.divider,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  divider: { height: 1, backgroundColor: palette.divider },
}));
