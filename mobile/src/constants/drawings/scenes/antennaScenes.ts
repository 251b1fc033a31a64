import {
  createArrow,
  createBeam,
  createCallout,
  createDashedLine,
  createMarking,
  createSymbol,
} from '../../../domain/illustration/annotations';
import { groupParts, placePart, tiltPart } from '../../../domain/illustration/groups';
import { createBox, createCylinder, createPlate } from '../../../domain/illustration/prisms';
import { createTube } from '../../../domain/illustration/roundSolids';
import type { Part, Scene, ScenePoint } from '../../../types/illustration.types';
import { createMast, createPedestal, DISH, DOME_BASE, DOME_COVER } from '../models/antennas';
import { PHONE } from '../models/indoorEquipment';
import { createBrickWall, createRoof } from '../models/site';
import { SYMBOLS } from '../symbols';

const BAR_POSITIONS = [-6, -5.2, -3.4, -1.4, -0.6, 0.2, 2, 3.8, 4.6, 6];

const BARCODE_LABEL = groupParts(
  createPlate('housing', [0, 0, 0], [17, 0.2, 7.5]),
  ...BAR_POSITIONS.map((x) =>
    createMarking({ stroke: 'lineArt', strokeWidth: 1 }, [x, 0, -2], [x, 0, 2]),
  ),
);

const UPRIGHT_BOLT = groupParts(
  createCylinder('hiVis', [0, 0, 0], 2.6, 2),
  createCylinder('steel', [0, 0, 2], 1.2, 8),
);

export function createLabelScene(antenna: Part, labelPosition: ScenePoint): Scene {
  return {
    description: 'The antenna rests on its packing while a phone scans the serial number label.',
    parts: [
      createBox('soil', [0, 0, -10], [84, 62, 10]),
      antenna,
      placePart(BARCODE_LABEL, labelPosition, 0.78),
      createBeam('action', [92, 31, 30], labelPosition, 7),
      placePart(PHONE, [96, 31, -4], 0.8),
      placePart(createCallout('Serial label', [-7, 0, -2], [-70, 62]), labelPosition),
    ],
  };
}

export function createFixingScene(antenna: Part): Scene {
  return {
    description: 'The antenna is lowered onto the mount’s plate, and bolted from below.',
    parts: [
      createMast(34),
      ...[-12, 12].flatMap((x) => [
        createDashedLine('action', [x, 10, 20], [x, 10, 56]),
        placePart(UPRIGHT_BOLT, [x, 10, 10]),
      ]),
      placePart(antenna, [0, 0, 54]),
      createArrow([-52, 16, 66], [-52, 16, 42]),
      createCallout('Top plate', [14, -4, 34], [84, -8]),
      createCallout('Bolts', [-14, 10, 12], [-70, 4]),
    ],
  };
}

export function createLevellingScene(antenna: Part): Scene {
  const assembly = createPedestal(44, antenna);
  return {
    description: 'An antenna on an upright mast is right. One on a leaning mast is wrong.',
    parts: [
      createBox('concrete', [0, 0, -6], [230, 76, 6], 8),
      placePart(assembly, [-58, 0, 0]),
      createDashedLine('fault', [50, 0, 0], [50, 0, 112]),
      placePart(tiltPart(assembly, -14), [50, 0, 3]),
      createSymbol(SYMBOLS.correct, [-84, 10, 24]),
      createSymbol(SYMBOLS.wrong, [90, 10, 24]),
    ],
  };
}

export function createCableScene(antenna: Part): Scene {
  return {
    description: 'The cable is tied to the mast, and dips in a loop before it enters the wall.',
    parts: [
      createBox('concrete', [52, 0, -5], [180, 70, 5], 6),
      placePart(createBrickWall(80, 60), [96, -12, 0]),
      createPlate('housing', [98, -10, 42], [11, 2, 11], 5.5),
      createPedestal(60, antenna),
      createTube(
        'hiVis',
        2.6,
        [9, 9, 58],
        [8, 4, 46],
        [8, 4, 20],
        [64, -4, 32],
        [76, -4, 12],
        [97, -4, 12],
        [98, -9, 42],
      ),
      createTube('casing', 4.5, [9, 9, 61], [9, 9, 56]),
      ...[30, 43].map((z) => createTube('casing', 1.2, [-3, 3, z], [10, 5, z])),
      createCallout('Sealed plug', [9, 9, 58], [104, -34]),
      createCallout('Drip loop', [88, -4, 11], [-110, 56]),
    ],
  };
}

export function createPairScene(antenna: Part): Scene {
  return {
    description: 'Two antennas stand apart at the same height, so that neither blocks the other.',
    parts: [
      createRoof(260, 100),
      ...[-74, 74].map((x) => placePart(createPedestal(32, antenna), [x, 0, 0])),
      ...[-54, 54].map((x) => createArrow([0, 6, 0], [x, 6, 0])),
      createCallout('Maker’s spacing', [0, 6, 0], [-70, 58]),
    ],
  };
}

export const SHIPPING_LOCK_SCENE: Scene = {
  description: 'The dome is lifted to show the dish and the shipping lock that holds it still.',
  parts: [
    DOME_BASE,
    DISH,
    createTube('fault', 2.2, [14, 14, 19], [12, 12, 36]),
    placePart(DOME_COVER, [0, 0, 54]),
    createArrow([-36, 12, 58], [-36, 12, 84]),
    createCallout('Dome', [18, 0, 96], [76, -10]),
    createCallout('Dish', [-14, 6, 40], [-76, 6]),
    createCallout('Shipping lock', [14, 14, 26], [100, -6]),
  ],
};
