import type { ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { Sheet } from '../../components/base/Sheet';
import { formatDateTime, formatUtcOffset } from '../../domain/format/dates';
import { formatCount } from '../../domain/format/units';
import { CHANNEL_FORMATS } from '../../domain/logs/logCharts';
import { listOmissions } from '../../domain/logs/logLabels';
import { LOG_CHANNELS, type LogFile } from '../../types/log.types';
import type { LogAnalysis } from '../../types/logAnalysis.types';

interface LogDetailsSheetProps {
  analysis: LogAnalysis;
  log: LogFile | undefined;
  onClose: () => void;
}

export function LogDetailsSheet({ analysis, log, onClose }: LogDetailsSheetProps): ReactElement {
  const { range, table, handoverTimesMs } = analysis;
  const omissions = log ? listOmissions(log) : [];
  const zoneNote = `Times are shown in ${formatUtcOffset(range.startMs)}, this phone’s zone.`;
  return (
    <Sheet title="About this log" onClose={onClose}>
      {omissions.length > 0 && (
        <Banner tone="caution" title="Not everything was read" message={omissions.join('\n\n')} />
      )}
      <ListGroup
        footnote={log ? `${zoneNote} A logged time with no zone is read as UTC.` : zoneNote}
      >
        <ListRow label="From" value={formatDateTime(range.startMs)} />
        <ListRow label="To" value={formatDateTime(range.endMs)} />
        <ListRow label="Length" value={formatCount(table.timesMs.length, 'row')} />
        {table.channels.satelliteId && (
          <ListRow label="Handovers" value={String(handoverTimesMs.length)} />
        )}
      </ListGroup>
      {log && (
        <ListGroup title="Columns read">
          {LOG_CHANNELS.map((channel) => (
            <ListRow
              key={channel}
              label={CHANNEL_FORMATS[channel].label}
              value={log.headings[channel] ?? 'None'}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
