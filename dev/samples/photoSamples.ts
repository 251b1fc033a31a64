import { PALETTES } from '@boresight/mobile/src/constants/palettes';
import type { Browser } from '@playwright/test';

// Larger than the report's 1600 px, so that the app has to resize it.
const PHOTO_SIZE_PX = { width: 2000, height: 1500 };

const { action, card, caution, cautionTint, divider, good, outline, sky, text, textSecondary } =
  PALETTES.daylight;

/** SVG shapes on a 400 by 300 canvas. */
export const PHOTO_SCENES = [
  {
    name: 'antenna.jpg',
    description: 'The antenna on a flat roof',
    shapes: `<rect width="400" height="300" fill="${sky}"/>
      <path d="M0 215v-45h50v-30h40v75M300 215v-60h45v25h55v35" fill="${divider}"/>
      <rect y="215" width="400" height="85" fill="${outline}"/>
      <path d="M200 120v130m-60 6 60-62 60 62" stroke="${text}" stroke-width="7" fill="none"/>
      <path d="M112 248h52v18h-52zM236 248h52v18h-52z" fill="${divider}"/>
      <path d="M130 88h140l28 26v10H102v-10z" fill="${card}" stroke="${outline}" stroke-width="2"/>`,
  },
  {
    name: 'sky-view.jpg',
    description: 'The view from the antenna',
    shapes: `<rect width="400" height="300" fill="${sky}"/>
      <path d="M150 85a20 20 0 0 1 22-26 28 28 0 0 1 52 4 14 14 0 0 1 8 22z" fill="${card}"/>
      <path d="M0 300V215a38 38 0 0 1 58-28 40 40 0 0 1 52 52 32 32 0 0 1 14 61z" fill="${good}"/>
      <path d="M110 300v-30h160v-45h45V130h60v110h25v60z" fill="${textSecondary}"/>`,
  },
  {
    name: 'cable-entry.jpg',
    description: 'The cable entry, with its drip loop',
    shapes: `<pattern id="bricks" width="80" height="60" patternUnits="userSpaceOnUse">
        <path d="M2 2h76v26H2zM0 32h38v26H0zM42 32h38v26H42z" fill="${caution}" opacity=".7"/>
      </pattern>
      <rect width="400" height="300" fill="url(#bricks)"/>
      <path d="M130 0v190a58 58 0 0 0 116 0v-40" stroke="${text}" stroke-width="10" fill="none"/>
      <rect x="220" y="95" width="52" height="66" rx="12" fill="${card}"/>`,
  },
  {
    name: 'connection-box.jpg',
    description: 'The connection box indoors',
    shapes: `<rect width="400" height="300" fill="${cautionTint}"/>
      <path d="M290 190q70 0 70-190" stroke="${text}" stroke-width="6" fill="none"/>
      <path d="M110 190q-75 0-75 110" stroke="${action}" stroke-width="6" fill="none"/>
      <rect x="60" y="210" width="290" height="14" fill="${caution}"/>
      <rect x="105" y="135" width="190" height="75" rx="12" fill="${textSecondary}"/>
      <path d="M135 172h80" stroke="${card}" stroke-width="8" stroke-dasharray="8 14"/>`,
  },
];

export async function renderPhotoSample(browser: Browser, shapes: string): Promise<Buffer> {
  const page = await browser.newPage({ viewport: PHOTO_SIZE_PX });
  try {
    await page.setContent(`<body style="margin: 0"><svg viewBox="0 0 400 300">${shapes}</svg>`);
    return await page.screenshot({ type: 'jpeg' });
  } finally {
    await page.close();
  }
}
