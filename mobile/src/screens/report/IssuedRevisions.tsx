import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Banner } from '../../components/base/Banner';
import { Button, ButtonRow } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { IconTile } from '../../components/base/Icon';
import { Column, Row } from '../../components/base/Layout';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { formatDateTime } from '../../domain/format/dates';
import { formatByteSize } from '../../domain/format/units';
import { OUTCOME_APPEARANCES } from '../../domain/report/reportOutcome';
import { describeSerialMismatch } from '../../domain/report/revisionStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getMediaUrl } from '../../store/media/mediaQueueStore';
import type { Installation } from '../../types/job.types';
import type { ReportRevision } from '../../types/report.types';

function useRevisionViewer(): (revision: ReportRevision) => void {
  const navigation = useAppNavigation();
  const [viewRevision] = useAsyncAction(async ({ number, pdfKey, fileName }: ReportRevision) => {
    const uri = await getMediaUrl(pdfKey);
    navigation.navigate('PdfViewer', { title: `Report, revision ${number}`, uri, fileName });
  }, 'Could not open the PDF');
  return viewRevision;
}

interface LatestRevisionCardProps {
  job: Installation;
  revision: ReportRevision;
  isCurrent: boolean;
}

export function LatestRevisionCard({
  job,
  revision,
  isCurrent,
}: LatestRevisionCardProps): ReactElement {
  const navigation = useAppNavigation();
  const viewRevision = useRevisionViewer();
  const installationId = job.id;
  const serialMismatch = describeSerialMismatch(revision, job);
  const tone = isCurrent ? 'good' : 'caution';
  return (
    <Card edgeTone={tone}>
      <Row>
        <IconTile name={isCurrent ? 'file-text' : 'alert-triangle'} tone={tone} size={44} />
        <Column gap="x1" isFlexible>
          <AppText role="heading" variant="heading" aria-live="polite">
            Revision {revision.number} is {isCurrent ? 'ready' : 'out of date'}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDateTime(revision.generatedAt)} · {formatByteSize(revision.sizeBytes)}
          </AppText>
        </Column>
      </Row>
      {serialMismatch !== null && <Banner tone="fault" message={serialMismatch} />}
      <ButtonRow>
        <Button
          label="View PDF"
          icon="eye"
          variant="secondary"
          isFlexible
          onPress={() => viewRevision(revision)}
        />
        <Button
          label="Share"
          icon="share-2"
          variant="secondary"
          isFlexible
          onPress={() =>
            navigation.navigate('ShareReport', { installationId, revisionId: revision.id })
          }
        />
      </ButtonRow>
      <Button
        label="Register warranty"
        icon="award"
        variant="secondary"
        onPress={() => navigation.navigate('WarrantyForm', { installationId })}
      />
    </Card>
  );
}

interface EarlierRevisionsProps {
  job: Installation;
  revisions: readonly ReportRevision[];
}

export function EarlierRevisions({ job, revisions }: EarlierRevisionsProps): ReactElement | null {
  const viewRevision = useRevisionViewer();
  if (revisions.length === 0) {
    return null;
  }
  return (
    <ListGroup title="Earlier PDFs">
      {[...revisions].reverse().map((revision) => {
        const serialMismatch = describeSerialMismatch(revision, job);
        return (
          <ListRow
            key={revision.id}
            label={`Revision ${revision.number}, ${formatDateTime(revision.generatedAt)}`}
            hint={serialMismatch ?? OUTCOME_APPEARANCES[revision.outcome].label}
            icon={serialMismatch === null ? 'file-text' : 'alert-triangle'}
            tone={serialMismatch === null ? 'neutral' : 'caution'}
            onPress={() => viewRevision(revision)}
          />
        );
      })}
    </ListGroup>
  );
}
