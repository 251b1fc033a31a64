import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { createStyleHook, RADIUS } from '../../theme';

/** Decorative: the title beside it names the photo. */
export function PhotoImage({ photoKey }: { photoKey: string }): ReactElement {
  const styles = useStyles();
  const uri = useMediaUrl(photoKey);
  return (
    <View aria-hidden style={styles.frame}>
      {uri !== null && (
        <Image
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  frame: {
    aspectRatio: 4 / 3,
    borderRadius: RADIUS.control,
    backgroundColor: palette.inset,
    overflow: 'hidden',
  },
}));
