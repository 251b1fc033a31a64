import { create } from 'zustand';
import { createOutboxItem, requeueItem } from '../../domain/outbox/deliveryState';
import { RefusalError } from '../../domain/outbox/refusalError';
import { isShareActive } from '../../domain/outbox/shareState';
import { callCloud } from '../../services/cloud/cloud.service';
import { uploadReport } from '../../services/cloud/reportUpload.service';
import { createId } from '../../services/crypto.service';
import { reportShareSchema, type ReportShare } from '../../types/outbox.types';
import type { ReportRevision } from '../../types/report.types';
import { readMedia } from '../media/mediaQueueStore';
import type { DeliveryContext } from '../outbox/itemDelivery';
import { createRecordStore, listRecords } from '../records/recordStore';
import { runTransaction, type Transaction } from '../records/transaction';
import { markRevisionUploaded } from './reportStore';

// Not deleted with the job: a link stays revocable for as long as it opens.
export const reportShareStore = createRecordStore({
  name: 'reportShare',
  version: 1,
  schema: reportShareSchema,
  scope: 'account',
});

/** The uploaded fraction by share id. Undefined while an upload waits for its next attempt. */
export const useShareProgressStore = create<Record<string, number | undefined>>(() => ({}));

/** Does nothing when the revision already has an active share. */
export function queueReportShare(
  installationId: string,
  { id: revisionId, pdfKey, fileName }: Pick<ReportRevision, 'id' | 'pdfKey' | 'fileName'>,
): Promise<void> {
  return runTransaction((transaction) => {
    const nowMs = Date.now();
    const hasActiveShare = listRecords(reportShareStore).some(
      (share) => share.revisionId === revisionId && isShareActive(share, nowMs),
    );
    if (!hasActiveShare) {
      const item = createOutboxItem(createId(), nowMs);
      transaction.putRecord(reportShareStore, item.id, {
        ...item,
        installationId,
        revisionId,
        pdfKey,
        fileName,
        operation: 'share',
        link: null,
      });
    }
  });
}

/** An unfinished upload is revoked too: the server may have made a link whose reply was lost. */
function stageRevocation(transaction: Transaction, shareId: string): void {
  const share = transaction.getRecord(reportShareStore, shareId);
  if (share) {
    transaction.putRecord(reportShareStore, shareId, {
      ...requeueItem(share),
      operation: 'revoke',
    });
  }
}

export function queueShareRevocation(shareId: string): Promise<void> {
  return runTransaction((transaction) => stageRevocation(transaction, shareId));
}

/** Cancels the unfinished uploads of a job that `transaction` deletes. Its links stay open. */
export function stageShareCancellation(transaction: Transaction, installationId: string): void {
  listRecords(reportShareStore)
    .filter((share) => share.installationId === installationId && share.link === null)
    .forEach((share) => stageRevocation(transaction, share.id));
}

export async function sendReportShare(
  share: ReportShare,
  { userId, assertIsCurrent }: DeliveryContext,
): Promise<ReportShare | null> {
  const { id: reportId, fileName } = share;
  if (share.operation === 'revoke') {
    await callCloud('revokeReport', { userId, reportId });
    return null;
  }
  const bytes = await readMedia(share.pdfKey);
  if (!bytes) {
    throw new RefusalError('fileMissing');
  }

  function onProgress(fraction: number): void {
    assertIsCurrent();
    useShareProgressStore.setState({ [reportId]: fraction });
  }

  try {
    const link = await uploadReport({ userId, reportId, fileName, bytes, onProgress });
    await markRevisionUploaded(share.installationId, share.revisionId);
    return { ...share, link };
  } catch (error) {
    useShareProgressStore.setState({ [reportId]: undefined });
    throw error;
  }
}
