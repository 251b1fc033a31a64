import { range } from 'es-toolkit';
import { createMarking } from '../../../domain/illustration/annotations';
import { groupParts, placePart } from '../../../domain/illustration/groups';
import { OUTLINE_STYLE } from '../../../domain/illustration/paths';
import { createBox, createCylinder, createPlate } from '../../../domain/illustration/prisms';
import { createTube } from '../../../domain/illustration/roundSolids';
import type { Part } from '../../../types/illustration.types';

/** The antenna, power and data sockets, at x = -20, 0 and 20. */
const SOCKETS = groupParts(
  createPlate('hiVis', [-20, 2, 0], [7, 2, 7], 3.5),
  createPlate('casing', [20, 0.5, 0], [9, 0.5, 7]),
  createPlate('casing', [0, 1, 0], [7, 1, 7], 3.5),
);

export const DESKTOP_BOX = groupParts(
  createBox('housing', [0, 0, 0], [68, 44, 18], 6),
  ...range(-20, 21, 8).map((x) =>
    createMarking({ stroke: 'steel', strokeWidth: 1.6 }, [x, -12, 18], [x, 12, 18]),
  ),
  placePart(SOCKETS, [0, 22, 9]),
);

export const VEHICLE_BOX = groupParts(
  createBox('casing', [0, 0, 0], [82, 42, 2], 3),
  createBox('steel', [0, 0, 2], [64, 44, 14]),
  ...range(-27, 28, 9).map((x) => createBox('steel', [x, 0, 16], [2.5, 44, 4])),
  ...[-12, 12].map((y) => createCylinder('steel', [37, y, 2], 2, 1.5)),
  placePart(SOCKETS, [0, 22, 9]),
);

export const ROUTER = groupParts(
  ...[-17, 17].map((x) => createTube('casing', 2.6, [x, -13, 8], [x * 1.2, -13, 40])),
  createBox('casing', [0, 0, 0], [50, 32, 11], 5),
  createPlate('steel', [-10, 16.5, 5.5], [8, 0.5, 6]),
  ...[4, 10, 16].map((x) =>
    createMarking({ stroke: 'housing', strokeWidth: 2 }, [x, 16, 5.5], [x + 1, 16, 5.5]),
  ),
);

function createRackUnit(z: number, ...details: Part[]): Part {
  return placePart(groupParts(createPlate('housing', [0, 0, 0], [68, 2, 17]), ...details), [
    0,
    24,
    z,
  ]);
}

/** From the top: a network switch, a blanking plate and the connection box. */
export const RACK = groupParts(
  createBox('casing', [0, 0, 0], [78, 44, 76]),
  createRackUnit(15, SOCKETS),
  ...[31, 37, 43].map((z) => createMarking(OUTLINE_STYLE, [-28, 22, z], [28, 22, z])),
  createRackUnit(
    60,
    ...range(-24, 25, 12).map((x) => createPlate('casing', [x, 0.5, 0], [7, 0.5, 6])),
  ),
);

export const BATTERY = groupParts(
  createBox('casing', [0, 0, 0], [42, 26, 24]),
  createBox('steel', [0, 0, 24], [44, 28, 4]),
  createCylinder('fault', [-13, 0, 28], 3.5, 5),
  createCylinder('casing', [13, 0, 28], 3.5, 5),
  ...[-12, 12].map((x) =>
    createMarking({ stroke: 'housing', strokeWidth: 1.6 }, [x - 4, 13, 13], [x + 4, 13, 13]),
  ),
  createMarking({ stroke: 'housing', strokeWidth: 1.6 }, [-12, 13, 9], [-12, 13, 17]),
);

/** A wall socket with a plug in it, centred on the origin. */
export const MAINS_SOCKET = groupParts(
  createPlate('housing', [0, 0, 0], [26, 4, 26], 4),
  createPlate('casing', [0, 6, 0], [14, 6, 14], 7),
);

/** An upright phone, 52 units tall. */
export const PHONE = groupParts(
  createPlate('casing', [0, 0, 26], [28, 3.5, 52], 5),
  createPlate('housing', [0, 0.2, 26], [23, 0.2, 46], 3),
  ...[41, 35, 29].map((z) =>
    createMarking({ stroke: 'steel', strokeWidth: 2 }, [-7, 0.2, z], [7, 0.2, z]),
  ),
  createPlate('action', [0, 0.4, 11], [16, 0.2, 6], 2),
);
