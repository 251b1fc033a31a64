import { expect, type Page } from '@playwright/test';
import { expectScreen, getButton, getField, getRow, getVisibleText } from './screenControls';

type SectorInput = Record<'azStartDeg' | 'azEndDeg' | 'elMaxDeg', number | string> & {
  distanceM?: number | string;
};

export const EAST_WALL = { azStartDeg: 45, azEndDeg: 135, elMaxDeg: 65 };

export function getSkyChart(page: Page) {
  return page.getByRole('img', { name: 'Sky chart' });
}

/** From Sky surveys. */
export async function startSurvey(page: Page) {
  await getButton(page, 'Survey a spot').click();
  await getButton(page, 'Rename spot').waitFor();
}

export async function fillSector(page: Page, sector: SectorInput) {
  await getField(page, 'From azimuth').fill(String(sector.azStartDeg));
  await getField(page, 'To azimuth').fill(String(sector.azEndDeg));
  await getField(page, 'Top elevation').fill(String(sector.elMaxDeg));
  await getField(page, 'Distance').fill(String(sector.distanceM ?? ''));
}

/** On Obstruction scan, Blockage settings or a survey. */
export async function typeSector(page: Page, sector: SectorInput) {
  await getButton(page, 'Type a sector').click();
  await fillSector(page, sector);
  await getButton(page, 'Add sector').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** After typing sectors, which leaves the other azimuths unchecked. */
export async function declareRestClear(page: Page) {
  await getRow(page, 'The rest is clear').click();
  await expect(getRow(page, 'The rest is clear')).toBeHidden();
}

/** On Blockage settings. */
export async function saveBlockage(page: Page) {
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Saved on this phone')).toBeVisible();
}

interface SkyOptions {
  /** None declares the sky clear. */
  sectors?: SectorInput[];
  headingDeg?: number;
  isTransmissionProhibited?: boolean;
}

/** From Blockage pre-setup to Blockage settings, with nothing saved yet. */
export async function surveyJobSky(page: Page, options: SkyOptions = {}) {
  const { sectors = [], headingDeg, isTransmissionProhibited } = options;
  if (headingDeg !== undefined) {
    await getField(page, 'Heading').fill(String(headingDeg));
  }
  await getButton(page, 'Continue').click();
  await expectScreen(page, 'Obstruction scan');
  for (const sector of sectors) {
    await typeSector(page, sector);
  }
  if (sectors.length > 0) {
    await declareRestClear(page);
  }
  await getRow(page, sectors.length > 0 ? 'Continue' : 'The sky is clear').click();
  await expectScreen(page, 'Blockage settings');
  if (isTransmissionProhibited) {
    await page.getByRole('switch', { name: 'Transmission prohibited' }).click();
  }
}

/** From Blockage pre-setup to Tilt and heading. A clear sky takes 4 taps. */
export async function completeBlockage(page: Page, options: SkyOptions = {}) {
  await surveyJobSky(page, options);
  await saveBlockage(page);
  await getButton(page, 'Continue').click();
  await expectScreen(page, 'Tilt and heading');
}

/** Presses a handle of the selected sector. Returns a function that moves it by an offset. */
export async function startHandleDrag(
  page: Page,
  name: 'Sector start' | 'Sector end' | 'Sector top',
) {
  const handle = page.getByRole('slider', { name });
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.down();
  return (offsetX: number, offsetY: number, steps = 4) =>
    page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps });
}
