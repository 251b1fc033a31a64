import { useMemo, type ReactElement } from 'react';
import {
  createServiceChartSpec,
  listServiceFigures,
  SERVICE_CHART_LEGEND,
} from '../../domain/report/serviceTestDisplay';
import { summarizeServiceTest } from '../../domain/report/serviceTestSummary';
import { useWidthBand } from '../../theme';
import type { ServiceTest } from '../../types/serviceTest.types';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { EmptyState } from '../base/EmptyState';
import { LabelledValue } from '../base/LabelledValue';
import { Grid } from '../base/Layout';
import { TimeChart } from '../charts/TimeChart';

export function ServiceTestResult({ test }: { test: ServiceTest }): ReactElement {
  const summary = useMemo(() => summarizeServiceTest(test), [test]);
  const chartSpec = useMemo(() => createServiceChartSpec(test, summary), [test, summary]);
  const columnCount = useWidthBand() === 'wide' ? 3 : 2;
  if (test.samples.length === 0) {
    return test.isRunning ? (
      <EmptyState
        icon="activity"
        title="Waiting for the first readings"
        hint="The test goes on while you use the rest of Boresight."
      />
    ) : (
      <EmptyState
        icon="wifi-off"
        title="No readings arrived"
        hint="Connect the terminal and test again. This test is left out of the PDF."
      />
    );
  }
  return (
    <>
      <Card>
        <TimeChart spec={chartSpec} height={190} />
        <AppText variant="caption" color="textSecondary">
          {SERVICE_CHART_LEGEND}
        </AppText>
      </Card>
      <Card>
        <Grid columnCount={columnCount}>
          {listServiceFigures(summary).map((figure) => (
            <LabelledValue key={figure.label} {...figure} />
          ))}
        </Grid>
      </Card>
    </>
  );
}
