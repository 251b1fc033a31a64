import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, MAX_CONTENT_WIDTH, RADIUS, SPACE, TARGET_SIZE } from '../../theme';
import { AppText } from './AppText';

const HEADER_CLEARANCE = TARGET_SIZE.primary + SPACE.x1;

/** Below the header, where it covers neither Back nor the main action, and no keyboard hides it. */
export function Toast({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="status" style={[styles.toast, { top: insets.top + HEADER_CLEARANCE }]}>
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
    justifyContent: 'center',
    width: '96%',
    maxWidth: MAX_CONTENT_WIDTH.twoColumns,
    minHeight: TARGET_SIZE.primary,
    paddingHorizontal: SPACE.x5,
    paddingVertical: SPACE.x3,
    borderRadius: RADIUS.group,
    backgroundColor: palette.text,
    pointerEvents: 'none',
  },
}));
