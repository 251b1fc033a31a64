// This directory is bundled and runs in the app's page, before the app.

import { auditControls } from './controlAudit';
import { measureHiddenHeight } from './elements';
import {
  injectPortFault,
  pauseTimers,
  interceptTimers,
  resumeTimers,
  restorePorts,
} from './faults';
import { auditText } from './textAudit';

const STABLE_FRAME_COUNT = 3;
/** A live sensor changes the page on every frame. */
const MAX_FRAME_COUNT = 30;

/** `onLayout` handlers take several frames to settle after a resize. */
async function waitForLayout() {
  await document.fonts.ready;
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let frame = 0; frame < MAX_FRAME_COUNT && stableFrameCount < STABLE_FRAME_COUNT; frame++) {
    stableFrameCount++;
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  }
  observer.disconnect();
}

const screenProbe = {
  auditLayout: () => [...auditControls(), ...auditText()],
  injectPortFault,
  pauseTimers,
  measureHiddenHeight,
  resumeTimers,
  restorePorts,
  waitForLayout,
};

declare global {
  interface Window {
    screenProbe: typeof screenProbe;
  }
}

interceptTimers();
window.screenProbe = screenProbe;
