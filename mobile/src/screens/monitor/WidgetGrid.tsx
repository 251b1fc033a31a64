import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Banner } from '../../components/base/Banner';
import { Grid } from '../../components/base/Layout';
import { SkeletonCards } from '../../components/base/SkeletonCards';
import { WidgetCard } from '../../components/widgets/WidgetCard';
import { SMALL_DIAL } from '../../domain/gauges/dial';
import { summarizeWidget } from '../../domain/widgets/widgetSummaries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWidgetInputs } from '../../hooks/useWidgetInputs';
import { useWidgetPrefs } from '../../hooks/useWidgetPrefs';

/** At the normal text size, including the cell's share of the margins. */
const MIN_CELL_WIDTH = 180;

/** Eight widgets fill their rows in one, two or four columns. */
function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = MIN_CELL_WIDTH * Math.max(fontScale, 1);
  return [4, 2].find((columnCount) => columnCount * cellWidth <= width) ?? 1;
}

export const WidgetGrid = memo(function WidgetGrid(): ReactElement {
  const navigation = useAppNavigation();
  const columnCount = useColumnCount();
  const visiblePrefs = useWidgetPrefs().filter(({ visible }) => visible);
  const { inputs, staleAge } = useWidgetInputs();

  if (!inputs) {
    return <SkeletonCards count={2} />;
  }
  if (visiblePrefs.length === 0) {
    return (
      <Banner
        icon="eye-off"
        message="All widgets are switched off."
        action={{ label: 'Choose widgets', onPress: () => navigation.navigate('EditWidgets') }}
      />
    );
  }
  return (
    <View role="group" aria-label="Widgets">
      <Grid columnCount={columnCount}>
        {visiblePrefs.map(({ widget: widgetId }) => (
          <WidgetCard
            key={widgetId}
            widgetId={widgetId}
            summary={summarizeWidget(widgetId, inputs, staleAge, SMALL_DIAL)}
            onPress={() => navigation.navigate('WidgetDetail', { widgetId })}
          />
        ))}
      </Grid>
    </View>
  );
});
