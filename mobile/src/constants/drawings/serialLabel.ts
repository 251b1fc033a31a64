import { range } from 'es-toolkit';
import type { Drawing, Shape } from '../../types/drawing.types';
import type { ColorRole } from '../../types/theme.types';

const BAR_WIDTHS = [3, 1, 2, 4, 1, 1, 3, 2, 1, 4, 2];

function drawBarcode(top: number, height: number, barCount: number, fill: ColorRole): Shape {
  const bars = range(barCount).map((index) => {
    const width = BAR_WIDTHS[index % BAR_WIDTHS.length] ?? 1;
    return `M${78 + index * 5.5} ${top}h${width}v${height}h${-width}z`;
  });
  return { kind: 'path', d: bars.join(''), fill };
}

export const SERIAL_LABEL_DRAWING: Drawing = {
  width: 300,
  height: 120,
  description: 'A product label with two barcodes. The one marked S/N is the serial number.',
  shapes: [
    { kind: 'rect', x: 1, y: 1, width: 298, height: 118, rx: 12, fill: 'inset', stroke: 'divider' },
    { kind: 'text', x: 28, y: 33, text: 'P/N', fontSize: 15, fill: 'textSecondary' },
    drawBarcode(16, 24, 26, 'outline'),
    {
      kind: 'rect',
      x: 14,
      y: 54,
      width: 272,
      height: 52,
      rx: 8,
      fill: 'card',
      stroke: 'action',
      strokeWidth: 2.5,
    },
    { kind: 'text', x: 28, y: 86, text: 'S/N', fontSize: 17, fontWeight: '700', fill: 'action' },
    drawBarcode(65, 30, 35, 'text'),
  ],
};
