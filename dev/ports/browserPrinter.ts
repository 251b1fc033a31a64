import type { PdfPrinter } from '@boresight/mobile/src/types/ports.types';
import { DEV_API_PATHS, fetchDevApi, type PrintRequest } from '../devApi';
import { browserFiles } from './browserFiles';

export const browserPrinter: PdfPrinter = {
  async printToFile(html, layout) {
    const request: PrintRequest = { html, layout };
    const response = await fetchDevApi(DEV_API_PATHS.print, request);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return browserFiles.writeCacheFile(`${crypto.randomUUID()}.pdf`, bytes, 'application/pdf');
  },
};
