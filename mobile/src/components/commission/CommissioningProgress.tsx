import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useIsNarrow, usePalette } from '../../theme';
import type { Tone } from '../../types/theme.types';
import { AppText } from '../base/AppText';
import { Column, Row } from '../base/Layout';

const RING_SIZE = 88;
const RING_WIDTH = 8;
const ANIMATION_DURATION_MS = 400;

interface CommissioningProgressProps {
  passedCount: number;
  checkCount: number;
  tone: Tone;
  title: string;
  hint: string;
  isAnimated: boolean;
}

export function CommissioningProgress({
  passedCount,
  checkCount,
  tone,
  title,
  hint,
  isAnimated,
}: CommissioningProgressProps): ReactElement {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const Container = useIsNarrow() ? Column : Row;
  return (
    <Container gap="x4">
      <View
        accessible
        role="progressbar"
        aria-label="Checks passed"
        aria-valuemin={0}
        aria-valuemax={checkCount}
        aria-valuenow={passedCount}
      >
        <AnimatedCircularProgress
          size={RING_SIZE * Math.max(fontScale, 1)}
          width={RING_WIDTH}
          rotation={0}
          lineCap="round"
          fill={(100 * passedCount) / checkCount}
          duration={isAnimated ? ANIMATION_DURATION_MS : 0}
          tintColor={palette[tone]}
          backgroundColor={palette.divider}
        >
          {() => <AppText variant="title">{`${passedCount}/${checkCount}`}</AppText>}
        </AnimatedCircularProgress>
      </View>
      <Column gap="x1" isFlexible aria-live="polite">
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      </Column>
    </Container>
  );
}
