import { range } from 'es-toolkit';
import {
  drawSignature,
  generateReport,
  launchToReport,
  pickPhotos,
} from '../../e2e/support/reportFlow';
import { expectScreen } from '../../e2e/support/screenControls';
import { createPhotoFile } from '../../support/photoFixtures';
import { injectPortFault, fillFields, pressButtons, restorePorts } from '../support/actions';
import type { ScreenState } from '../support/scenario';

function createPhotoFiles(count: number) {
  return Promise.all(
    range(count).map((index) => createPhotoFile(`${index}.jpg`, { hue: index * 70 })),
  );
}

export const REPORT_STATES: ScreenState[] = [
  { id: 'Report.empty', reach: ({ app }) => launchToReport(app), expectedText: 'Before you leave' },
  {
    id: 'ReportReadings.full',
    reach: ({ page }) => pressButtons(page, 'Readings and sky'),
    expectedText: 'Blockage zones',
  },
  {
    id: 'ReportPhotos.empty',
    reach: ({ page }) => pressButtons(page, 'Back', 'Photos'),
    expectedText: 'Suggested subjects',
  },
  {
    id: 'ReportCamera.denied',
    reach: async ({ app, page }) => {
      await app.setDevice({ cameraPermission: 'denied' });
      await pressButtons(page, 'Take photos');
    },
    expectedText: 'Camera access is off',
  },
  {
    id: 'ReportCamera.subjectSheet',
    reach: async ({ app, page }) => {
      await pressButtons(page, 'Back');
      await app.setDevice({ cameraPermission: 'granted' });
      await pressButtons(page, 'Take photos');
      await expectScreen(page, 'Camera');
      await page.getByRole('button').nth(1).click();
    },
    expectedText: 'What does it show?',
  },
  {
    id: 'ReportCamera.ready',
    reach: ({ page }) => pressButtons(page, 'Close'),
    expectedText: '0 of 12 taken',
  },
  {
    id: 'ReportPhotos.loading',
    reach: async ({ app, page }) => {
      await pressButtons(page, 'Back');
      await injectPortFault(page, 'mediaStore', 'put', 'hang');
      await pickPhotos(app, await createPhotoFiles(3));
    },
    expectedText: 'Adding photo 1 of 3',
    isTransient: true,
  },
  {
    id: 'ReportPhotos.full',
    reach: ({ page }) => restorePorts(page),
    expectedText: '3 of 12 photos',
  },
  {
    id: 'ReportPhoto.full',
    reach: ({ page }) => pressButtons(page, 'Photo 1'),
    expectedText: 'Photo 1 of 3',
  },
  {
    id: 'ServiceTest.empty',
    reach: ({ page }) => pressButtons(page, 'Done', 'Back', 'Service test'),
    expectedText: 'Show that the service holds',
  },
  {
    id: 'ServiceTest.running',
    reach: async ({ page }) => {
      await pressButtons(page, 'Start test');
      await page.getByRole('img', { name: 'Chart' }).waitFor();
    },
    expectedText: 'Stop test',
  },
  {
    id: 'ServiceTest.finished',
    reach: ({ page }) => pressButtons(page, 'Stop test'),
    expectedText: 'Remove from report',
  },
  {
    id: 'Signature.empty',
    reach: ({ page }) => pressButtons(page, 'Back', 'Customer signature'),
    expectedText: 'Sign with your finger',
  },
  {
    id: 'Signature.signed',
    reach: async ({ page }) => {
      await fillFields(page, { Name: 'Test Customer' });
      await page.getByRole('img', { name: 'Signature pad' }).scrollIntoViewIfNeeded();
      await drawSignature(page);
    },
    expectedText: 'Save signature',
  },
  {
    id: 'Report.error',
    reach: async ({ page }) => {
      await pressButtons(page, 'Save signature');
      await fillFields(page, {
        'Site name': 'Harbour office, north pier',
        'Ticket number': 'WO-20417',
      });
      await injectPortFault(page, 'printer', 'printToFile', 'reject');
      await pressButtons(page, 'Generate PDF');
    },
    expectedText: 'Could not generate the PDF',
  },
  {
    id: 'Report.generated',
    reach: async ({ page }) => {
      await restorePorts(page);
      await pressButtons(page, 'Close');
      await generateReport(page);
    },
    expectedText: 'Revision 1 is ready',
  },
  {
    id: 'PdfViewer.report',
    reach: async ({ page }) => {
      await pressButtons(page, 'View PDF');
      await page.getByRole('img', { name: 'Page 1 of' }).waitFor();
    },
    expectedText: 'Report, revision 1',
  },
  {
    id: 'ShareReport.pending',
    reach: async ({ app, page }) => {
      await app.setDevice({ internet: 'offline' });
      await pressButtons(page, 'Back', 'Share');
    },
    expectedText: /^Pending$/,
  },
  {
    id: 'ShareReport.link',
    reach: ({ app }) => app.setDevice({ internet: 'online' }),
    expectedText: 'Copy link',
  },
  {
    id: 'ShareReport.revoked',
    reach: ({ page }) => pressButtons(page, 'Revoke', 'Revoke link'),
    expectedText: 'This PDF is on this phone only',
  },
  {
    id: 'WarrantyForm.fromJob',
    reach: ({ page }) => pressButtons(page, 'Back', 'Register warranty'),
    expectedText: 'Customer company',
  },
];
