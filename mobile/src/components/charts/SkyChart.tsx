import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  drawSkyChart,
  drawSkyDisc,
  type ChartSky,
  type SkyChartOptions,
  type SkyOverlay,
} from '../../domain/sky/skyChart';
import { DrawingView } from './DrawingView';

export const SKY_CHART_MAX_WIDTH = 440;

interface SkyChartProps extends SkyChartOptions {
  sky: ChartSky;
  maxWidth?: number;
}

export const SkyChart = memo(function SkyChart({
  sky,
  maxWidth = SKY_CHART_MAX_WIDTH,
  ...options
}: SkyChartProps): ReactElement {
  return <DrawingView drawing={drawSkyChart(sky, options)} maxWidth={maxWidth} />;
});

interface SkyDiscProps {
  sky: ChartSky;
  size: number;
  drawOverlay?: SkyOverlay;
}

export const SkyDisc = memo(function SkyDisc({
  sky,
  size,
  drawOverlay,
}: SkyDiscProps): ReactElement {
  return (
    <View style={{ width: size }}>
      <DrawingView drawing={drawSkyDisc(sky, drawOverlay)} />
    </View>
  );
});
