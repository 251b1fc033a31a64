import { createArrow, createCallout, createSymbol } from '../../../domain/illustration/annotations';
import { groupParts, placePart } from '../../../domain/illustration/groups';
import { createBox } from '../../../domain/illustration/prisms';
import { createTube } from '../../../domain/illustration/roundSolids';
import type { Part, Scene } from '../../../types/illustration.types';
import type { ConnectionBoxType } from '../../../types/job.types';
import { createPedestal, PANEL } from '../models/antennas';
import {
  BATTERY,
  DESKTOP_BOX,
  MAINS_SOCKET,
  PHONE,
  RACK,
  ROUTER,
  VEHICLE_BOX,
} from '../models/indoorEquipment';
import { SYMBOLS } from '../symbols';

// In every wiring scene the box stands at the origin. The antenna cable is amber, data is blue and
// power is red.
const BOARD_WITH_ANTENNA = groupParts(
  createBox('concrete', [12, 22, -5], [250, 128, 5], 10),
  placePart(createPedestal(64, PANEL), [-84, 0, 0], 0.85),
);

function createAntennaCable(socketHeight: number): Part {
  return groupParts(
    createTube(
      'hiVis',
      3,
      [-73, 7, 56],
      [-72, 12, 2],
      [-60, 50, 2],
      [-20, 50, 2],
      [-20, 26, socketHeight],
    ),
    createCallout('Antenna cable', [-44, 50, 2], [-40, 56]),
  );
}

function createMainsCable(socketHeight: number): Part {
  return groupParts(
    placePart(MAINS_SOCKET, [120, 66, 11], 0.85),
    createTube(
      'fault',
      2.6,
      [0, 25, socketHeight],
      [2, 44, 2],
      [24, 80, 2],
      [116, 82, 2],
      [120, 72, 11],
    ),
    createCallout('Mains', [84, 81, 2], [0, 34]),
  );
}

const ROUTER_WITH_WIFI = groupParts(
  placePart(ROUTER, [104, -20, 0]),
  createSymbol(SYMBOLS.wifi, [104, -33, 52]),
);

export const WIRING_SCENES: Record<ConnectionBoxType, Scene> = {
  desktopWifi: {
    description:
      'The antenna cable and the mains lead go to the box. The phone joins the box’s own Wi-Fi.',
    parts: [
      BOARD_WITH_ANTENNA,
      DESKTOP_BOX,
      placePart(PHONE, [108, -22, 0]),
      createSymbol(SYMBOLS.wifi, [50, -12, 46]),
      createAntennaCable(9),
      createMainsCable(9),
      createCallout('Box', [-10, -16, 18], [0, -54]),
    ],
  },
  desktopRouter: {
    description:
      'The antenna cable and the mains lead go to the box. An Ethernet cable joins the box to the router.',
    parts: [
      BOARD_WITH_ANTENNA,
      DESKTOP_BOX,
      ROUTER_WITH_WIFI,
      createTube(
        'action',
        2.6,
        [20, 24, 9],
        [24, 40, 2],
        [56, 34, 2],
        [66, 12, 2],
        [94, 10, 2],
        [94, -2, 5.5],
      ),
      createAntennaCable(9),
      createMainsCable(9),
      createCallout('Box', [-10, -16, 18], [0, -54]),
      createCallout('Router', [74, -20, 11], [-10, -76]),
    ],
  },
  rack: {
    description:
      'In the rack, the box takes the antenna cable and mains, and feeds a switch and a Wi-Fi access point.',
    parts: [
      BOARD_WITH_ANTENNA,
      RACK,
      ROUTER_WITH_WIFI,
      createTube('action', 2.6, [20, 25, 15], [18, 36, 26], [12, 36, 54], [12, 25, 60]),
      createTube(
        'action',
        2.6,
        [24, 25, 60],
        [36, 34, 56],
        [58, 20, 2],
        [94, 10, 2],
        [94, -2, 5.5],
      ),
      createAntennaCable(15),
      createMainsCable(15),
      createCallout('Switch', [30, 24, 67], [76, -44]),
    ],
  },
  vehicle: {
    description:
      'The box takes the antenna cable, and two leads from the battery. The positive lead has a fuse at the battery.',
    parts: [
      BOARD_WITH_ANTENNA,
      VEHICLE_BOX,
      placePart(BATTERY, [104, 4, 0]),
      createTube('fault', 2.6, [1, 24, 10], [8, 40, 3], [62, 34, 3], [60, 4, 34], [91, 4, 33]),
      createTube(
        'casing',
        2.6,
        [-1, 24, 8],
        [0, 56, 2],
        [134, 50, 2],
        [136, 0, 4],
        [134, 0, 38],
        [117, 4, 33],
      ),
      createBox('hiVis', [76, 4, 30], [13, 7, 7]),
      createAntennaCable(9),
      createCallout('Box', [-10, -16, 20], [0, -54]),
      createCallout('Fuse', [76, 4, 37], [10, -50]),
      createCallout('Battery', [104, 17, 4], [30, 50]),
    ],
  },
};

export function createVentilationScene(box: Part): Scene {
  return {
    description: 'The box stands clear of other things, so that warm air can rise from it.',
    parts: [
      createBox('soil', [0, 0, -4], [130, 72, 4], 2),
      box,
      ...[-18, 0, 18].map((x) => createArrow([x, 0, 31], [x, 0, 52], 'fault')),
      createCallout('Free air', [22, 0, 44], [76, -14]),
    ],
  };
}
