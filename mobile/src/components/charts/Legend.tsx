import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import type { Drawing, ShapeStyle } from '../../types/drawing.types';
import { AppText } from '../base/AppText';
import { Row } from '../base/Layout';
import { DrawingView } from './DrawingView';

const SWATCH_SIZE = 16;

function drawSwatch(style: ShapeStyle): Drawing {
  const center = SWATCH_SIZE / 2;
  return {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    description: '',
    shapes: [{ kind: 'circle', cx: center, cy: center, r: center - 1.5, ...style }],
  };
}

interface LegendProps {
  entries: readonly { label: string; style: ShapeStyle }[];
}

export function Legend({ entries }: LegendProps): ReactElement {
  return (
    <Row style={styles.legend}>
      {entries.map(({ label, style }) => (
        <Row key={label} gap="x1">
          <View aria-hidden style={styles.swatch}>
            <DrawingView drawing={drawSwatch(style)} />
          </View>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACE.x1 },
  swatch: { width: SWATCH_SIZE },
});
