import type { ReactElement } from 'react';
import { Card } from '../../components/base/Card';
import { ListGroup, Section } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { Panes } from '../../components/base/Panes';
import { Screen } from '../../components/base/Screen';
import { SkyChart } from '../../components/charts/SkyChart';
import { VERIFIER_LABELS } from '../../domain/commissioning/checkLabels';
import { formatDateTime } from '../../domain/format/dates';
import { listReadingFacts } from '../../domain/report/reportFacts';
import { getMeasuredHeadingDeg } from '../../domain/sky/zones';
import { useReportRecords } from '../../hooks/useReport';
import type { ScreenProps } from '../../types/navigation.types';
import { TerminalMatchNotice } from './TerminalMatchNotice';

export function ReportReadingsScreen({ route }: ScreenProps<'ReportReadings'>): ReactElement {
  const { job, snapshot, blockage, zoneConfirmation } = useReportRecords(
    route.params.installationId,
  );
  return (
    <Screen title="Readings and sky" subtitle={job.terminalSerial ?? undefined}>
      <TerminalMatchNotice job={job} />
      <Panes>
        {snapshot && (
          <ListGroup
            title={`Readings of ${formatDateTime(snapshot.reading.at)}`}
            footnote="While this terminal is connected, each PDF takes its latest readings."
          >
            {listReadingFacts(snapshot.reading).map(({ label, value }) => (
              <ListRow key={label} label={label} value={value} />
            ))}
          </ListGroup>
        )}
        {blockage && (
          <Section
            title="Blockage zones"
            footnote={
              zoneConfirmation
                ? VERIFIER_LABELS[zoneConfirmation.verifiedBy]
                : 'Saved on this phone only'
            }
          >
            <Card>
              <SkyChart sky={blockage} headingDeg={getMeasuredHeadingDeg(blockage)} />
            </Card>
          </Section>
        )}
      </Panes>
    </Screen>
  );
}
