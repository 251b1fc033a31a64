import { groupParts, placePart } from '../../../domain/illustration/groups';
import { createBox, createCylinder, createPlate } from '../../../domain/illustration/prisms';
import { createTube } from '../../../domain/illustration/roundSolids';
import type { Part } from '../../../types/illustration.types';
import type { MountType } from '../../../types/job.types';
import { createMast, createPedestal, PANEL, RADOME } from './antennas';
import { createBrickWall, createLawn, createRoof } from './site';
import { ROOF_BARS, VAN } from './van';

const BALLAST_STACK = groupParts(
  createBox('soil', [0, 0, 0], [28, 24, 6]),
  createBox('soil', [0, 0, 6], [28, 24, 6]),
);

/** `ballastLift` raises the front ballast, for the exploded view. */
export function createBallastFrame(antenna: Part | undefined, ballastLift: number): Part {
  return groupParts(
    createBox('casing', [0, 0, 0], [112, 100, 1.5], 4),
    ...[-42, 0, 42].map((x) => createBox('steel', [x, 0, 1.5], [7, 86, 3])),
    ...[-31, 0, 31].map((y) => createBox('steel', [0, y, 4.5], [98, y === 0 ? 8 : 26, 1.5])),
    ...[-33, 33].map((x) => placePart(BALLAST_STACK, [x, -31, 6])),
    createTube('steel', 2, [0, -36, 6], [0, -3, 44]),
    createTube('steel', 2, [-44, 0, 6], [-3, 0, 44]),
    placePart(createMast(62, antenna), [0, 0, 6]),
    createTube('steel', 2, [44, 0, 6], [4, 0, 44]),
    placePart(BALLAST_STACK, [-33, 31, 6 + ballastLift]),
    createTube('steel', 2, [0, 36, 6], [0, 4, 44]),
    placePart(BALLAST_STACK, [33, 31, 6]),
  );
}

/** A bolt head that faces the viewer. */
const BOLT_HEAD = createPlate('casing', [0, 0, 0], [3.6, 1.5, 3.6], 1.8);

/** Two clamps that hold a mast at x = 18 to a pole at x = 0. */
export const POLE_CLAMPS = groupParts(
  ...[0, 26].flatMap((z) => [
    createPlate('hiVis', [10, 8, z], [38, 3, 8], 1.5),
    ...[-4, 11, 25].map((x) => placePart(BOLT_HEAD, [x, 9.5, z])),
  ]),
);

/** Its plate lies on a wall at y = 0, and it holds a mast at y = 30. */
export const WALL_BRACKET = groupParts(
  createPlate('hiVis', [0, 2, 0], [44, 2, 12], 1.5),
  ...[-18, 18].map((x) => placePart(BOLT_HEAD, [x, 3.5, 0])),
  ...[-11, 11].map((x) => createTube('steel', 2.6, [x, 3, 0], [0, 28, 0])),
  createCylinder('casing', [0, 30, -3], 6, 6),
);

export const CONCRETE_BASE = createBox('concrete', [0, 0, 0], [56, 56, 9]);

/** Each mount type as installed, with an antenna. */
export const INSTALLED_MOUNTS: Record<MountType, Part> = {
  nonPenetrating: groupParts(createRoof(146, 128), createBallastFrame(PANEL, 0)),
  pole: groupParts(
    createBox('concrete', [4, 0, -7], [70, 60, 7]),
    createCylinder('casing', [0, 0, 0], 13, 3),
    createCylinder('steel', [0, 0, 3], 6.5, 80),
    placePart(createMast(68, PANEL), [18, 0, 38]),
    placePart(POLE_CLAMPS, [0, 0, 49]),
  ),
  wall: groupParts(
    createBrickWall(120, 80),
    placePart(WALL_BRACKET, [10, 0, 26]),
    createCylinder('steel', [10, 30, 29], 4, 34),
    placePart(WALL_BRACKET, [10, 0, 62]),
    placePart(createMast(50, PANEL), [10, 30, 65]),
  ),
  ground: groupParts(
    createLawn(130, 104),
    CONCRETE_BASE,
    placePart(createPedestal(46, RADOME), [0, 0, 9]),
  ),
  vehicle: groupParts(
    VAN,
    placePart(ROOF_BARS, [-22, 0, 76]),
    placePart(PANEL, [-22, 0, 85], 0.85),
  ),
};
