import type { VIDEO_GUIDES } from '@boresight/mobile/src/constants/guides/videoGuides';
import { PALETTES } from '@boresight/mobile/src/constants/palettes';
import { renderScene } from '@boresight/mobile/src/domain/illustration/sceneRenderer';
import { html, renderDrawing, type SafeHtml } from '@boresight/mobile/src/domain/print/html';
import type { VideoId } from '@boresight/mobile/src/types/guide.types';
import type { Scene } from '@boresight/mobile/src/types/illustration.types';
import type { Locator, Page } from '@playwright/test';
import type { AppSession } from '../../test/e2e/support/appSession';

const HIGHLIGHT_STYLE = `[data-highlight] { outline: 5px solid ${PALETTES.daylight.hiVis} !important; outline-offset: -2px; }`;

export type Shot = (recorder: ShotRecorder, session: AppSession) => Promise<void> | void;

/** One shot for each caption. Each shot leaves the app where the next one starts. */
export type Storyboard<Id extends VideoId> = Record<
  keyof (typeof VIDEO_GUIDES)[Id]['captions'],
  Shot
>;

/** Collects the pictures that share one caption. */
export class ShotRecorder {
  readonly pictures: SafeHtml[] = [];
  private readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  addScene(scene: Scene): void {
    this.pictures.push(renderDrawing(renderScene(scene)));
  }

  async captureApp(): Promise<void> {
    const screenshot = await this.page.screenshot({
      style: HIGHLIGHT_STYLE,
      animations: 'disabled',
    });
    this.pictures.push(html`<img src="data:image/png;base64,${screenshot.toString('base64')}" />`);
  }

  /** Captures the app with `control` highlighted, then taps it. */
  async captureTap(control: Locator): Promise<void> {
    await control.click({ trial: true });
    await control.evaluate((element) => element.setAttribute('data-highlight', ''));
    await this.captureApp();
    await control.evaluate((element) => element.removeAttribute('data-highlight'));
    await control.click();
  }
}
