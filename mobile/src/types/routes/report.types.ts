import type { PhotoSubject, Signer } from '../report.types';
import type { JobParam } from './jobs.types';

export type ReportParams = {
  Report: JobParam;
  ReportPhotos: JobParam;
  ReportPhoto: JobParam & { photoId: string };
  ReportCamera: JobParam & { subject: PhotoSubject | null; replacedId: string | null };
  ReportReadings: JobParam;
  ServiceTest: JobParam;
  Signature: JobParam & { signer: Signer };
  PdfViewer: { title: string; uri: string; fileName: string };
};
