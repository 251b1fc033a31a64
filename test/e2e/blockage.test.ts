import { startCommissioning } from './support/commissionFlow';
import { expect, test } from './support/fixtures';
import { openWizardPage, prepareJob } from './support/jobFlow';
import {
  getButton,
  getField,
  getRow,
  getVisibleText,
  openDockItem,
} from './support/screenControls';
import {
  completeBlockage,
  EAST_WALL,
  fillSector,
  getSkyChart,
  saveBlockage,
  surveyJobSky,
  typeSector,
} from './support/skyFlow';
import { connectTerminal } from './support/terminalFlow';

const WRAPPED_SECTOR = { azStartDeg: 350, azEndDeg: 20, elMaxDeg: 30 };

/** Whether the drawn obstruction covers a direction, read from the SVG's own geometry. */
function isDrawnAsBlocked(page, azimuthDeg, elevationDeg) {
  return getSkyChart(page).evaluate(
    (chart, [azimuthRad, radiusFraction]) => {
      const { cx, cy, r } = chart.querySelector('circle');
      const radius = r.baseVal.value * radiusFraction;
      const point = new DOMPoint(
        cx.baseVal.value + radius * Math.sin(azimuthRad),
        cy.baseVal.value - radius * Math.cos(azimuthRad),
      );
      return chart.querySelector('path[d*="A"]').isPointInFill(point);
    },
    [(azimuthDeg * Math.PI) / 180, 1 - elevationDeg / 90],
  );
}

async function commissionJob(app, sectors) {
  const { page } = app;
  await app.launchSignedIn();
  await connectTerminal(page);
  await prepareJob(page);
  await completeBlockage(page, { sectors });
  await openWizardPage(page, 'Ephemeris');
  await startCommissioning(app);
  await getButton(page, 'Continue to report').waitFor();
}

test('check 6: a saved sector across north is drawn wrapped, with blockedPct above 0', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await prepareJob(page);
  await surveyJobSky(page, {
    sectors: [WRAPPED_SECTOR],
    headingDeg: 90,
    isTransmissionProhibited: true,
  });
  await saveBlockage(page);
  await expect(getVisibleText(page, 'Not on the terminal')).toBeVisible();
  await expect(getVisibleText(page, 'UT12345678 · Commissioning')).toBeVisible();

  await getButton(page, 'Obstruction analysis').click();
  await expect(getVisibleText(page, '2.7% of sky blocked')).toBeVisible();
  await expect(getVisibleText(page, /^Prohibited$/)).toBeVisible();
  await expect(getSkyChart(page)).toHaveAccessibleName(/Antenna front up.*260°–290°/);
  expect(await isDrawnAsBlocked(page, 275, 20)).toBe(true);

  await page.getByRole('radio', { name: 'North view' }).click();
  expect(await isDrawnAsBlocked(page, 355, 20)).toBe(true);
  expect(await isDrawnAsBlocked(page, 15, 20)).toBe(true);
  expect(await isDrawnAsBlocked(page, 5, 35)).toBe(false);
  expect(await isDrawnAsBlocked(page, 180, 20)).toBe(false);
});

test('an unsaved draft outlives a restart and does not open Step 3', async ({ app, page }) => {
  await app.launchSignedIn();
  await prepareJob(page);
  await surveyJobSky(page, { sectors: [EAST_WALL], isTransmissionProhibited: true });
  await expect(page.getByRole('switch')).toBeChecked();

  await app.launch();
  await openDockItem(page, 'Installations');
  await getRow(page, 'Resume: Blockage settings').click();

  await expect(getSkyChart(page)).toHaveAccessibleName(/45°–135°, up to 65°/);
  await expect(page.getByRole('switch')).toBeChecked();
  await expect(getVisibleText(page, 'UT12345678 · Positioning')).toBeVisible();
});

test('with the camera and location denied, the sector and the position are typed', async ({
  app,
  page,
}) => {
  await app.setDevice({ cameraPermission: 'denied', locationPermission: 'denied' });
  await app.launchSignedIn();
  await prepareJob(page);
  await expect(getButton(page, 'Measure with the phone')).toBeHidden();
  await getButton(page, 'Continue').click();
  await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();

  await getButton(page, 'Type a sector').click();
  await fillSector(page, { azStartDeg: 400, azEndDeg: 'east', elMaxDeg: 95 });
  await getButton(page, 'Add sector').click();
  await expect(page.getByRole('alert')).toHaveText([/0 to 360/, /Enter a number/, /0 to 90/]);
  await fillSector(page, { ...EAST_WALL, elMaxDeg: '64,5' });
  await getButton(page, 'Add sector').click();
  await expect(getVisibleText(page, 'No forecast')).toBeVisible();

  await getButton(page, 'Set position').click();
  await expect(getButton(page, 'Use the phone’s position')).toBeHidden();
  await getField(page, 'Latitude').fill('-33,9');
  await getField(page, 'Longitude').fill('18.4');
  await getButton(page, 'Save position').click();
  await expect(getVisibleText(page, 'Poor spot')).toBeVisible();
  await expect(getSkyChart(page)).toHaveAccessibleName(/45°–135°, up to 64.5°/);
});

test('values loaded from another job stay unchecked until they are confirmed', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await prepareJob(page);
  await getField(page, 'Mount height').fill('4,2');
  await completeBlockage(page, { sectors: [EAST_WALL], headingDeg: 120 });
  await getButton(page, 'Back').click();

  await prepareJob(page);
  await getRow(page, 'Load Data').click();
  await getRow(page, 'Earlier job').click();
  await expect(getField(page, 'Mount height')).toHaveValue('4.2');
  await expect(getField(page, 'Heading')).toHaveValue('120');
  await expect(getVisibleText(page, 'Unchecked for this site')).toBeVisible();

  await openWizardPage(page, 'Blockage settings');
  await getButton(page, 'Save').click();
  await getButton(page, 'Confirm and save').click();
  await expect(getVisibleText(page, 'Saved on this phone')).toBeVisible();
  await expect(getVisibleText(page, 'Unchecked for this site')).toBeHidden();
});

test('changing confirmed zones returns the job to commissioning after a question', async ({
  app,
  page,
}) => {
  await commissionJob(app, []);
  await openWizardPage(page, 'Blockage settings');
  await expect(getVisibleText(page, 'Confirmed by the terminal')).toBeVisible();

  await typeSector(page, WRAPPED_SECTOR);
  await getButton(page, 'Save').click();
  await getButton(page, 'Change and commission again').click();

  await expect(getVisibleText(page, 'UT12345678 · Commissioning')).toBeVisible();
  await expect(getVisibleText(page, 'Not on the terminal')).toBeVisible();
});

test('Load Data reads the zones and the heading from the terminal', async ({
  app,
  page,
  terminal,
}) => {
  terminal.setControls({ yawDeg: 77 });
  await commissionJob(app, [WRAPPED_SECTOR]);
  await getButton(page, 'Back').click();
  await prepareJob(page);

  await getRow(page, 'Load Data').click();
  await getRow(page, 'Connected terminal').click();

  await expect(getField(page, 'Heading')).toHaveValue('77');
  await getButton(page, 'Continue').click();
  await expect(getSkyChart(page)).toHaveAccessibleName(/350°–20°, up to 30°/);
});
