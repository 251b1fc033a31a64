import { compact } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Card, Divider } from '../../components/base/Card';
import { Section } from '../../components/base/ListGroup';
import { CursorReadout } from '../../components/logs/CursorReadout';
import { LogCharts } from '../../components/logs/LogCharts';
import { Stepper } from '../../components/logs/Stepper';
import { getDurationMs } from '../../domain/charts/timeRange';
import { createLogChartSpecs } from '../../domain/logs/logCharts';
import {
  findCursorRow,
  type LogViewport,
  type ViewportAction,
} from '../../domain/logs/logViewport';
import { SPACE } from '../../theme';
import type { LogFile } from '../../types/log.types';
import type { LogAnalysis } from '../../types/logAnalysis.types';

interface ChartsTabProps {
  analysis: LogAnalysis;
  viewport: LogViewport;
  log: LogFile | undefined;
  onAction: (action: ViewportAction) => void;
}

type OccurrenceStepperProps = NonNullable<LogViewport['focus']> & Pick<ChartsTabProps, 'onAction'>;

function OccurrenceStepper(props: OccurrenceStepperProps): ReactElement {
  const { finding, occurrenceIndex, onAction } = props;
  const { title, tone, occurrences } = finding;
  return (
    <Card edgeTone={tone} style={styles.occurrence}>
      <Stepper
        itemName="occurrence"
        hasPrevious={occurrenceIndex > 0}
        hasNext={occurrenceIndex < occurrences.length - 1}
        onStep={(step) =>
          onAction({ type: 'showOccurrence', finding, occurrenceIndex: occurrenceIndex + step })
        }
      >
        <AppText variant="strong" color={tone} isCentered>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {occurrenceIndex + 1} of {occurrences.length}
        </AppText>
      </Stepper>
    </Card>
  );
}

export function ChartsTab({ analysis, viewport, log, onAction }: ChartsTabProps): ReactElement {
  const { range, focus } = viewport;
  const specs = useMemo(() => {
    const occurrence = focus?.finding.occurrences[focus.occurrenceIndex];
    const bands = focus && occurrence ? [{ ...occurrence, color: focus.finding.tone }] : [];
    return createLogChartSpecs(analysis, range, bands);
  }, [analysis, range, focus]);
  const rowIndex = findCursorRow(analysis, viewport);
  const rowTimeMs = analysis.table.timesMs[rowIndex ?? -1];
  const cursorFraction =
    rowTimeMs === undefined ? null : (rowTimeMs - range.startMs) / getDurationMs(range);
  const yawHeading = log?.headings.yawDeg;
  const footnote = compact([
    'Tap for values, drag to pan, pinch to zoom.',
    analysis.handoverTimesMs.length > 0 &&
      'The top ticks mark satellite handovers, where a short dip is normal.',
    yawHeading && !/heading/i.test(yawHeading) && `Heading is the column “${yawHeading}”.`,
  ]).join(' ');

  return (
    <>
      {focus && <OccurrenceStepper {...focus} onAction={onAction} />}
      <Section footnote={footnote}>
        <Card style={styles.charts}>
          <CursorReadout
            analysis={analysis}
            rowIndex={rowIndex}
            onStep={(direction) => onAction({ type: 'stepCursor', direction })}
          />
          <Divider />
          <LogCharts specs={specs} cursorFraction={cursorFraction} onAction={onAction} />
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  occurrence: { paddingVertical: SPACE.x1, paddingHorizontal: SPACE.x3 },
  charts: { padding: SPACE.x3, paddingTop: 0 },
});
