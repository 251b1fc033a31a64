import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect, Text } from 'react-native-svg';
import { resolveShapePaint } from '../../domain/drawing/svgMarkup';
import { usePalette } from '../../theme';
import type { Drawing, Shape } from '../../types/drawing.types';
import type { Palette } from '../../types/theme.types';

const LABEL_FONT = Platform.select({ ios: 'System', default: 'sans-serif' });

function renderShape(shape: Shape, index: number, palette: Palette): ReactElement {
  const paint = resolveShapePaint(shape, palette);
  switch (shape.kind) {
    case 'path':
      return <Path key={index} {...shape} {...paint} />;
    case 'line':
      return <Line key={index} {...shape} {...paint} />;
    case 'circle':
      return <Circle key={index} {...shape} {...paint} />;
    case 'rect':
      return <Rect key={index} {...shape} {...paint} />;
    case 'text':
      return (
        <Text key={index} fontFamily={LABEL_FONT} {...shape} {...paint}>
          {shape.text}
        </Text>
      );
  }
}

interface DrawingViewProps {
  drawing: Drawing;
  maxWidth?: number;
}

/** Scales `drawing` to the parent's width and keeps its aspect ratio. */
export const DrawingView = memo(function DrawingView({
  drawing,
  maxWidth,
}: DrawingViewProps): ReactElement {
  const palette = usePalette();
  const { width, height, description, shapes } = drawing;
  return (
    <View accessible role="img" aria-label={description} style={[styles.frame, { maxWidth }]}>
      <View style={{ aspectRatio: width / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {shapes.map((shape, index) => renderShape(shape, index, palette))}
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { width: '100%', alignSelf: 'center' },
});
