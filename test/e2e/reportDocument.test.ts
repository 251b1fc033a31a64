import { expect, test, type Browser } from '@playwright/test';
import { range } from 'es-toolkit';
import { printHtmlToPdf } from '../../dev/server/chromium';
import { PAGE_LAYOUTS } from '../../mobile/src/domain/print/pageLayouts';
import { renderReportDocument } from '../../mobile/src/domain/report/document/reportDocument';
import {
  readPdfImages,
  readPdfInfo,
  readPdfPages,
  readPdfText,
  readPdfWords,
} from '../support/pdfReader';
import { createJpeg } from '../support/photoFixtures';
import {
  buildReportContent,
  buildReportPhoto,
  buildServiceTest,
  buildSignature,
} from '../support/reportFixtures';

const FOOTER_PATTERN = /Boresight installation report · .* Page \d+ of \d+$/;
const PHOTO_SIZES = [
  [400, 300],
  [300, 400],
  [1600, 200],
  [100, 1600],
  [640, 360],
];

function printReport(browser: Browser, overrides = {}) {
  const content = buildReportContent(overrides);
  return printHtmlToPdf(browser, renderReportDocument(content), PAGE_LAYOUTS[content.paperSize]);
}

async function createPrintedPhoto(index: number, caption: string) {
  const [width, height] = PHOTO_SIZES[index % PHOTO_SIZES.length];
  const bytes = await createJpeg({ width, height, hue: index * 30 });
  return buildReportPhoto({ id: String(index), bytes, caption, widthPx: width, heightPx: height });
}

test('page one gives the outcome, and each value names its source', async ({ browser }) => {
  const [firstPage] = readPdfPages(await printReport(browser));
  expect(firstPage).toContain('Commissioned All 8 checks passed');
  expect(firstPage).toContain('Serial number UT12345678 Phone');
  expect(firstPage).toContain('Software 4.2.1 Terminal');
  expect(firstPage).toContain('Mount type Non-penetrating Keyboard');
});

test('what the terminal does not report is never printed as the terminal’s', async ({
  browser,
}) => {
  const { zoneConfirmation, ephemerisUpload } = buildReportContent();
  const text = readPdfText(
    await printReport(browser, {
      reading: { serviceRegistered: null },
      installerConfirmedIds: ['service'],
      zoneConfirmation: { ...zoneConfirmation, verifiedBy: 'installer' },
      ephemerisUpload: { ...ephemerisUpload, verifiedBy: 'installer' },
      serviceTest: buildServiceTest(120, () => ({ online: null })),
    }),
  );
  expect(text).toMatch(
    /Service Passed Not reported by the terminal Confirmed by the installer \d\d:\d\d:\d\d/,
  );
  expect(text).toContain('Zones (2) Confirmed by the installer Keyboard');
  expect(text).toContain('Loaded Confirmed by the installer Keyboard');
  expect(text).toContain('Service not reported');
  expect(text).not.toMatch(/Online|Offline/);
});

test('markup in any field prints as text', async ({ browser }) => {
  const fields = range(8).map((index) => `<i>${index}&lt;"'<!--`);
  const [siteName, siteAddress, ticketNo, notes, caption, name, company, signerName] = fields;
  const text = readPdfText(
    await printReport(browser, {
      report: { siteName: `</title>${siteName}`, siteAddress, ticketNo, notes },
      photos: [await createPrintedPhoto(0, caption)],
      installer: { name, company },
      signatures: { customer: buildSignature({ name: signerName }) },
    }),
  );
  expect(fields.filter((field) => !text.includes(field))).toEqual([]);
});

test('Polish, Arabic and Japanese text reads back', async ({ browser }) => {
  const lines = ['Zażółć gęślą jaźń', 'سطح', '屋上のアンテナ'];
  const text = readPdfText(await printReport(browser, { report: { notes: lines.join('\n') } }));
  expect(lines.filter((line) => !text.normalize('NFKC').includes(line))).toEqual([]);
});

for (const paperSize of ['a4', 'letter']) {
  test(`the longest input on ${paperSize} is not clipped, splits no photo and leaves no page blank`, async ({
    browser,
  }) => {
    const notes = `${'word '.repeat(3500)}${'\n'.repeat(300)}${'W'.repeat(400)}`;
    const pdf = await printReport(browser, {
      paperSize,
      report: {
        siteName: 'W'.repeat(80),
        siteAddress: 'W'.repeat(300),
        ticketNo: 'W'.repeat(60),
        notes,
      },
      photos: await Promise.all(
        range(12).map((index) => createPrintedPhoto(index, 'W'.repeat(160))),
      ),
      serviceTest: buildServiceTest(600),
      signatures: { customer: buildSignature() },
    });
    const { widthPt, marginPt } = PAGE_LAYOUTS[paperSize];
    const words = readPdfWords(pdf);

    expect(readPdfInfo(pdf).toLowerCase()).toContain(`(${paperSize})`);
    expect(words.filter(({ text }) => text === 'word')).toHaveLength(3500);
    expect(
      words.filter(({ left, right }) => left < marginPt - 1 || right > widthPt - marginPt + 1),
    ).toEqual([]);
    expect(readPdfImages(pdf)).toHaveLength(12);
    expect(readPdfPages(pdf).map((text) => text.replace(FOOTER_PATTERN, ''))).not.toContain('');
  });
}
