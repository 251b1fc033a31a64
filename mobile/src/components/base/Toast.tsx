import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, RADIUS, SPACE } from '../../theme';
import { AppText } from './AppText';

/** At the top, where it cannot cover the main action or hide behind the keyboard. */
export function Toast({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="status" style={[styles.toast, { top: insets.top + SPACE.x2 }]}>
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
