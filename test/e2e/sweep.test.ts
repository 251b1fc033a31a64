import { range } from 'es-toolkit';
import { INITIAL_AIM } from '../../dev/sky/aimStore';
import { getDrawnSkyline } from '../../dev/sky/drawnSkyline';
import { coversDegree } from '../../mobile/src/domain/sky/azimuthRanges';
import { expect, test } from './support/fixtures';
import { openWizardPage, prepareJob } from './support/jobFlow';
import { expectScreen, getButton, getField, getVisibleText } from './support/screenControls';
import { readStoredRecords } from './support/storedRecords';

const TOLERANCE_DEG = 2;
const KEY_INTERVAL_MS = 50;
const SETTLING_TIME_MS = 1500;
const DRAWN_SKYLINE = getDrawnSkyline();

async function openSweep(app, deviceSettings) {
  await app.page.clock.install();
  await app.setDevice(deviceSettings);
  await app.launchSignedIn();
  await prepareJob(app.page);
  await openWizardPage(app.page, 'Obstruction scan');
  await getButton(app.page, 'Sweep the sky').click();
  await expect(getButton(app.page, 'Hold to trace')).toBeVisible();
  // From here the sensor emits only while the test advances the clock.
  await app.page.clock.pauseAt(Date.now() + 60_000);
}

/** Each key press turns the simulated phone by one degree. */
async function pressAimKeys(page, keys: string[]) {
  await page.evaluate(
    ({ keys, intervalMs }) => {
      keys.forEach((key, index) => {
        setTimeout(
          () => window.dispatchEvent(new KeyboardEvent('keydown', { key })),
          index * intervalMs,
        );
      });
    },
    { keys, intervalMs: KEY_INTERVAL_MS },
  );
  await page.clock.runFor(keys.length * KEY_INTERVAL_MS + SETTLING_TIME_MS);
}

const repeatKey = (key: string, count: number) => range(Math.max(count, 0)).map(() => key);

function listTracingKeys() {
  let elevationDeg = INITIAL_AIM.elevationDeg;
  return range(1, 362).flatMap((degree) => {
    const riseDeg = Math.round(DRAWN_SKYLINE[degree % 360]) - elevationDeg;
    elevationDeg += riseDeg;
    return [...repeatKey('ArrowDown', -riseDeg), 'ArrowRight', ...repeatKey('ArrowUp', riseDeg)];
  });
}

/** Azimuths at which `skyline` lies outside a band of the tolerance around `reference`. */
function listDeviations(skyline, reference) {
  return range(360).filter((degree) => {
    const nearby = range(-TOLERANCE_DEG, TOLERANCE_DEG + 1).map((offset) =>
      reference.at((degree + offset) % 360),
    );
    return (
      skyline[degree] < Math.min(...nearby) - TOLERANCE_DEG ||
      skyline[degree] > Math.max(...nearby) + TOLERANCE_DEG
    );
  });
}

async function finishSweep(page) {
  await page.clock.resume();
  await getButton(page, 'Done').click();
  await expectScreen(page, 'Obstruction scan');
  const [draft] = await readStoredRecords(page, 'blockageDraft');
  return draft;
}

async function markObstruction(page) {
  await page.getByRole('radio', { name: 'Mark edges' }).click();
  await pressAimKeys(page, repeatKey('ArrowLeft', 10));
  await getButton(page, 'Mark left edge').click();
  await getButton(page, 'Mark top').click();
  await pressAimKeys(page, repeatKey('ArrowRight', 29));
  await getButton(page, 'Mark right edge').click();
  await expect(getVisibleText(page, '330° unchecked')).toBeVisible();
}

for (const [rotationConvention, isHeldSideways] of [
  ['android', false],
  ['ios', true],
]) {
  test(`a trace with 1° of ${rotationConvention} sensor noise recovers the skyline within 2°`, async ({
    app,
    page,
  }) => {
    await openSweep(app, {
      rotationConvention,
      isHeldSideways,
      sensorNoiseDeg: 1,
      locationPermission: 'denied',
    });
    await page.clock.runFor(SETTLING_TIME_MS);
    await getButton(page, 'Hold to trace').hover();
    await page.mouse.down();
    await pressAimKeys(page, listTracingKeys());
    await page.mouse.up();
    await expect(getButton(page, 'Done')).toBeEnabled();

    const [
      {
        strokes: [skyline],
      },
    ] = await readStoredRecords(page, 'sweepDraft');
    expect(listDeviations(skyline, DRAWN_SKYLINE)).toEqual([]);
    expect(listDeviations(DRAWN_SKYLINE, skyline)).toEqual([]);

    const { sectors, minElevationDeg } = await finishSweep(page);
    const isCovered = (degree) =>
      coversDegree(
        sectors.filter(({ elMaxDeg }) => elMaxDeg >= skyline[degree]),
        degree,
      );
    expect(
      range(360).filter((degree) => skyline[degree] > minElevationDeg && !isCovered(degree)),
    ).toEqual([]);
  });
}

test('marked edges give a magnetic sector across north, and the rest stays unchecked', async ({
  app,
  page,
}) => {
  await openSweep(app, { locationPermission: 'denied' });
  await expect(page.getByRole('button', { name: 'True north help' })).toBeHidden();
  await markObstruction(page);

  expect(await finishSweep(page)).toMatchObject({
    northReference: 'magnetic',
    sectors: [{ azStartDeg: 350, azEndDeg: 20, elMaxDeg: 32 }],
    uncheckedRanges: [{ azStartDeg: 20, azEndDeg: 350 }],
  });
});

test('a sweep that was left unfinished resumes, and its last obstruction can be undone', async ({
  app,
  page,
}) => {
  await openSweep(app, {});
  await markObstruction(page);
  await page.clock.resume();
  await getButton(page, 'Back').click();
  await getButton(page, 'Finish the sweep').click();
  await getButton(page, 'Undo').click();

  await expect(getVisibleText(page, '360° unchecked')).toBeVisible();
});

test('sighting a known bearing corrects the sweep', async ({ app, page }) => {
  await openSweep(app, {});
  await page.clock.runFor(SETTLING_TIME_MS);
  await page.getByRole('button', { name: 'True north help' }).click();
  await getField(page, 'True bearing of a landmark').fill('40,5');
  await getButton(page, 'Sight the landmark').click();
  await getButton(page, 'Correct compass').click();
  await markObstruction(page);

  expect(await finishSweep(page)).toMatchObject({
    northReference: 'true',
    sectors: [{ azStartDeg: 30, azEndDeg: 60 }],
  });
});
