import { useMemo, type ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Section } from '../../components/base/ListGroup';
import { TimeChart } from '../../components/charts/TimeChart';
import { formatDuration } from '../../domain/format/durations';
import { createHistoryChart } from '../../domain/widgets/historyCharts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSettings } from '../../hooks/useSettings';
import { useReadingHistoryStore } from '../../store/terminal/readingHistoryStore';
import type { WidgetId } from '../../types/widget.types';

export function WidgetHistory({ widgetId }: { widgetId: WidgetId }): ReactElement {
  const navigation = useAppNavigation();
  const { statsIntervalSec } = useSettings();
  const { terminal, recentPoints } = useReadingHistoryStore();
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
        {chart && terminal && (
          <Button
            label="Analyse all readings"
            variant="plain"
            icon="activity"
            onPress={() =>
              navigation.navigate('LogAnalysis', { kind: 'readings', id: terminal.id })
            }
          />
        )}
      </Card>
    </Section>
  );
}
