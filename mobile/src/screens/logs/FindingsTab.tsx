import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/base/EmptyState';
import { Grid } from '../../components/base/Layout';
import { FindingCard } from '../../components/logs/FindingCard';
import { formatTotalDuration } from '../../domain/logs/logLabels';
import { useListColumnCount } from '../../theme';
import type { LogFinding, LogAnalysis } from '../../types/logAnalysis.types';

/** Claims only what the log has the columns to show. */
function describeChecks({ series, range }: LogAnalysis): string {
  return compact([
    `This log covers ${formatTotalDuration([range])}.`,
    series.sinrDb && 'It shows no outage.',
    series.temperatureC && 'The temperature stayed normal.',
    (series.tiltDeg ?? series.yawDeg) && 'The mount shows no lasting shift.',
  ]).join(' ');
}

interface FindingsTabProps {
  analysis: LogAnalysis;
  onShowOnCharts: (finding: LogFinding) => void;
  onShowOnSky: () => void;
}

export function FindingsTab({
  analysis,
  onShowOnCharts,
  onShowOnSky,
}: FindingsTabProps): ReactNode {
  const columnCount = useListColumnCount();
  if (analysis.findings.length === 0) {
    return <EmptyState icon="check-circle" title="No findings" hint={describeChecks(analysis)} />;
  }
  return (
    <Grid columnCount={columnCount}>
      {analysis.findings.map((finding, index) => (
        <FindingCard
          key={index}
          finding={finding}
          onShowOnCharts={() => onShowOnCharts(finding)}
          onShowOnSky={onShowOnSky}
        />
      ))}
    </Grid>
  );
}
