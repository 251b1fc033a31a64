import escapeHtml from 'escape-html';
import { PALETTES } from '../../constants/palettes';
import type { Drawing } from '../../types/drawing.types';
import { renderSvgMarkup } from '../drawing/svgMarkup';

/** Markup that `html` inserts without escaping. Never construct one from a user's text. */
export class SafeHtml {
  readonly markup: string;

  constructor(markup: string) {
    this.markup = markup;
  }
}

/** Null, undefined and false render nothing, so `condition && html` works as in JSX. */
export type HtmlValue =
  SafeHtml | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof SafeHtml) {
    return value.markup;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value === null || value === undefined || value === false ? '' : escapeHtml(String(value));
}

/** Template tag that escapes every interpolated string. Attribute values must be quoted. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return new SafeHtml(
    literals.map((literal, index) => literal + renderValue(values[index])).join(''),
  );
}

/** Inline SVG in the print colours. It fills the width of its container. */
export function renderDrawing(drawing: Drawing): SafeHtml {
  return new SafeHtml(renderSvgMarkup(drawing, PALETTES.daylight));
}
