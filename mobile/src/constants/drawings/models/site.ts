import { range } from 'es-toolkit';
import { createMarking } from '../../../domain/illustration/annotations';
import { groupParts } from '../../../domain/illustration/groups';
import { createBox, createCylinder, createPlate } from '../../../domain/illustration/prisms';
import { createDome, createSphere, createTube } from '../../../domain/illustration/roundSolids';
import type { Part, ScenePoint } from '../../../types/illustration.types';

const BRICK = { width: 20, height: 10, joint: 0.8 };

/** The lawn's surface is at z = 0. */
export function createLawn(width: number, depth: number): Part {
  return groupParts(
    createBox('soil', [0, 0, -11], [width, depth, 8], 8),
    createBox('foliage', [0, 0, -3], [width, depth, 3], 8),
  );
}

/** The roof's surface is at z = 0, with a parapet on its far sides. */
export function createRoof(width: number, depth: number): Part {
  return groupParts(
    createBox('brick', [0, 0, -13], [width - 6, depth - 6, 9]),
    createBox('concrete', [0, 0, -4], [width, depth, 4]),
    createBox('concrete', [3 - width / 2, 0, 0], [6, depth, 8]),
    createBox('concrete', [3, 3 - depth / 2, 0], [width - 6, 6, 8]),
  );
}

export function createBuilding(width: number, depth: number, height: number): Part {
  const windowCount = Math.floor(width / 28);
  const windows = range(20, height - 12, 30).flatMap((z) =>
    range(windowCount).map((index) =>
      createPlate('sky', [(index - (windowCount - 1) / 2) * 26, depth / 2 + 1, z], [14, 1, 15]),
    ),
  );
  return groupParts(
    createBox('brick', [0, 0, 0], [width, depth, height - 4]),
    ...windows,
    createBox('concrete', [0, 0, height - 4], [width + 5, depth + 5, 4]),
  );
}

/** The wall's face is at y = 0. `width` and `height` are multiples of the brick's. */
export function createBrickWall(width: number, height: number): Part {
  const bricks = range(0, height, BRICK.height).flatMap((z, courseIndex) =>
    range(-width / 2 - ((courseIndex % 2) * BRICK.width) / 2, width / 2, BRICK.width).map((x) => {
      const left = Math.max(x, -width / 2) + BRICK.joint;
      const right = Math.min(x + BRICK.width, width / 2) - BRICK.joint;
      const bottom = z + BRICK.joint;
      const top = z + BRICK.height - BRICK.joint;
      return createMarking(
        { fill: 'lineArt', fillOpacity: 0.09 },
        [left, 0, bottom],
        [right, 0, bottom],
        [right, 0, top],
        [left, 0, top],
      );
    }),
  );
  return groupParts(
    createPlate('brick', [0, 0, height / 2], [width, 16, height]),
    ...bricks,
    createBox('concrete', [0, -8, height], [width + 4, 21, 4]),
  );
}

export const TREE = groupParts(
  createCylinder('soil', [0, 0, 0], 4.5, 42, 3),
  createSphere('foliage', [0, -4, 78], 20),
  createSphere('foliage', [14, -6, 56], 18),
  createSphere('foliage', [-10, 8, 56], 21),
);

export const CELL_TOWER = groupParts(
  createBox('concrete', [0, 0, 0], [24, 24, 4]),
  createCylinder('steel', [0, 0, 4], 5, 112, 2.5),
  createTube('steel', 1.5, [-12, 0, 100], [12, 0, 100]),
  createBox('housing', [-12, 0, 86], [7, 5, 28]),
  createBox('housing', [12, 0, 86], [7, 5, 28]),
  createBox('housing', [4, 8, 86], [7, 5, 28]),
);

/** An installer, 92 units tall, who faces the viewer. Left and right are the viewer's. */
export function createInstaller(
  leftHand: ScenePoint = [-16, 3, 42],
  rightHand: ScenePoint = [16, 3, 42],
): Part {
  const createLeg = (x: number): Part =>
    groupParts(
      createBox('lineArt', [x * 1.2, 2, 0], [8, 14, 4], 3.5),
      createTube('casing', 7.5, [x, 0, 42], [x * 1.2, 0, 7]),
    );
  const createArm = (shoulderX: number, [x, y, z]: ScenePoint): Part =>
    groupParts(
      createTube(
        'casing',
        5,
        [shoulderX, 0, 67],
        [(shoulderX * 1.5 + x) / 2, y / 2, (z + 59) / 2],
        [x, y, z],
      ),
      createSphere('housing', [x, y, z], 3.4),
    );
  return groupParts(
    createLeg(-5),
    createLeg(5),
    createArm(-11, leftHand),
    createBox('hiVis', [0, 0, 40], [21, 13, 30], 5.5),
    ...[-4.5, 4.5].map((x) =>
      createMarking({ stroke: 'housing', strokeWidth: 1.6 }, [x, 6.5, 68], [x, 6.5, 50]),
    ),
    createMarking(
      { stroke: 'housing', strokeWidth: 1.8 },
      [-8, 5, 49],
      [-4, 6.5, 49],
      [6, 6.5, 49],
      [10, 1, 49],
    ),
    createArm(11.5, rightHand),
    createSphere('brick', [0, 0, 78], 7),
    createCylinder('housing', [0, 1, 82], 9, 0.8),
    createDome('housing', [0, 0, 83], 7.2, 1),
  );
}
