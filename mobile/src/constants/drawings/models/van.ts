import { createMarking } from '../../../domain/illustration/annotations';
import { groupParts, placePart } from '../../../domain/illustration/groups';
import { calculateOutline, OUTLINE_STYLE, SHADE_STYLE } from '../../../domain/illustration/paths';
import { createBox, createExtrusion, createPlate } from '../../../domain/illustration/prisms';
import type { ShapeStyle } from '../../../types/drawing.types';

const GLASS_STYLE: ShapeStyle = { fill: 'casing', ...OUTLINE_STYLE };
const LAMP_STYLE: ShapeStyle = { fill: 'hiVis', ...OUTLINE_STYLE };

const WHEEL = groupParts(
  createPlate('casing', [0, 0, 14], [28, 4, 28], 14),
  createPlate('steel', [0, 1, 14], [14, 1, 14], 7),
);

export const VAN = groupParts(
  createMarking(SHADE_STYLE, ...calculateOutline([2, 2, 0], 172, 80, 14)),
  createExtrusion(
    'housing',
    64,
    [-78, 32, 12],
    [80, 32, 12],
    [80, 32, 36],
    [72, 32, 47],
    [44, 32, 76],
    [-78, 32, 76],
  ),
  createMarking(GLASS_STYLE, [69, 27, 50], [69, -27, 50], [48, -27, 72], [48, 27, 72]),
  createMarking(GLASS_STYLE, [22, 32, 49], [63, 32, 49], [42, 32, 70], [22, 32, 70]),
  createMarking({ fill: 'hiVis' }, [-77, 32, 36], [15, 32, 36], [15, 32, 42], [-77, 32, 42]),
  createMarking(OUTLINE_STYLE, [16, 32, 72], [16, 32, 14]),
  createMarking(OUTLINE_STYLE, [22, 32, 42], [29, 32, 42]),
  ...[-28, 16].map((y) =>
    createMarking(LAMP_STYLE, [80, y, 26], [80, y + 12, 26], [80, y + 12, 33], [80, y, 33]),
  ),
  createBox('casing', [81, 0, 11], [6, 66, 8]),
  ...[-46, 50].map((x) => placePart(WHEEL, [x, 35, 0])),
);

export const ROOF_BARS = groupParts(
  ...[-26, 26].flatMap((x) => [
    ...[-26, 26].map((y) => createBox('casing', [x, y, 0], [7, 6, 4])),
    createBox('steel', [x, 0, 4], [6, 68, 3]),
  ]),
  createBox('hiVis', [0, 0, 7], [64, 34, 2], 2),
);
