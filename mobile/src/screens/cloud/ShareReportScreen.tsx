import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { Screen } from '../../components/base/Screen';
import { formatByteSize } from '../../domain/format/units';
import { isShareActive } from '../../domain/outbox/shareState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRecord, useRecordList } from '../../hooks/useRecords';
import { sharePdfFile } from '../../services/media/pdf.service';
import { getPorts } from '../../services/ports.service';
import { getMediaUrl } from '../../store/media/mediaQueueStore';
import { queueReportShare, reportShareStore } from '../../store/report/reportShareStore';
import { reportStore } from '../../store/report/reportStore';
import type { ScreenProps } from '../../types/navigation.types';
import type { ReportRevision } from '../../types/report.types';
import { SessionExpiredBanner } from '../common/SessionExpiredBanner';
import { ShareCard } from './ShareCard';

function useRevision(installationId: string, revisionId: string): ReportRevision {
  const report = useRecord(reportStore, installationId);
  const revision = report?.revisions.find(({ id }) => id === revisionId);
  if (!revision) {
    throw new Error(`installationId ${installationId} has no revisionId ${revisionId}`);
  }
  return revision;
}

export function ShareReportScreen({ route }: ScreenProps<'ShareReport'>): ReactElement {
  const { installationId, revisionId } = route.params;
  const revision = useRevision(installationId, revisionId);
  const nowMs = useCurrentTime(60_000);
  const shares = useRecordList(reportShareStore).filter((item) => item.revisionId === revisionId);
  const activeShare = shares.find((item) => isShareActive(item, nowMs));
  const shownShare = activeShare ?? shares[0];
  const linkUrl = activeShare?.link?.url;

  const [createLink, isQueuing] = useAsyncAction(
    () => queueReportShare(installationId, revision),
    'Could not queue the upload',
  );
  const [shareLink] = useAsyncAction(
    (url: string) => getPorts().system.shareText(url),
    'Could not share the link',
  );
  const [shareFile, isSharingFile] = useAsyncAction(
    async () => sharePdfFile(await getMediaUrl(revision.pdfKey), revision.fileName),
    'Could not share the file',
  );

  const createLinkOnMount = useEffectEvent(createLink);
  useEffect(() => void createLinkOnMount(), []);

  return (
    <Screen
      title="Share report"
      isSingleColumn
      subtitle={`Revision ${revision.number} · ${formatByteSize(revision.sizeBytes)}`}
      footer={
        activeShare || isQueuing ? (
          <Button
            label="Share link"
            icon="share-2"
            isDisabled={linkUrl === undefined}
            onPress={() => linkUrl && shareLink(linkUrl)}
          />
        ) : (
          <Button label="Create a new link" icon="link" onPress={createLink} />
        )
      }
    >
      <SessionExpiredBanner />
      {shownShare && <ShareCard share={shownShare} nowMs={nowMs} />}
      {!shownShare && !isQueuing && (
        <EmptyState icon="lock" title="No link" hint="This PDF is on this phone only." />
      )}
      <ListGroup title="Without a link">
        <ListRow
          label="Send the PDF file"
          hint="To another app or a nearby device. Needs no internet."
          icon="file-text"
          isDisabled={isSharingFile}
          onPress={shareFile}
        />
      </ListGroup>
    </Screen>
  );
}
