import { BRAND_MARK } from '@boresight/mobile/src/constants/brandMark';
import { PALETTES } from '@boresight/mobile/src/constants/palettes';
import { renderSvgMarkup } from '@boresight/mobile/src/domain/drawing/svgMarkup';
import { reportFailure } from '../processes/prerequisites';
import { resolveProjectPath } from '../processes/projectPaths';
import { launchChromium } from '../server/chromium';

const ICON_SIZE_PX = 1024;

const { daylight, night } = PALETTES;

/** SVG shapes on a 100 by 100 canvas, with the mark centred at `sizePct` of its width. */
function drawMark(palette: typeof daylight, sizePct: number): string {
  const offset = (100 - sizePct) / 2;
  const mark = renderSvgMarkup(BRAND_MARK, palette);
  return `<svg x="${offset}" y="${offset}" width="${sizePct}" height="${sizePct}">${mark}</svg>`;
}

const SHAPES_BY_FILE_NAME = {
  // iOS rounds the corners itself.
  'icon.png': `<rect width="100" height="100" fill="${daylight.action}"/>${drawMark(daylight, 100)}`,
  // Android crops to the middle two thirds, and themes the icon by its alpha channel.
  'adaptive-icon.png': `
    <mask id="reticle">${drawMark({ ...daylight, action: 'black', onAction: 'white' }, 66)}</mask>
    <rect width="100" height="100" fill="${daylight.onAction}" mask="url(#reticle)"/>`,
  'splash-daylight.png': drawMark(daylight, 100),
  'splash-night.png': drawMark(night, 100),
};

async function buildIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: ICON_SIZE_PX, height: ICON_SIZE_PX } });
    for (const [fileName, shapes] of Object.entries(SHAPES_BY_FILE_NAME)) {
      await page.setContent(`<body style="margin: 0"><svg viewBox="0 0 100 100">${shapes}</svg>`);
      const path = resolveProjectPath('mobile/assets', fileName);
      await page.screenshot({ path, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

buildIcons().catch(reportFailure);
