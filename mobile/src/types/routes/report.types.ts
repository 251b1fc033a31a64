import type { JobParam } from './jobs.types';

export type ReportParams = {
  Report: JobParam;
  PdfViewer: { title: string; uri: string; fileName: string };
};
