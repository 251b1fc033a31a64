import type { ReactElement } from 'react';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { FINDING_ICONS } from '../../components/logs/FindingCard';
import { summarizeOmissions } from '../../domain/logs/logLabels';
import type { LogFile } from '../../types/log.types';
import type { LogFinding } from '../../types/logAnalysis.types';

interface LogNoticesProps {
  findings: readonly LogFinding[];
  log: LogFile | undefined;
  onOpenFindings: () => void;
  onOpenDetails: () => void;
}

/** The most severe finding, and what the import left out. */
export function LogNotices(props: LogNoticesProps): ReactElement | null {
  const { findings, log, onOpenFindings, onOpenDetails } = props;
  const [finding] = findings;
  const omissions = log ? summarizeOmissions(log) : '';
  if (!finding && omissions === '') {
    return null;
  }
  return (
    <ListGroup>
      {finding && (
        <ListRow
          icon={FINDING_ICONS[finding.kind]}
          tone={finding.tone}
          label={finding.title}
          onPress={onOpenFindings}
        />
      )}
      {omissions !== '' && (
        <ListRow icon="alert-triangle" tone="caution" label={omissions} onPress={onOpenDetails} />
      )}
    </ListGroup>
  );
}
