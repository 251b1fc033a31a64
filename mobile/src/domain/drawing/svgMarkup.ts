import escapeHtml from 'escape-html';
import type { Drawing, Shape } from '../../types/drawing.types';
import type { Palette } from '../../types/theme.types';

interface ShapePaint {
  fill: string;
  stroke: string;
  strokeLinecap: 'round';
  strokeLinejoin: 'round';
}

/** Resolves colour roles. Text defaults to the text colour, other shapes to no fill. */
export function resolveShapePaint(shape: Shape, palette: Palette): ShapePaint {
  const defaultFill = shape.kind === 'text' ? palette.text : 'none';
  return {
    fill: shape.fill ? palette[shape.fill] : defaultFill,
    stroke: shape.stroke ? palette[shape.stroke] : 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

function renderAttribute([name, value]: [string, unknown]): string {
  const attributeName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  return value === undefined ? '' : ` ${attributeName}="${escapeHtml(String(value))}"`;
}

function renderShape(shape: Shape, palette: Palette): string {
  const { kind, text, ...attributes } = {
    text: '',
    ...shape,
    ...resolveShapePaint(shape, palette),
  };
  const attributeMarkup = Object.entries(attributes).map(renderAttribute).join('');
  return `<${kind}${attributeMarkup}>${escapeHtml(text)}</${kind}>`;
}

/** Inline SVG for printed pages. It scales to the width of its container. */
export function renderSvgMarkup(drawing: Drawing, palette: Palette): string {
  const shapeMarkup = drawing.shapes.map((shape) => renderShape(shape, palette)).join('');
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${drawing.width} ${drawing.height}" ` +
    `role="img" aria-label="${escapeHtml(drawing.description)}">${shapeMarkup}</svg>`
  );
}
