import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SectorHandle } from '../../domain/sky/sectorDrag';
import { createStyleHook, RADIUS, TARGET_SIZE } from '../../theme';
import type { Point } from '../../types/drawing.types';
import { Icon } from '../base/Icon';

const HANDLE_RANGES: Record<SectorHandle, { label: string; maxDeg: number }> = {
  azStartDeg: { label: 'Sector start', maxDeg: 360 },
  azEndDeg: { label: 'Sector end', maxDeg: 360 },
  elMaxDeg: { label: 'Sector top', maxDeg: 90 },
};

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const KNOB_SIZE = 28;
const ICON_SLANT_DEG = 45;

interface SectorHandleViewProps {
  handle: SectorHandle;
  valueDeg: number;
  center: Point;
  /** Turns the arrows along the direction of travel. */
  rotationDeg: number;
  /** `translation` counts from where the drag began. */
  onDrag: (translation: Point) => void;
  onRelease: () => void;
  /** A screen reader's adjustment. */
  onStep: (changeDeg: number) => void;
}

export function SectorHandleView({
  handle,
  valueDeg,
  center,
  rotationDeg,
  onDrag,
  onRelease,
  onStep,
}: SectorHandleViewProps): ReactElement {
  const styles = useStyles();
  const { label, maxDeg } = HANDLE_RANGES[handle];
  // With no minimum distance the drag activates before the surrounding scroll view can.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ translationX, translationY }) => onDrag({ x: translationX, y: translationY }))
    .onFinalize(() => onRelease());
  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        // iOS gives `role="slider"` no trait, so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={maxDeg}
        aria-valuenow={Math.round(valueDeg)}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={(event) =>
          onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={[styles.target, { left: center.x, top: center.y }]}
      >
        <View
          style={[styles.knob, { transform: [{ rotate: `${rotationDeg + ICON_SLANT_DEG}deg` }] }]}
        >
          <Icon name="maximize-2" color="onAction" size={13} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook((palette) => ({
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: TARGET_SIZE.standard,
    height: TARGET_SIZE.standard,
    margin: -TARGET_SIZE.standard / 2,
  },
  knob: {
    alignItems: 'center',
    justifyContent: 'center',
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderWidth: 2,
    borderRadius: RADIUS.round,
    borderColor: palette.card,
    backgroundColor: palette.action,
  },
}));
