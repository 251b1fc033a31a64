import { PANEL } from '@boresight/mobile/src/constants/drawings/models/antennas';
import {
  createCableScene,
  createFixingScene,
} from '@boresight/mobile/src/constants/drawings/scenes/antennaScenes';
import { OVERVIEW_SCENES } from '@boresight/mobile/src/constants/drawings/scenes/overviewScenes';
import { SAFETY_SCENES } from '@boresight/mobile/src/constants/drawings/scenes/safetyScenes';
import { WIRING_SCENES } from '@boresight/mobile/src/constants/drawings/scenes/wiringScenes';
import { expectScreen, getButton, openDockItem } from '../../test/e2e/support/screenControls';
import type { Storyboard } from './shotRecorder';

/** Starts on Home with the terminal connected, and ends on Blockage pre-setup. */
export const PREPARE_STORYBOARD: Storyboard<'prepare'> = {
  equipment: (recorder) => recorder.addScene(OVERVIEW_SCENES.equipment),
  hazards: (recorder) => {
    recorder.addScene(SAFETY_SCENES.height);
    recorder.addScene(SAFETY_SCENES.powerLines);
  },
  safety: async (recorder, { page }) => {
    await openDockItem(page, 'Installations');
    await recorder.captureTap(getButton(page, 'New installation'));
    await recorder.captureTap(getButton(page, 'I have checked these hazards'));
  },
  antenna: async (recorder, { page }) => {
    await expectScreen(page, 'Select antenna');
    await recorder.captureApp();
    await recorder.captureTap(getButton(page, 'Continue'));
  },
  mount: async (recorder, { page }) => {
    await recorder.captureTap(page.getByRole('radio', { name: 'Non-penetrating' }));
    await recorder.captureTap(getButton(page, 'Continue'));
  },
  serial: async (recorder, { app, page, terminal }) => {
    await app.showLabelToCamera();
    await recorder.captureTap(getButton(page, 'Scan barcode'));
    await recorder.captureTap(getButton(page, `Use ${terminal.getControls().serial}`));
    await getButton(page, 'Continue').click();
  },
  assembly: (recorder) => {
    recorder.addScene(createFixingScene(PANEL));
    recorder.addScene(createCableScene(PANEL));
  },
  box: async (recorder, { page }) => {
    await recorder.captureTap(page.getByRole('radio', { name: 'Desktop with Wi-Fi' }));
    recorder.addScene(WIRING_SCENES.desktopWifi);
    await getButton(page, 'Continue').click();
  },
};
