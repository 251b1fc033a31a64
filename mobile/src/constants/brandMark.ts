import type { Drawing } from '../types/drawing.types';

/** A boresight reticle with a satellite on its ring. */
export const BRAND_MARK: Drawing = {
  width: 96,
  height: 96,
  description: 'Boresight logo',
  shapes: [
    { kind: 'rect', x: 0, y: 0, width: 96, height: 96, rx: 22, fill: 'action' },
    { kind: 'circle', cx: 48, cy: 48, r: 25, stroke: 'onAction', strokeWidth: 5 },
    { kind: 'path', d: 'M48 15v17M48 64v17M15 48h17M64 48h17', stroke: 'onAction', strokeWidth: 5 },
    { kind: 'circle', cx: 48, cy: 48, r: 4.5, fill: 'onAction' },
    {
      kind: 'circle',
      cx: 65.7,
      cy: 30.3,
      r: 8,
      fill: 'onAction',
      stroke: 'action',
      strokeWidth: 4,
    },
  ],
};
