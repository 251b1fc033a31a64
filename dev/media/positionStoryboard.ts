import { PANEL } from '@boresight/mobile/src/constants/drawings/models/antennas';
import { createLevellingScene } from '@boresight/mobile/src/constants/drawings/scenes/antennaScenes';
import { OVERVIEW_SCENES } from '@boresight/mobile/src/constants/drawings/scenes/overviewScenes';
import { formatDegrees } from '@boresight/mobile/src/domain/format/units';
import type { Page } from '@playwright/test';
import {
  expectScreen,
  getButton,
  getField,
  getVisibleText,
} from '../../test/e2e/support/screenControls';
import { INITIAL_AIM } from '../sky/aimStore';
import { getDrawnSkyline } from '../sky/drawnSkyline';
import type { Storyboard } from './shotRecorder';

/** Across the tree of the simulated skyline. */
const SWEEP_AZIMUTHS_DEG = [250, 260, 270, 280];
const SENSOR_SETTLING_TIME_MS = 1200;
const LEVELLING_PITCHES_DEG = [6.4, 3.1, 0.4];

/** Each key press turns the simulated phone by one degree. */
async function repeatKey(page: Page, key: string, pressCount: number): Promise<void> {
  for (let pressIndex = 0; pressIndex < pressCount; pressIndex += 1) {
    await page.keyboard.press(key);
  }
}

/** Starts on Blockage pre-setup, and ends on Ephemeris. */
export const POSITION_STORYBOARD: Storyboard<'position'> = {
  sky: (recorder) => recorder.addScene(OVERVIEW_SCENES.skyView),
  preSetup: async (recorder, { page }) => {
    await recorder.captureTap(page.getByRole('button', { name: 'Use the terminal’s' }));
    await recorder.captureTap(getButton(page, 'Continue'));
  },
  sweep: async (recorder, { page }) => {
    await recorder.captureTap(getButton(page, 'Sweep the sky'));
    await getButton(page, 'Hold to trace').waitFor();
    let aim = INITIAL_AIM;
    for (const azimuthDeg of SWEEP_AZIMUTHS_DEG) {
      const elevationDeg = Math.round(getDrawnSkyline()[azimuthDeg] ?? 0);
      await repeatKey(page, 'ArrowRight', azimuthDeg - aim.azimuthDeg);
      await repeatKey(page, 'ArrowUp', elevationDeg - aim.elevationDeg);
      await repeatKey(page, 'ArrowDown', aim.elevationDeg - elevationDeg);
      await page.waitForTimeout(SENSOR_SETTLING_TIME_MS);
      await recorder.captureApp();
      aim = { azimuthDeg, elevationDeg };
    }
    await getButton(page, 'Back').click();
  },
  sectors: async (recorder, { page }) => {
    await getButton(page, 'Type a sector').click();
    await getField(page, 'From azimuth').fill('230');
    await getField(page, 'To azimuth').fill('275');
    await getField(page, 'Top elevation').fill('44');
    await recorder.captureTap(getButton(page, 'Add sector'));
    await recorder.captureTap(getButton(page, 'Continue'));
  },
  zones: async (recorder, { page }) => {
    await recorder.captureTap(page.getByRole('switch', { name: 'Transmission prohibited' }));
    await recorder.captureTap(getButton(page, 'Save'));
    await getButton(page, 'Continue').click();
  },
  mast: (recorder) => recorder.addScene(createLevellingScene(PANEL)),
  alignment: async (recorder, { page, terminal }) => {
    for (const pitchDeg of LEVELLING_PITCHES_DEG) {
      terminal.setControls({ pitchDeg, rollDeg: 0 });
      await getVisibleText(page, formatDegrees(pitchDeg)).first().waitFor();
      await recorder.captureApp();
    }
    await getButton(page, 'Continue').click();
  },
  interference: async (recorder, { page }) => {
    recorder.addScene(OVERVIEW_SCENES.interference);
    await expectScreen(page, 'LTE interference');
    await recorder.captureTap(getButton(page, 'Continue'));
  },
};
