import {
  CLOUD_LIMITS,
  countReportParts,
  getReportPartRange,
  type ReportLink,
} from '@boresight/shared/cloudApi';
import { Base64 } from 'js-base64';
import { RefusalError } from '../../domain/outbox/refusalError';
import { computeSha256Hex } from '../crypto.service';
import { callCloud } from './cloud.service';

interface ReportUpload {
  userId: string;
  reportId: string;
  fileName: string;
  bytes: Uint8Array;
  /** Called before each request after the first. If it throws, the upload stops. */
  onProgress(fraction: number): void;
}

/** Sends only the parts that the server lacks, so a second call resumes the first. */
export async function uploadReport({
  fileName,
  bytes,
  onProgress,
  ...reference
}: ReportUpload): Promise<ReportLink> {
  const sizeBytes = bytes.length;
  if (sizeBytes > CLOUD_LIMITS.reportBytes) {
    throw new RefusalError('fileTooLarge');
  }
  const file = { fileName, sizeBytes, sha256: await computeSha256Hex(bytes) };
  const { missingPartIndexes } = await callCloud('startReportUpload', { ...reference, ...file });

  const partCount = countReportParts(sizeBytes);
  let storedPartCount = partCount - missingPartIndexes.length;
  onProgress(storedPartCount / partCount);
  for (const partIndex of missingPartIndexes) {
    const partBytes = bytes.subarray(...getReportPartRange(sizeBytes, partIndex));
    const base64 = Base64.fromUint8Array(partBytes);
    await callCloud('uploadReportPart', { ...reference, partIndex, base64 });
    storedPartCount += 1;
    onProgress(storedPartCount / partCount);
  }
  return callCloud('shareReport', reference);
}
