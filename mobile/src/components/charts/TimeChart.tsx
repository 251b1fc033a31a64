import { memo, startTransition, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createTimeChartDrawing } from '../../domain/charts/timeChart';
import type { TimeChartSpec } from '../../types/chart.types';
import { DrawingView } from './DrawingView';

interface TimeChartProps {
  spec: TimeChartSpec;
  height?: number;
}

/** Drawn at its measured width, so that labels keep their size on any screen. */
export const TimeChart = memo(function TimeChart({
  spec,
  height = 210,
}: TimeChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const drawing = useMemo(
    () => (width > 0 ? createTimeChartDrawing(spec, { width, height }) : null),
    [spec, width, height],
  );
  return (
    <View
      style={{ height }}
      onLayout={({ nativeEvent: { layout } }) => startTransition(() => setWidth(layout.width))}
    >
      {drawing && <DrawingView drawing={drawing} />}
    </View>
  );
});
