import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { WIDGETS } from '../../constants/widgets';
import { moveItem } from '../../domain/widgets/widgetLayout';
import { createStyleHook, RADIUS, SPACE, TARGET_SIZE, usePalette } from '../../theme';
import type { WidgetId } from '../../types/widget.types';
import { Icon } from '../base/Icon';

export const ROW_GAP = SPACE.x2;

const SETTLE_TIMING = { duration: 150 };
/** Below the scroll view's own threshold, so a touch on the handle drags and never scrolls. */
const MIN_DRAG_DISTANCE = 2;

interface DraggableRowProps {
  widgetId: WidgetId;
  /** The order on screen. It runs ahead of the saved order during a drag. */
  order: SharedValue<WidgetId[]>;
  height: number;
  onDragStep: () => void;
  onDrop: (widgetId: WidgetId, toIndex: number) => void;
  children: ReactNode;
}

export function DraggableRow({
  widgetId,
  order,
  height,
  onDragStep,
  onDrop,
  children,
}: DraggableRowProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const rowPitch = height + ROW_GAP;
  const startTop = useSharedValue(0);
  const dragTop = useSharedValue<number | null>(null);

  const dragGesture = Gesture.Pan()
    .minDistance(MIN_DRAG_DISTANCE)
    .onStart(() => {
      startTop.set(order.get().indexOf(widgetId) * rowPitch);
    })
    .onUpdate(({ translationY }) => {
      const widgetIds = order.get();
      const top = clamp(startTop.get() + translationY, 0, (widgetIds.length - 1) * rowPitch);
      const fromIndex = widgetIds.indexOf(widgetId);
      const toIndex = Math.round(top / rowPitch);
      dragTop.set(top);
      if (toIndex !== fromIndex) {
        order.set(moveItem(widgetIds, fromIndex, toIndex));
        scheduleOnRN(onDragStep);
      }
    })
    .onEnd(() => {
      dragTop.set(null);
      scheduleOnRN(onDrop, widgetId, order.get().indexOf(widgetId));
    });

  const positionStyle = useAnimatedStyle(() => {
    const top = dragTop.get();
    const restingTop = order.get().indexOf(widgetId) * rowPitch;
    return {
      zIndex: top === null ? 0 : 1,
      borderColor: top === null ? palette.divider : palette.action,
      transform: [{ translateY: top ?? withTiming(restingTop, SETTLE_TIMING) }],
    };
  });

  return (
    // Yoga would clamp the children to a fixed height, so they could never report a larger one.
    <Animated.View style={[styles.row, { minHeight: height }, positionStyle]}>
      {children}
      <GestureDetector gesture={dragGesture}>
        <View role="img" aria-label={`Drag ${WIDGETS[widgetId].label}`} style={styles.handle}>
          <Icon name="menu" color="textSecondary" size={22} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.group,
    backgroundColor: palette.card,
  },
  handle: {
    width: TARGET_SIZE.primary,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
