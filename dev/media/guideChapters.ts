import { GUIDE_LIST_TITLES, GUIDES } from '@boresight/mobile/src/constants/guides/guides';
import { renderScene } from '@boresight/mobile/src/domain/illustration/sceneRenderer';
import {
  html,
  renderDrawing,
  type HtmlValue,
  type SafeHtml,
} from '@boresight/mobile/src/domain/print/html';
import type { Guide, GuideStep } from '@boresight/mobile/src/types/guide.types';
import type { Scene } from '@boresight/mobile/src/types/illustration.types';

export interface Chapter {
  title: string;
  body: HtmlValue;
}

export function renderFigure(scene: Scene): SafeHtml {
  return html`<figure>${renderDrawing(renderScene(scene))}</figure>`;
}

export function renderBlock(content: HtmlValue, scene?: Scene): SafeHtml {
  return html`<div class="block">
    <div>${content}</div>
    ${scene && renderFigure(scene)}
  </div>`;
}

function renderGuideList(guide: Guide, key: keyof typeof GUIDE_LIST_TITLES): HtmlValue {
  const items = guide[key];
  return (
    items &&
    html`<p class="overline">${GUIDE_LIST_TITLES[key]}</p>
      <ul>
        ${items.map((item) => html`<li>${item}</li>`)}
      </ul>`
  );
}

function renderStep({ title, text, warning, scene }: GuideStep, index: number): SafeHtml {
  const content = html`<h3><span class="reference">${index + 1}</span> ${title}</h3>
    ${warning && html`<p class="warning">${warning}</p>`}
    <p>${text}</p>`;
  return renderBlock(content, scene);
}

/** Steps with at most one figure fit on one page, so they are kept together. */
function renderSteps(steps: GuideStep[]): SafeHtml {
  const figureCount = steps.filter(({ scene }) => scene).length;
  return html`<div class="${figureCount <= 1 && 'unbroken'}">${steps.map(renderStep)}</div>`;
}

export function listGuideChapters(): Chapter[] {
  return Object.values(GUIDES).map((guide) => {
    const introduction = [
      html`<p>${guide.summary}</p>`,
      renderGuideList(guide, 'suitability'),
      renderGuideList(guide, 'tools'),
      renderGuideList(guide, 'makerFigures'),
    ];
    return {
      title: guide.title,
      body: [
        guide.scene && renderFigure(guide.scene),
        renderBlock(introduction),
        renderSteps(guide.steps),
      ],
    };
  });
}
