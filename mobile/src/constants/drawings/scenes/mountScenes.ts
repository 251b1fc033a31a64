import {
  createArrow,
  createCallout,
  createDashedLine,
} from '../../../domain/illustration/annotations';
import { placePart } from '../../../domain/illustration/groups';
import { createBox, createCylinder, createPlate } from '../../../domain/illustration/prisms';
import { createTube } from '../../../domain/illustration/roundSolids';
import type { Scene } from '../../../types/illustration.types';
import type { MountType } from '../../../types/job.types';
import { createMast, createPedestal, PANEL } from '../models/antennas';
import {
  CONCRETE_BASE,
  createBallastFrame,
  INSTALLED_MOUNTS,
  POLE_CLAMPS,
  WALL_BRACKET,
} from '../models/mounts';
import { createBrickWall, createLawn } from '../models/site';
import { ROOF_BARS } from '../models/van';

export const INSTALLED_MOUNT_SCENES: Record<MountType, Scene> = {
  nonPenetrating: {
    description: 'A braced mast on a frame, held on a flat roof by ballast blocks.',
    parts: [
      INSTALLED_MOUNTS.nonPenetrating,
      createCallout('Ballast', [40, -31, 18], [66, -44]),
      createCallout('Brace', [-11, 0, 37], [-90, -26]),
      createCallout('Mat', [-20, 46, 2], [-70, 36]),
    ],
  },
  pole: {
    description: 'A short mast clamped to the top of a rigid pole.',
    parts: [
      INSTALLED_MOUNTS.pole,
      createCallout('Two clamps', [28, 8, 75], [84, 16]),
      createCallout('Rigid pole', [-3, 4, 26], [-84, -8]),
    ],
  },
  wall: {
    description:
      'Two brackets hold a mast off a brick wall, with the antenna above the wall’s top.',
    parts: [
      INSTALLED_MOUNTS.wall,
      createCallout('Above the top', [40, 20, 131], [84, 0]),
      createCallout('Brackets', [30, 2, 26], [96, -12]),
    ],
  },
  ground: {
    description: 'A post bolted to a concrete base in open ground.',
    parts: [
      INSTALLED_MOUNTS.ground,
      createCallout('Post', [-2, 2, 34], [-80, -22]),
      createCallout('Concrete base', [24, -10, 9], [90, -52]),
    ],
  },
  vehicle: {
    description: 'A flat panel on the roof bars of a van.',
    parts: [INSTALLED_MOUNTS.vehicle, createCallout('Roof bars', [4, -30, 83], [86, -22])],
  },
};

export const MOUNT_ASSEMBLY_SCENES: Record<MountType, Scene> = {
  nonPenetrating: {
    description:
      'The last ballast blocks are lowered onto the frame, so that all corners carry the same load.',
    parts: [
      createBallastFrame(undefined, 34),
      createArrow([-33, 38, 32], [-33, 38, 11]),
      createCallout('Equal loads', [38, -31, 18], [50, -66]),
    ],
  },
  pole: {
    description: 'A spirit level checks the mast while the two clamps are tightened.',
    parts: [
      createCylinder('steel', [0, 0, 24], 6.5, 59),
      placePart(createMast(84), [18, 0, 38]),
      placePart(POLE_CLAMPS, [0, 0, 49]),
      createPlate('hiVis', [26, 4, 98], [6, 3, 28], 1),
      createPlate('foliage', [26, 4.2, 98], [3.6, 0.2, 7], 1.8),
      createCallout('Spirit level', [29, 3, 98], [80, 0]),
      createCallout('Tighten in turn', [-6, 9, 49], [-84, 26]),
    ],
  },
  wall: {
    description: 'Anchors go through the bracket into the middle of two bricks.',
    parts: [
      createBrickWall(100, 50),
      ...[-18, 18].flatMap((x) => [
        createPlate('lineArt', [x, 0.2, 35], [3, 0.2, 3], 1.5),
        createDashedLine('action', [x, 0, 35], [x, 44, 35]),
        createTube('steel', 2.2, [x, 14, 35], [x, 28, 35]),
      ]),
      placePart(WALL_BRACKET, [0, 44, 35]),
      createCallout('Brick, not mortar', [20, 0, 36], [76, -70]),
      createCallout('Anchor', [-18, 20, 36], [-66, -36]),
    ],
  },
  ground: {
    description: 'The post is lowered onto four studs with levelling nuts.',
    parts: [
      createLawn(120, 84),
      CONCRETE_BASE,
      ...[-10, 10].flatMap((y) =>
        [-10, 10].flatMap((x) => [
          createCylinder('hiVis', [x, y, 9], 2.8, 2.5),
          createCylinder('steel', [x, y, 11.5], 1.1, 9),
        ]),
      ),
      placePart(createPedestal(42), [0, 0, 40]),
      createArrow([-30, 10, 64], [-30, 10, 38]),
      createCallout('Levelling nuts', [12, -10, 11], [90, -56]),
    ],
  },
  vehicle: {
    description:
      'The antenna is lowered onto a plate between two roof bars, with its mark facing forward.',
    parts: [
      createBox('housing', [10, 0, -5], [140, 78, 5], 10),
      ROOF_BARS,
      ...[-10, 10].map((x) => createDashedLine('action', [x, 9, 9], [x, 9, 36])),
      placePart(PANEL, [0, 0, 34]),
      createArrow([42, 0, 50], [76, 0, 50]),
      createCallout('Forward', [62, 0, 52], [30, -36]),
      createCallout('Plate', [-24, 10, 9], [-80, -22]),
    ],
  },
};
