import { OVERVIEW_SCENES } from '@boresight/mobile/src/constants/drawings/scenes/overviewScenes';
import { html, type SafeHtml } from '@boresight/mobile/src/domain/print/html';
import {
  renderMasthead,
  renderPrintDocument,
} from '@boresight/mobile/src/domain/print/printDocument';
import type { PageLayout } from '@boresight/mobile/src/types/ports.types';
import type { Browser } from '@playwright/test';
import { kebabCase } from 'es-toolkit';
import { printHtmlToPdf } from '../server/chromium';
import { listGuideChapters, renderFigure, type Chapter } from './guideChapters';
import { MANUAL_STYLES } from './manualStyles';
import { listTroubleshootingChapters } from './troubleshootingChapters';

const TITLE = 'Boresight installer’s manual';

/** A5, which is legible at the width of a phone. */
const LAYOUT: PageLayout = { widthPt: 420, heightPt: 595, marginPt: 30 };

function renderCover(): SafeHtml {
  return html`<div class="cover">
    ${renderMasthead('Satellite terminals')}
    <h1>Installer’s manual</h1>
    <p class="subtitle secondary">
      Prepare, position and commission a terminal, and find the cause when it does not work.
    </p>
    ${renderFigure(OVERVIEW_SCENES.satelliteLink)}
    <p class="secondary">
      The drawings show typical equipment and are not to scale. Distances, loads and torques depend
      on the model: take them from its maker’s manual.
    </p>
  </div>`;
}

function renderManual(chapters: Chapter[], pageNumbers: number[]): string {
  const contentsRows = chapters.map(
    ({ title }, index) =>
      html`<a href="#${kebabCase(title)}"
        >${title}<span class="reference">${pageNumbers[index]}</span></a
      >`,
  );
  const sections = chapters.map(
    ({ title, body }) =>
      html`<section>
        <h2 id="${kebabCase(title)}">${title}</h2>
        ${body}
      </section>`,
  );
  return renderPrintDocument({
    title: TITLE,
    footerText: TITLE,
    layout: LAYOUT,
    styles: MANUAL_STYLES,
    body: html`${renderCover()}
      <section class="contents">
        <h2>Contents</h2>
        ${contentsRows}
      </section>
      ${sections}`,
  });
}

async function readChapterPageNumbers(pdf: Buffer, chapters: Chapter[]): Promise<number[]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument(new Uint8Array(pdf)).promise;
  return Promise.all(
    chapters.map(async ({ title }) => {
      const destination = await document.getDestination(kebabCase(title));
      return (await document.getPageIndex(destination?.[0])) + 1;
    }),
  );
}

/** Prints twice, because Chromium cannot print the page number of a link's target. */
export async function printManual(browser: Browser): Promise<Buffer> {
  const chapters = [...listGuideChapters(), ...listTroubleshootingChapters()];
  const draft = await printHtmlToPdf(browser, renderManual(chapters, []), LAYOUT);
  const pageNumbers = await readChapterPageNumbers(draft, chapters);
  return printHtmlToPdf(browser, renderManual(chapters, pageNumbers), LAYOUT);
}
