import { createPhotoFile } from '../support/photoFixtures';
import { expect, test } from './support/fixtures';
import { prepareJob } from './support/jobFlow';
import { getButton, getField, getRow, getVisibleText } from './support/screenControls';
import {
  declareRestClear,
  EAST_WALL,
  getSkyChart,
  startHandleDrag,
  startSurvey,
  typeSector,
} from './support/skyFlow';

async function selectEastWall(page) {
  const { width } = await getSkyChart(page).boundingBox();
  await getSkyChart(page).click({ position: { x: width * 0.75, y: width / 2 } });
}

test.beforeEach(async ({ app, page }) => {
  await app.launchSignedIn();
  await getRow(page, 'Sky surveys').click();
  await startSurvey(page);
  await typeSector(page, EAST_WALL);
});

test('the better of two spots is carried into a job through Load Data', async ({ page }) => {
  await getButton(page, 'Done').click();
  await startSurvey(page);
  await typeSector(page, { azStartDeg: 310, azEndDeg: 50, elMaxDeg: 65 });
  await declareRestClear(page);
  await getButton(page, 'Rename spot').click();
  await getField(page, 'Name').fill('Garage roof');
  await getButton(page, 'Save').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Compare spots').click();
  await expect(getVisibleText(page, 'Best: Garage roof')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await prepareJob(page);
  await getRow(page, 'Load Data').click();
  await getRow(page, 'Garage roof').click();
  await getButton(page, 'Continue').click();
  await expect(getSkyChart(page)).toHaveAccessibleName(/True north up.*310°–50°, up to 65°/);
});

test('the forecast follows a drag before its release, and the drag can be undone', async ({
  page,
}) => {
  await selectEastWall(page);
  await expect(getVisibleText(page, 'Poor spot')).toBeVisible();

  const moveHandle = await startHandleDrag(page, 'Sector top');
  await moveHandle(45, 0);
  await expect(page.getByRole('group', { name: '0.0% time blocked', exact: true })).toBeVisible();
  await page.mouse.up();
  await expect(getRow(page, /East.*No loss/)).toBeVisible();

  await getButton(page, 'Undo drag').click();
  await expect(getSkyChart(page)).toHaveAccessibleName(/45°–135°, up to 65°/);
});

test('the distance and the photo of a sector outlive a restart', async ({ app, page }) => {
  await getRow(page, /East.*a day/).click();
  await getField(page, 'Distance').fill('6');
  await app.pickFiles(await createPhotoFile('wall.jpg'), () =>
    getButton(page, 'Take a photo').click(),
  );
  await getButton(page, 'Remove photo').waitFor();

  await app.launch();
  await getRow(page, 'Sky surveys').click();
  await getRow(page, 'Spot 1').click();
  await expect(getRow(page, /East.*Raise the mount \d\.\d m/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Sector photo' })).toHaveJSProperty(
    'naturalWidth',
    400,
  );
});

test('dragging an edge past the other edge leaves a narrow sector', async ({ page }) => {
  await selectEastWall(page);
  const moveHandle = await startHandleDrag(page, 'Sector start');
  await moveHandle(-30, 220, 12);
  await page.mouse.up();
  await expect(getRow(page, '134°–135°, up to 65°')).toBeVisible();
});
