import type { PdfViewProps } from '@boresight/mobile/src/types/ports.types';
import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, type CSSProperties, type ReactNode } from 'react';
import { DEV_API_PATHS } from '../devApi';
import { browserFiles } from './browserFiles';

const RENDER_SCALE = 2;

/** pdf.js is an ES module with a worker, so the dev server serves it outside the bundle. */
async function loadPdfJs(): Promise<typeof PdfJs> {
  const moduleUrl = `${DEV_API_PATHS.pdfReader}/pdf.min.mjs`;
  const pdfJs: typeof PdfJs = await import(/* @metro-ignore */ moduleUrl);
  pdfJs.GlobalWorkerOptions.workerSrc = `${DEV_API_PATHS.pdfReader}/pdf.worker.min.mjs`;
  return pdfJs;
}

async function renderPage(page: PdfJs.PDFPageProxy, pageCount: number): Promise<HTMLElement> {
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
    role: 'img',
    ariaLabel: `Page ${page.pageNumber} of ${pageCount}`,
  });
  canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 8px';
  const canvasContext = canvas.getContext('2d') as CanvasRenderingContext2D;
  await page.render({ canvasContext, viewport }).promise;
  return canvas;
}

async function renderPages(uri: string, container: Element, signal: AbortSignal): Promise<void> {
  const [pdfJs, data] = await Promise.all([loadPdfJs(), browserFiles.readBytes(uri)]);
  const pdf = await pdfJs.getDocument({ data }).promise;
  try {
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const canvas = await renderPage(await pdf.getPage(pageNumber), pdf.numPages);
      signal.throwIfAborted();
      container.append(canvas);
    }
  } finally {
    await pdf.destroy();
  }
}

export function BrowserPdfView({ uri, onError }: PdfViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const controller = new AbortController();
    if (containerRef.current) {
      renderPages(uri, containerRef.current, controller.signal).catch(() => {
        if (!controller.signal.aborted) {
          reportError();
        }
      });
    }
    return () => controller.abort();
  }, [uri]);

  return (
    <div key={uri} ref={containerRef} role="document" aria-label="PDF" tabIndex={0} style={style} />
  );
}

const style: CSSProperties = { flex: '1 1 0', minHeight: 0, overflowY: 'auto' };
