import { createId } from '../../services/crypto.service';
import {
  reportSchema,
  type Report,
  type ReportDraft,
  type ReportText,
} from '../../types/report.types';
import { stageJobUpdate } from '../jobs/jobStore';
import { loadRecords } from '../records/recordSession';
import { createRecordStore, getRecord } from '../records/recordStore';
import { runTransaction, type Transaction } from '../records/transaction';

export const reportStore = createRecordStore({
  name: 'report',
  version: 1,
  schema: reportSchema,
  scope: 'job',
  listMediaKeys: ({ photoKeys, revisions }) => [
    ...photoKeys,
    ...revisions.map(({ pdfKey }) => pdfKey),
  ],
});

/** What a job's report holds before its first edit. */
const BLANK_REPORT: ReportDraft = {
  siteName: '',
  siteAddress: '',
  ticketNo: '',
  notes: '',
  photoKeys: [],
  photoDetailsByKey: {},
  pdfKey: null,
  status: 'draft',
  revisions: [],
};

export function getReport(installationId: string): ReportDraft {
  return getRecord(reportStore, installationId) ?? BLANK_REPORT;
}

/** The job's records must be loaded, or a stored report would be replaced by a blank one. */
export function stageReportUpdate(
  transaction: Transaction,
  installationId: string,
  getChanges: (report: Report) => Partial<Report> = () => ({}),
): Report {
  const report = transaction.getRecord(reportStore, installationId) ?? {
    ...BLANK_REPORT,
    id: createId(),
    installationId,
  };
  const updatedReport: Report = { ...report, status: 'draft', ...getChanges(report) };
  transaction.putRecord(reportStore, installationId, updatedReport);
  stageJobUpdate(transaction, installationId, {
    siteName: updatedReport.siteName.trim(),
    ticketNo: updatedReport.ticketNo.trim(),
  });
  return updatedReport;
}

export function updateReport(
  installationId: string,
  getChanges: (report: Report) => Partial<Report>,
): Promise<Report> {
  return runTransaction((transaction) =>
    stageReportUpdate(transaction, installationId, getChanges),
  );
}

export async function saveReportText(installationId: string, text: ReportText): Promise<void> {
  await updateReport(installationId, () => text);
}

/** Does nothing when the job was deleted, or the report has changed since that revision. */
export async function markRevisionUploaded(
  installationId: string,
  revisionId: string,
): Promise<void> {
  await loadRecords(reportStore, [installationId]);
  await runTransaction((transaction) => {
    const report = transaction.getRecord(reportStore, installationId);
    if (report?.status === 'generated' && report.revisions.at(-1)?.id === revisionId) {
      transaction.putRecord(reportStore, installationId, { ...report, status: 'uploaded' });
    }
  });
}
