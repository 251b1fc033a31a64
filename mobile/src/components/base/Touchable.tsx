import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY, TARGET_SIZE } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For a control whose text must stay legible in sun. It then shows the disabled state itself. */
  isOpaqueWhenDisabled?: boolean;
}

/** The base of every control: minimum target size, and pressed and disabled feedback. */
export function Touchable({
  role = 'button',
  style,
  isOpaqueWhenDisabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && !isOpaqueWhenDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET_SIZE.standard, minWidth: TARGET_SIZE.standard },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
