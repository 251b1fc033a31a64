import { range } from 'es-toolkit';
import {
  createArrow,
  createBeam,
  createCallout,
  createCircularZone,
  createMarking,
  createSymbol,
  createZone,
} from '../../../domain/illustration/annotations';
import { groupParts, placePart } from '../../../domain/illustration/groups';
import { createBox, createCylinder } from '../../../domain/illustration/prisms';
import { createSphere, createTube } from '../../../domain/illustration/roundSolids';
import type { Scene } from '../../../types/illustration.types';
import { createPedestal, PANEL, RADOME } from '../models/antennas';
import { CONCRETE_BASE } from '../models/mounts';
import {
  createBrickWall,
  createBuilding,
  createInstaller,
  createLawn,
  createRoof,
} from '../models/site';
import { SYMBOLS } from '../symbols';

/** Its foot is at y = 22 and its top at y = 0. */
const LADDER = groupParts(
  createTube('hiVis', 2, [-8, 22, 0], [-8, 0, 88]),
  ...range(10, 88, 10).map((z) =>
    createTube('hiVis', 1.2, [-7, 22 - z / 4, z], [8, 22 - z / 4, z]),
  ),
  createTube('hiVis', 2, [8, 22, 0], [8, 0, 88]),
);

const UTILITY_POLE = groupParts(
  createCylinder('soil', [0, 0, 0], 3, 122),
  createBox('soil', [0, 4, 110], [42, 3, 4]),
);

export const SAFETY_SCENES = {
  height: {
    description:
      'An installer on a roof is clipped to an anchor. The ladder is tied, and rises past the edge.',
    parts: [
      createBox('brick', [0, -8, 0], [180, 74, 60]),
      placePart(createBrickWall(180, 60), [0, 45, 0]),
      createBox('concrete', [0, 0, 60], [186, 96, 8]),
      createCylinder('casing', [-56, -14, 68], 7, 2),
      createCylinder('steel', [-56, -14, 70], 2, 10),
      createTube('fault', 1.6, [-56, -14, 81], [-20, -8, 80], [8, -2, 106]),
      createSphere('hiVis', [-56, -14, 82], 3.5),
      placePart(createInstaller(), [12, 0, 68], 0.8),
      placePart(LADDER, [70, 44, 0]),
      createCallout('Anchor', [-56, -14, 86], [-44, -34]),
      createCallout('Tied ladder', [78, 49, 68], [80, -70]),
    ],
  },
  powerLines: {
    description: 'An installer carries a mast well outside the zone under an overhead power line.',
    parts: [
      createLawn(270, 140),
      createZone('fault', [14, -68, 0], [130, -68, 0], [130, 68, 0], [14, 68, 0]),
      placePart(UTILITY_POLE, [84, -52, 0]),
      placePart(UTILITY_POLE, [84, 52, 0]),
      ...[66, 102].map((x) =>
        createMarking(
          { stroke: 'textSecondary', strokeWidth: 1.1 },
          [x, -70, 111],
          [x, -48, 115],
          [x, -14, 109],
          [x, 22, 109],
          [x, 56, 115],
          [x, 76, 111],
        ),
      ),
      placePart(createInstaller([-17, 9, 44], [17, 9, 44]), [-84, 10, 0], 0.8),
      createTube('steel', 3.5, [-124, 20, 35], [-46, 20, 35]),
      createArrow([10, 48, 0], [-56, 48, 0], 'fault'),
      createSymbol(SYMBOLS.voltage, [84, 54, 66], 1.1),
      createCallout('Keep out', [96, 40, 0], [76, 22]),
      createCallout('Carry it level', [-116, 20, 37], [-20, -62]),
    ],
  },
  radioExposure: {
    description:
      'The beam can point anywhere above the antenna. The installer stands outside the marked zone.',
    parts: [
      createRoof(270, 150),
      createCircularZone('fault', [-42, 4, 0], 64),
      placePart(createPedestal(30, PANEL), [-42, 4, 0], 0.85),
      createBeam('fault', [-42, 4, 40], [-106, 4, 100], 13),
      createBeam('fault', [-42, 4, 40], [-42, 4, 128], 13),
      createBeam('fault', [-42, 4, 40], [22, 4, 126], 13),
      placePart(createInstaller(), [96, 10, 0], 0.9),
      createCallout('The beam moves', [12, 4, 112], [84, -22]),
      createCallout('Maker’s distance', [-42, 68, 0], [-30, 50]),
    ],
  },
  weather: {
    description: 'Wind and a thunderstorm approach an empty roof.',
    parts: [
      createBuilding(170, 84, 44),
      placePart(createPedestal(24, RADOME), [30, 0, 44], 0.7),
      createSymbol(SYMBOLS.storm, [-68, 0, 112], 3),
      createSymbol(SYMBOLS.wind, [104, 0, 132], 2.2),
    ],
  },
  lifting: {
    description: 'Two installers carry an antenna by its base.',
    parts: [
      createBox('concrete', [0, 0, -5], [170, 70, 5], 8),
      placePart(createInstaller([24, 8, 46], [26, -4, 46]), [-48, 0, 0]),
      placePart(RADOME, [0, 0, 35]),
      placePart(createInstaller([-24, 10, 48], [-14, 4, 46]), [48, 0, 0]),
      createCallout('Hold the base', [4, 22, 44], [-88, 74]),
    ],
  },
  earthing: {
    description: 'One earth conductor joins the antenna, the mount and an earth electrode.',
    parts: [
      createLawn(220, 100),
      placePart(
        groupParts(CONCRETE_BASE, placePart(createPedestal(60, PANEL), [0, 0, 9])),
        [-40, 0, 0],
      ),
      createCylinder('hiVis', [62, 14, 0], 2.5, 20),
      createTube(
        'good',
        2.4,
        [-27, 8, 72],
        [-30, 4, 50],
        [-30, 4, 16],
        [-6, 12, 12],
        [14, 14, 3],
        [46, 14, 3],
        [60, 14, 13],
      ),
      createTube('hiVis', 3, [-43, 3, 36], [-30, 4, 36]),
      createSymbol(SYMBOLS.earth, [62, 14, 38]),
      createCallout('Bond', [-46, 4, 36], [-64, -16]),
      createCallout('Earth electrode', [64, 12, 48], [24, -34]),
    ],
  },
} satisfies Record<string, Scene>;
