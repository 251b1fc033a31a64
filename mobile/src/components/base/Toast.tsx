import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, RADIUS, SPACE } from '../../theme';
import { AppText } from './AppText';

// Clears a screen's footer and the dock.
const BOTTOM_OFFSET = 96;

export function Toast({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
  const bottom = insets.bottom + keyboardHeight + BOTTOM_OFFSET;
  return (
    <View role="status" style={[styles.toast, { bottom }]}>
      <AppText variant="strong" color="page" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: SPACE.x5,
    paddingVertical: SPACE.x3,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.text,
    pointerEvents: 'none',
  },
}));
