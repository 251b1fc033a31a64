import { createMarking } from '../../../domain/illustration/annotations';
import { groupParts, placePart, tiltPart } from '../../../domain/illustration/groups';
import { calculateOutline } from '../../../domain/illustration/paths';
import { createBox, createCylinder } from '../../../domain/illustration/prisms';
import { createDome, createSphere, createTube } from '../../../domain/illustration/roundSolids';
import type { Part } from '../../../types/illustration.types';

export const PANEL = groupParts(
  createBox('casing', [0, 0, 0], [26, 22, 11], 4),
  createBox('housing', [0, 0, 11], [68, 48, 6], 7),
  createMarking(
    { fill: 'steel', fillOpacity: 0.25, stroke: 'steel', strokeWidth: 0.8 },
    ...calculateOutline([0, 0, 17], 58, 38, 4),
  ),
  createMarking({ fill: 'casing' }, [25, 0, 17], [16, 6, 17], [16, -6, 17]),
);

export const DOME_BASE = groupParts(
  createCylinder('casing', [0, 0, 0], 13, 5),
  createCylinder('housing', [0, 0, 5], 20, 11, 26),
  createCylinder('steel', [0, 0, 16], 27, 2.5),
);

export const DOME_COVER = createDome('housing', [0, 0, 18.5], 26, 17);

export const RADOME = groupParts(DOME_BASE, DOME_COVER);

const REFLECTOR = groupParts(
  createCylinder('housing', [0, 0, -4], 9, 9, 21),
  createTube('steel', 0.8, [-17, 0, 5], [0, 0, 19]),
  createTube('steel', 0.8, [17, 0, 5], [0, 0, 19]),
  createSphere('casing', [0, 0, 19], 2.5),
);

export const DISH = groupParts(
  createCylinder('casing', [0, 0, 18.5], 6, 16),
  placePart(tiltPart(REFLECTOR, 14), [0, 0, 37]),
);

/** A mast with `antenna` on its top plate. */
export function createMast(height: number, antenna: Part = groupParts()): Part {
  return groupParts(
    createCylinder('steel', [0, 0, 0], 4, height - 2),
    createBox('steel', [0, 0, height - 2], [30, 26, 2], 2),
    placePart(antenna, [0, 0, height]),
  );
}

/** A short mast on a bolted flange. */
export function createPedestal(height: number, antenna?: Part): Part {
  return groupParts(
    createBox('steel', [0, 0, 0], [28, 28, 2], 2),
    ...[-10, 10].flatMap((y) =>
      [-10, 10].map((x) => createCylinder('casing', [x, y, 2], 1.6, 1.6)),
    ),
    placePart(createMast(height - 2, antenna), [0, 0, 2]),
  );
}

export const PANEL_PAIR = groupParts(
  placePart(createPedestal(44, PANEL), [0, -64, 0]),
  createPedestal(24, PANEL),
);

const SOLAR_WING = groupParts(
  createBox('action', [0, 0, 0], [30, 20, 1]),
  ...[-5, 5].map((x) => createMarking({ stroke: 'sky', strokeWidth: 0.7 }, [x, -9, 1], [x, 9, 1])),
  createMarking({ stroke: 'sky', strokeWidth: 0.7 }, [-14, 0, 1], [14, 0, 1]),
);

export const SATELLITE = tiltPart(
  groupParts(
    placePart(SOLAR_WING, [-28, 0, 7]),
    createTube('steel', 1.5, [-13, 0, 7], [-6, 0, 7]),
    createCylinder('housing', [0, 0, -6], 6, 6, 3),
    createBox('hiVis', [0, 0, 0], [14, 14, 14]),
    createTube('steel', 1.5, [7, 0, 7], [14, 0, 7]),
    placePart(SOLAR_WING, [28, 0, 7]),
  ),
  -10,
);
