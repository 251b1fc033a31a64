import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createSignatureDrawing, SIGNATURE_SIZE } from '../../domain/report/signatures';
import { createStyleHook, RADIUS, SPACE } from '../../theme';
import type { Point } from '../../types/drawing.types';
import { DrawingView } from '../charts/DrawingView';

interface SignaturePadProps {
  path: string;
  /** `point` is in `SIGNATURE_SIZE` units. */
  onDraw: (point: Point, isNewStroke: boolean) => void;
}

export function SignaturePad({ path, onDraw }: SignaturePadProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState<number>(SIGNATURE_SIZE.width);
  const scale = SIGNATURE_SIZE.width / width;
  // A pan with no minimum distance takes the touch before a scroll view can.
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => onDraw({ x: x * scale, y: y * scale }, true))
    .onUpdate(({ x, y }) => onDraw({ x: x * scale, y: y * scale }, false));
  const description = path === '' ? 'Signature pad, empty' : 'Signature pad, signed';

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.pad}
      >
        <View style={styles.baseline} />
        <DrawingView drawing={createSignatureDrawing(path, description)} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook((palette) => ({
  pad: {
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  baseline: {
    position: 'absolute',
    right: SPACE.x6,
    bottom: '22%',
    left: SPACE.x6,
    height: 1,
    backgroundColor: palette.outline,
  },
}));
