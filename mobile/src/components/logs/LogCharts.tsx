import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import { getPlotBounds } from '../../domain/charts/timeChart';
import type { ViewportAction } from '../../domain/logs/logViewport';
import { createStyleHook, SPACE } from '../../theme';
import type { TimeChartSpec } from '../../types/chart.types';
import { TimeChart } from '../charts/TimeChart';

const CHART_HEIGHTS = { first: 220, other: 150 };
/** The largest movement, in points, that still counts as a tap. It allows for gloves. */
const TAP_SLOP = 12;

function createGesture(
  plotLeft: number,
  plotWidth: number,
  onAction: (action: ViewportAction) => void,
): ComposedGesture {
  const getFraction = (x: number): number => (x - plotLeft) / plotWidth;
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .activeOffsetX([-TAP_SLOP, TAP_SLOP])
    .onChange(({ changeX }) => onAction({ type: 'pan', fraction: -changeX / plotWidth }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX }) =>
      onAction({ type: 'zoomAt', factor: scaleChange, fraction: getFraction(focalX) }),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onStart(({ x }) => onAction({ type: 'placeCursor', fraction: getFraction(x) }));
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}

interface LogChartsProps {
  specs: readonly TimeChartSpec[];
  /** The cursor's position in the visible range, from 0 to 1. */
  cursorFraction: number | null;
  onAction: (action: ViewportAction) => void;
}

/** Charts on one time axis. A drag pans them, a pinch zooms and a tap places the cursor. */
export function LogCharts({ specs, cursorFraction, onAction }: LogChartsProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { left, right, top, bottom } = getPlotBounds({ width, height: CHART_HEIGHTS.first }, true);
  const gesture = useMemo(
    () => createGesture(left, right - left, onAction),
    [left, right, onAction],
  );
  const cursorPosition = cursorFraction !== null &&
    width > 0 && {
      left: left + cursorFraction * (right - left),
      top,
      bottom: CHART_HEIGHTS.first - bottom,
    };
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={styles.stack}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {specs.map((spec, index) => (
          <View key={spec.primary.label}>
            {cursorPosition && <View style={[styles.cursor, cursorPosition]} />}
            <TimeChart
              spec={spec}
              height={index === 0 ? CHART_HEIGHTS.first : CHART_HEIGHTS.other}
            />
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook((palette) => ({
  stack: { gap: SPACE.x2 },
  cursor: {
    position: 'absolute',
    width: 2,
    marginLeft: -1,
    backgroundColor: palette.textSecondary,
  },
}));
