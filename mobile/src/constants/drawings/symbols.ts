import { OUTLINE_STYLE } from '../../domain/illustration/paths';
import type { Shape } from '../../types/drawing.types';
import type { ColorRole } from '../../types/theme.types';

function createBadge(fill: ColorRole, glyphPath: string): Shape[] {
  return [
    { kind: 'circle', cx: 0, cy: 0, r: 12, fill, stroke: 'card', strokeWidth: 1.5 },
    { kind: 'path', d: glyphPath, stroke: 'onAction', strokeWidth: 2 },
  ];
}

export const SYMBOLS = {
  correct: createBadge('good', 'M-5 0.5L-1.5 4L5 -3.5'),
  wrong: createBadge('fault', 'M-4 -4L4 4M4 -4L-4 4'),
  wifi: createBadge('action', 'M-7 -2.5Q0 -8.5 7 -2.5M-4 1.5Q0 -2 4 1.5M0 5.2V5.4'),
  earth: createBadge('good', 'M0 -7V-1M-6 -1H6M-4 2.5H4M-1.5 6H1.5'),
  voltage: [
    { kind: 'path', d: 'M0 -13L14 11H-14Z', fill: 'hiVis', ...OUTLINE_STYLE },
    { kind: 'path', d: 'M2 -6L-4 3H-0.5L-2 9L4 0.5H0.5Z', fill: 'lineArt' },
  ],
  sun: [
    {
      kind: 'path',
      d: 'M0 -13V-10M0 13V10M-13 0H-10M13 0H10M-9 -9L-7 -7M9 9L7 7M9 -9L7 -7M-9 9L-7 7',
      stroke: 'hiVis',
      strokeWidth: 1.6,
    },
    { kind: 'circle', cx: 0, cy: 0, r: 7, fill: 'hiVis', stroke: 'lineArt', strokeWidth: 0.6 },
  ],
  storm: [
    {
      kind: 'path',
      d: 'M-10 4L-12 10M-6 4L-8 10M7 4L5 10M11 4L9 10',
      stroke: 'action',
      strokeWidth: 0.6,
    },
    {
      kind: 'path',
      d: 'M-1 0L-4 9H-0.5L-3 17L4 6H0.5L3 0Z',
      fill: 'hiVis',
      stroke: 'lineArt',
      strokeWidth: 0.4,
    },
    {
      kind: 'path',
      d: 'M-12 2A4.5 4.5 0 0 1 -10.5 -6.8A7 7 0 0 1 2.5 -9A5 5 0 0 1 10.5 -6A4.1 4.1 0 0 1 12 2Z',
      fill: 'steel',
      stroke: 'lineArt',
      strokeWidth: 0.4,
    },
  ],
  wind: [
    {
      kind: 'path',
      d: 'M-14 -4H5A3 3 0 1 0 2 -7M-10 0H11A2.5 2.5 0 1 1 8.5 2.5M-14 4H1',
      stroke: 'action',
      strokeWidth: 1,
    },
  ],
  file: [
    {
      kind: 'path',
      d: 'M-9 -12H3L9 -6V12H-9ZM3 -12V-6H9',
      fill: 'housing',
      stroke: 'lineArt',
      strokeWidth: 0.7,
    },
    { kind: 'path', d: 'M-5 -2H5M-5 2.5H5M-5 7H1', stroke: 'casing', strokeWidth: 1.2 },
  ],
} satisfies Record<string, Shape[]>;
