import {
  createArrow,
  createBeam,
  createCallout,
  createCircularZone,
  createDashedLine,
  createMarking,
  createSymbol,
} from '../../../domain/illustration/annotations';
import { groupParts, placePart } from '../../../domain/illustration/groups';
import { calculateCircle } from '../../../domain/illustration/paths';
import { createBox } from '../../../domain/illustration/prisms';
import { createTube } from '../../../domain/illustration/roundSolids';
import type { Scene } from '../../../types/illustration.types';
import { createPedestal, PANEL, SATELLITE } from '../models/antennas';
import { DESKTOP_BOX, PHONE } from '../models/indoorEquipment';
import { CELL_TOWER, createBuilding, createLawn, createRoof, TREE } from '../models/site';
import { SYMBOLS } from '../symbols';

/** The antenna's face is at z = 78. */
const EQUIPPED_BUILDING = groupParts(
  createBuilding(112, 70, 44),
  placePart(createPedestal(28, PANEL), [0, 0, 44], 0.75),
);

// The slice omits the near part of the rim, which lies inside the cone's silhouette.
const SKY_CONE = groupParts(
  createMarking(
    { fill: 'action', fillOpacity: 0.14 },
    [0, 0, 0],
    ...calculateCircle([0, 0, 86], 106).slice(10),
  ),
  createCircularZone('action', [0, 0, 86], 106),
);

export const OVERVIEW_SCENES = {
  equipment: {
    description:
      'An antenna on its mount, cabled to a connection box, which a phone reaches by Wi-Fi.',
    parts: [
      createBox('concrete', [0, 0, -6], [280, 110, 6], 10),
      placePart(createPedestal(62, PANEL), [-88, -6, 0], 1.15),
      placePart(DESKTOP_BOX, [20, -6, 0]),
      createTube('hiVis', 3, [-74, 7, 74], [-74, 10, 2], [-50, 40, 2], [0, 40, 2], [0, 19, 9]),
      placePart(PHONE, [106, 0, 0]),
      createSymbol(SYMBOLS.wifi, [54, -6, 56]),
      createCallout('Antenna', [-68, -16, 91], [76, -10]),
      createCallout('Mount', [-90, -4, 36], [-56, 0]),
      createCallout('Connection box', [30, 16, 2], [-70, 52]),
      createCallout('Your phone', [106, 0, 52], [0, -46]),
    ],
  },
  skyView: {
    description: 'The antenna needs a wide cone of open sky. A tall tree reaches into it.',
    parts: [
      createLawn(290, 110),
      placePart(EQUIPPED_BUILDING, [-26, 0, 0]),
      placePart(SKY_CONE, [-26, 0, 78]),
      placePart(TREE, [88, 0, 0], 2),
      createSymbol(SYMBOLS.wrong, [66, 0, 164]),
      createCallout('Open sky', [-80, 0, 154], [-70, 46]),
      createCallout('Blocked', [104, 0, 164], [70, -28]),
    ],
  },
  satelliteLink: {
    description: 'The antenna on a roof holds a link to a passing satellite.',
    parts: [
      createLawn(270, 110),
      placePart(TREE, [92, -10, 0], 0.7),
      placePart(EQUIPPED_BUILDING, [-50, 0, 0]),
      createBeam('action', [-50, 0, 78], [66, 0, 170], 20),
      createDashedLine('action', [-50, 0, 78], [66, 0, 170]),
      placePart(SATELLITE, [68, 0, 170], 1.25),
      createSymbol(SYMBOLS.correct, [4, 0, 121]),
    ],
  },
  wifiLink: {
    description: 'A phone joins the Wi-Fi of the connection box.',
    parts: [
      createBox('concrete', [0, 0, -5], [190, 80, 5], 8),
      placePart(DESKTOP_BOX, [-42, 0, 0]),
      placePart(PHONE, [58, 0, 0], 1.25),
      createDashedLine('action', [-42, 0, 28], [-42, 0, 52], [36, 0, 52]),
      createSymbol(SYMBOLS.wifi, [-42, 0, 52], 1.4),
    ],
  },
  ephemerisUpload: {
    description: 'The phone sends the ephemeris file to the terminal.',
    parts: [
      createBox('concrete', [0, 0, -5], [190, 80, 5], 8),
      placePart(PHONE, [-60, 0, 0], 1.25),
      placePart(DESKTOP_BOX, [44, 0, 0]),
      createArrow([-34, 0, 46], [-12, 0, 52]),
      createSymbol(SYMBOLS.file, [6, 0, 58], 1.9),
      createArrow([24, 0, 56], [42, 0, 36]),
      createCallout('Ephemeris', [8, 0, 68], [80, -14]),
    ],
  },
  interference: {
    description: 'A mobile phone mast radiates towards the antenna and its cable.',
    parts: [
      createLawn(270, 110),
      createBeam('fault', [92, 0, 120], [-56, 0, 77], 30),
      placePart(EQUIPPED_BUILDING, [-56, 0, 0]),
      createArrow([66, 0, 112], [-14, 0, 89], 'fault'),
      placePart(CELL_TOWER, [100, 0, 0], 1.2),
      createCallout('LTE mast', [98, 2, 30], [-130, 56]),
    ],
  },
  heat: {
    description: 'Sun and the exhaust of a roof vent heat the antenna.',
    parts: [
      createRoof(230, 100),
      createBox('steel', [-64, 0, 0], [44, 44, 34]),
      createBox('casing', [-64, 0, 34], [32, 32, 3], 16),
      placePart(createPedestal(46, PANEL), [44, 0, 0]),
      createArrow([-62, 0, 44], [-20, 0, 66], 'fault'),
      createArrow([-40, 0, 42], [-6, 0, 54], 'fault'),
      createSymbol(SYMBOLS.sun, [110, 0, 116], 2),
      createCallout('Hot exhaust', [-46, 0, 54], [-40, -46]),
    ],
  },
} satisfies Record<string, Scene>;
