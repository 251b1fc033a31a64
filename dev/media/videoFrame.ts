import { listCaptions, VIDEO_GUIDES } from '@boresight/mobile/src/constants/guides/videoGuides';
import { BASE_STYLES } from '@boresight/mobile/src/domain/print/baseStyles';
import { html, SafeHtml } from '@boresight/mobile/src/domain/print/html';
import type { VideoId } from '@boresight/mobile/src/types/guide.types';

// The caption is at the top, where a player's controls do not cover it.
const STYLE_ELEMENT = new SafeHtml(`<style>
  ${BASE_STYLES}
  body { display: flex; flex-direction: column; height: 100vh; background: var(--sky); }
  header { height: 98px; padding: 12px 16px; background: var(--action); color: var(--onAction); }
  header p { font-size: 15.5px; font-weight: 600; line-height: 21px; }
  header .overline { margin: 9px 0 3px; color: inherit; font-size: 11px; line-height: 14px; opacity: 0.85; }
  nav { display: flex; gap: 4px; }
  nav span { flex: 1; height: 3px; border-radius: 2px; background: var(--onAction); opacity: 0.3; }
  nav .reached { opacity: 1; }
  main { display: flex; flex: 1; align-items: center; justify-content: center; }
  img { height: 446px; border: 3px solid var(--lineArt); border-radius: 16px; }
</style>`);

export function renderVideoFrame(
  videoId: VideoId,
  captionIndex: number,
  picture: SafeHtml,
): string {
  const captions = listCaptions(videoId);
  const segments = captions.map(
    (_, index) => html`<span class="${index <= captionIndex && 'reached'}"></span>`,
  );
  return html`<!doctype html>${STYLE_ELEMENT}
    <header>
      <nav>${segments}</nav>
      <p class="overline">${VIDEO_GUIDES[videoId].title}</p>
      <p>${captions[captionIndex]}</p>
    </header>
    <main>${picture}</main>`.markup;
}
