import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADIUS, usePalette } from '../../theme';
import type { Tone } from '../../types/theme.types';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'action' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ width: `${percent}%`, backgroundColor: palette[tone] }} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: {
    flexDirection: 'row',
    height: 6,
    borderRadius: RADIUS.round,
    backgroundColor: palette.divider,
    overflow: 'hidden',
  },
}));
