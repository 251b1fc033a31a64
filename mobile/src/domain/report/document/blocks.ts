import type { Shape } from '../../../types/drawing.types';
import type { ValueSource } from '../../../types/reading.types';
import type { KeyFigure, ReportFact } from '../../../types/reportContent.types';
import type { Tone } from '../../../types/theme.types';
import { html, renderDrawing, type HtmlValue, type SafeHtml } from '../../print/html';

export const SOURCE_LABELS: Record<ValueSource, string> = {
  terminal: 'Terminal',
  phone: 'Phone',
  keyboard: 'Keyboard',
};

export type MarkName = 'passed' | 'confirmed' | 'failed' | 'caution' | 'skipped';

const TICK_PATH = 'M7 12.5l3.5 3.5 6.5-7.5';

// The shapes differ as well as the colours, so the marks survive a monochrome printer.
const MARKS: Record<MarkName, { tone: Tone; path: string; isFilled: boolean }> = {
  passed: { tone: 'good', path: TICK_PATH, isFilled: true },
  confirmed: { tone: 'good', path: TICK_PATH, isFilled: false },
  failed: { tone: 'fault', path: 'M8 8l8 8m0-8l-8 8', isFilled: true },
  caution: { tone: 'caution', path: 'M12 6.5v6.5m0 4.4v.1', isFilled: true },
  skipped: { tone: 'neutral', path: 'M8 12h8', isFilled: false },
};

export function renderMark(name: MarkName): SafeHtml {
  const { tone, path, isFilled } = MARKS[name];
  const shapes: Shape[] = [
    {
      kind: 'circle',
      cx: 12,
      cy: 12,
      r: 11,
      fill: isFilled ? tone : 'card',
      stroke: tone,
      strokeWidth: 1.6,
    },
    { kind: 'path', d: path, stroke: isFilled ? 'card' : tone, strokeWidth: 2.4 },
  ];
  return html`<span class="mark"
    >${renderDrawing({ width: 24, height: 24, description: name, shapes })}</span
  >`;
}

/** A section that is never split across pages. */
export function renderSection(title: string, body: HtmlValue, note?: string): SafeHtml {
  return html`<section class="unbroken">
    <h2>${title}${note && html`<small>${note}</small>`}</h2>
    ${body}
  </section>`;
}

export function renderColumns(columns: readonly HtmlValue[]): SafeHtml {
  return html`<div class="columns unbroken">
    ${columns.map((column) => html`<div>${column}</div>`)}
  </div>`;
}

export function renderFacts(facts: readonly ReportFact[]): SafeHtml {
  const rows = facts.map(
    ({ label, value, source }) =>
      html`<tr>
        <th>${label}</th>
        <td class="${source ? 'value' : 'secondary'}"><bdi>${value}</bdi></td>
        <td class="source">${source && SOURCE_LABELS[source]}</td>
      </tr>`,
  );
  return html`<table class="facts">
    ${rows}
  </table>`;
}

export function renderFigures(figures: readonly KeyFigure[]): SafeHtml {
  const cells = figures.map(
    ({ label, value, note }) =>
      html`<div>
        <p class="overline">${label}</p>
        <p class="figure">${value}</p>
        <p class="caption">${note}</p>
      </div>`,
  );
  return html`<div class="figures unbroken">${cells}</div>`;
}

/** Keeps the user's line breaks and spacing. Each line takes the direction of its own script. */
export function renderTypedLines(text: string): SafeHtml[] {
  // A run of empty lines could fill a whole page, so it prints as one.
  const lines = text
    .trim()
    .split(/\r\n?|\n/)
    .map((line) => line.trimEnd());
  return lines
    .filter((line, index) => line !== '' || Boolean(lines[index - 1]))
    .map((line) => html`<p class="typed" dir="auto"><span>${line}</span></p>`);
}
