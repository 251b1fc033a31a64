import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADIUS } from '../../theme';
import { Icon } from './Icon';

/** Not interactive. Unlike the platform switch it shows a check mark, which stays legible in sun. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]}>
        {isOn && <Icon name="check" color="action" size={16} />}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: {
    width: 52,
    padding: 3,
    borderWidth: 1,
    borderRadius: RADIUS.round,
    borderColor: palette.outline,
    backgroundColor: palette.inset,
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.action, backgroundColor: palette.action },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: palette.outline,
  },
  thumbOn: { backgroundColor: palette.onAction },
}));
