import { useMemo, type ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { Section } from '../../components/base/ListGroup';
import { TimeChart } from '../../components/charts/TimeChart';
import { formatDuration } from '../../domain/format/dates';
import { createHistoryChart } from '../../domain/widgets/historyCharts';
import { useSettings } from '../../hooks/useSettings';
import { useReadingHistoryStore } from '../../store/readingHistoryStore';
import type { WidgetId } from '../../types/widget.types';

export function WidgetHistory({ widgetId }: { widgetId: WidgetId }): ReactElement {
  const { statsIntervalSec } = useSettings();
  const recentPoints = useReadingHistoryStore((state) => state.recentPoints);
  const chart = useMemo(
    () => createHistoryChart(widgetId, recentPoints, statsIntervalSec),
    [widgetId, recentPoints, statsIntervalSec],
  );
  const interval = formatDuration(statsIntervalSec * 1000);
  return (
    <Section title="History" footnote={`One reading every ${interval}.`}>
      <Card>
        {chart ? (
          <TimeChart spec={chart} />
        ) : (
          <AppText color="textSecondary">
            The chart starts when the terminal reports this value.
          </AppText>
        )}
      </Card>
    </Section>
  );
}
