import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { findTappedSector } from '../../domain/sky/sectorDrag';
import { NORTH_UP_PROJECTION, SKY_CHART_WIDTH } from '../../domain/sky/skyChart';
import type { SkySurvey, SurveySector } from '../../types/blockage.types';
import { SKY_CHART_MAX_WIDTH, SkyChart } from '../charts/SkyChart';
import { SectorHandles, type SectorEditEvents } from './SectorHandles';

interface EditableSkyChartProps extends SectorEditEvents {
  sky: SkySurvey;
  selectedSector: SurveySector | undefined;
  onSelect: (sectorId: string | undefined) => void;
}

export function EditableSkyChart({
  sky,
  selectedSector,
  onSelect,
  ...editEvents
}: EditableSkyChartProps): ReactElement {
  const [scale, setScale] = useState(1);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(12)
    .onStart(({ x, y }) => {
      const direction = NORTH_UP_PROJECTION.getDirection({ x: x / scale, y: y / scale });
      onSelect(findTappedSector(sky.sectors, direction)?.id);
    });
  return (
    <View
      style={styles.frame}
      onLayout={(event) => setScale(event.nativeEvent.layout.width / SKY_CHART_WIDTH)}
    >
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false}>
          <SkyChart sky={sky} isNumbered selectedSector={selectedSector} />
        </View>
      </GestureDetector>
      {selectedSector && <SectorHandles sector={selectedSector} scale={scale} {...editEvents} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: SKY_CHART_MAX_WIDTH, alignSelf: 'center' },
});
