import { TimeoutError, withTimeout } from 'es-toolkit';
import { UserFacingError } from '../../domain/errors';
import type { PageLayout } from '../../types/ports.types';
import { getPorts } from '../ports.service';
import { shareBytesAsFile } from './fileSharing.service';

export const PDF_MIME = 'application/pdf';

const PRINT_TIMEOUT_MS = 60_000;
const PRINT_TIMEOUT_MESSAGE =
  'The phone took too long to build the PDF. Close other apps, then try again.';

/** The phone's printer can hang without an error, so the call has a timeout. */
export async function printPdf(markup: string, layout: PageLayout): Promise<Uint8Array> {
  const { printer, files } = getPorts();
  try {
    const uri = await withTimeout(() => printer.printToFile(markup, layout), PRINT_TIMEOUT_MS);
    return await files.readBytes(uri);
  } catch (error) {
    throw error instanceof TimeoutError ? new UserFacingError(PRINT_TIMEOUT_MESSAGE) : error;
  }
}

/** Shares a cache copy, because the recipient sees the name of the file on disk. */
export async function sharePdfFile(uri: string, fileName: string): Promise<void> {
  await shareBytesAsFile(fileName, await getPorts().files.readBytes(uri), PDF_MIME);
}
