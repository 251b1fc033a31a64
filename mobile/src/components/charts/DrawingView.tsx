import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect, Text } from 'react-native-svg';
import { resolveShapePaint } from '../../domain/drawing/svgMarkup';
import { usePalette } from '../../theme';
import type { Drawing, Shape } from '../../types/drawing.types';

const LABEL_FONT = Platform.select({ ios: 'System', default: 'sans-serif' });

/** The fields of a shape are primitives, so a redrawn chart renders only the shapes that changed. */
const ShapeView = memo(function ShapeView(shape: Shape): ReactElement {
  const paint = resolveShapePaint(shape, usePalette());
  switch (shape.kind) {
    case 'path':
      return <Path {...shape} {...paint} />;
    case 'line':
      return <Line {...shape} {...paint} />;
    case 'circle':
      return <Circle {...shape} {...paint} />;
    case 'rect':
      return <Rect {...shape} {...paint} />;
    case 'text':
      return (
        <Text fontFamily={LABEL_FONT} {...shape} {...paint}>
          {shape.text}
        </Text>
      );
  }
});

interface DrawingViewProps {
  drawing: Drawing;
  maxWidth?: number;
}

/** Scales `drawing` to the parent's width and keeps its aspect ratio. */
export const DrawingView = memo(function DrawingView({
  drawing,
  maxWidth,
}: DrawingViewProps): ReactElement {
  const { width, height, description, shapes } = drawing;
  return (
    <View accessible role="img" aria-label={description} style={[styles.frame, { maxWidth }]}>
      <View style={{ aspectRatio: width / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {shapes.map((shape, index) => (
            <ShapeView key={index} {...shape} />
          ))}
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { width: '100%', alignSelf: 'center' },
});
