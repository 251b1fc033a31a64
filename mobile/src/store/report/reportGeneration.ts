import { delay } from 'es-toolkit';
import { UserFacingError } from '../../domain/errors';
import { PAGE_LAYOUTS } from '../../domain/print/pageLayouts';
import { renderReportDocument } from '../../domain/report/document/reportDocument';
import { createReportFileName } from '../../domain/report/reportFileName';
import { getReportOutcome } from '../../domain/report/reportOutcome';
import { listPhotos } from '../../domain/report/reportPhotos';
import { reportTextSchema } from '../../domain/report/reportText';
import { createJobFingerprint } from '../../domain/report/revisionStatus';
import { createId } from '../../services/crypto.service';
import { PDF_MIME, printPdf } from '../../services/media/pdf.service';
import { createTaskQueue } from '../../services/scheduling/taskQueue.service';
import type { ReportPhoto } from '../../types/report.types';
import type { PrintedPhoto, ReportContent } from '../../types/reportContent.types';
import { useAccountStore } from '../account/accountStore';
import { requireJob, stageJobUpdate } from '../jobs/jobStore';
import { createMediaKey, readMedia } from '../media/mediaQueueStore';
import { saveMediaWithRecords } from '../media/mediaTransaction';
import { selectLiveReading, useLinkStore } from '../terminal/linkStore';
import { getPaperSize } from './paperSizeStore';
import { waitForPhotoImports } from './photoImportStore';
import { getReportRecords } from './reportRecords';
import { stageReportUpdate } from './reportStore';
import { refreshTerminalSnapshot } from './terminalSnapshotStore';

const HANDOVER_WAIT_MS = 2000;

// Keeps revision numbers unique when the page is reopened while a PDF is printing.
const enqueueGeneration = createTaskQueue();

/** SINR dips for a moment at each handover, which must not be frozen into a report as Offline. */
async function waitForSinrDip(): Promise<void> {
  if (selectLiveReading(useLinkStore.getState())?.offlineReason === 'lowSinr') {
    await delay(HANDOVER_WAIT_MS);
  }
}

async function readPhoto(photo: ReportPhoto, index: number): Promise<PrintedPhoto> {
  const bytes = await readMedia(photo.key);
  if (!bytes) {
    throw new UserFacingError(
      `Photo ${index + 1} is no longer on this phone. Retake or remove it.`,
    );
  }
  return { ...photo, bytes };
}

async function collectContent(installationId: string): Promise<ReportContent> {
  await waitForPhotoImports();
  await waitForSinrDip();
  await refreshTerminalSnapshot(installationId);
  const records = getReportRecords(requireJob(installationId));
  reportTextSchema.parse(records.report);
  return {
    ...records,
    installerEmail: useAccountStore.getState().user?.email ?? '',
    paperSize: getPaperSize(),
    revisionNumber: records.report.revisions.length + 1,
    generatedAt: Date.now(),
    photos: await Promise.all(listPhotos(records.report).map(readPhoto)),
  };
}

function saveRevision(content: ReportContent, pdfKey: string, bytes: Uint8Array): Promise<void> {
  const { job, report: printedReport, revisionNumber, snapshot, generatedAt } = content;
  const revision = {
    id: createId(),
    number: revisionNumber,
    pdfKey,
    fileName: createReportFileName(printedReport.siteName, revisionNumber),
    sizeBytes: bytes.length,
    terminalSerial: job.terminalSerial ?? '',
    secondSerial: job.secondSerial,
    outcome: getReportOutcome(job),
    reading: snapshot?.reading ?? null,
    jobFingerprint: createJobFingerprint(content),
    generatedAt,
  };
  return saveMediaWithRecords({ key: pdfKey, mime: PDF_MIME, bytes }, (transaction) => {
    stageReportUpdate(transaction, job.id, (report) => ({
      pdfKey,
      revisions: [...report.revisions, revision],
      // An edit made while the PDF was printing is not in it.
      status: report === printedReport ? 'generated' : 'draft',
    }));
    const isSameSetup = requireJob(job.id).setupRevision === job.setupRevision;
    if (revision.outcome === 'commissioned' && isSameSetup) {
      stageJobUpdate(transaction, job.id, {}, ['reportGenerated']);
    }
  });
}

/** Prints the job's saved records as a new revision. It needs neither internet nor terminal. */
export function generateReport(installationId: string): Promise<void> {
  return enqueueGeneration(async () => {
    const pdfKey = createMediaKey('reports', 'pdf');
    const content = await collectContent(installationId);
    const bytes = await printPdf(renderReportDocument(content), PAGE_LAYOUTS[content.paperSize]);
    await saveRevision(content, pdfKey, bytes);
  });
}
