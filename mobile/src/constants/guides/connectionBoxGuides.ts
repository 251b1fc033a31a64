import type { Guide, GuideStep } from '../../types/guide.types';
import { CONNECTION_BOX_TYPES } from '../catalogues/connectionBoxTypes';
import { DESKTOP_BOX, VEHICLE_BOX } from '../drawings/models/indoorEquipment';
import { createVentilationScene, WIRING_SCENES } from '../drawings/scenes/wiringScenes';

const MAKER_FIGURES = ['Antenna cable type and length', 'What each light means'];

const DESKTOP_PLACEMENT_STEP: GuideStep = {
  title: 'Place the box',
  text: 'Stand it indoors on a dry, firm shelf near an earthed socket. Keep it out of the sun, and put nothing on top of it.',
  scene: createVentilationScene(DESKTOP_BOX),
};

const ANTENNA_CABLE_STEP: GuideStep = {
  title: 'Connect the antenna cable',
  text: 'Check that the plug is dry and its pin is straight, then tighten it on the antenna socket. With two antennas, match each cable to its own socket.',
  warning: 'This cable carries power. Unplug the box before you touch it.',
};

const POWER_ON_STEP: GuideStep = {
  title: 'Switch on and join',
  text: 'Make sure that everyone is clear of the antenna, then connect the power. When the Wi-Fi appears, join it and tap Connect in Boresight.',
};

export const DESKTOP_WIFI_BOX_GUIDE: Guide = {
  title: 'Desktop box with Wi-Fi',
  summary: CONNECTION_BOX_TYPES.desktopWifi.summary,
  scene: WIRING_SCENES.desktopWifi,
  steps: [
    DESKTOP_PLACEMENT_STEP,
    ANTENNA_CABLE_STEP,
    {
      title: 'Note the Wi-Fi details',
      text: 'Find the network name and password on the box’s label or in its papers. Plug any wired equipment into the data socket.',
    },
    POWER_ON_STEP,
  ],
  makerFigures: MAKER_FIGURES,
};

export const DESKTOP_ROUTER_BOX_GUIDE: Guide = {
  title: 'Desktop box with router',
  summary: CONNECTION_BOX_TYPES.desktopRouter.summary,
  scene: WIRING_SCENES.desktopRouter,
  steps: [
    DESKTOP_PLACEMENT_STEP,
    ANTENNA_CABLE_STEP,
    {
      title: 'Connect the router',
      text: 'Run an Ethernet cable from the box’s data socket to the router’s WAN socket, and power the router. Its own network must use a different address range from the terminal’s. A guest network usually cannot reach the terminal.',
    },
    POWER_ON_STEP,
  ],
  makerFigures: [...MAKER_FIGURES, 'The terminal’s local address'],
};

export const RACK_BOX_GUIDE: Guide = {
  title: 'Rack box',
  summary: CONNECTION_BOX_TYPES.rack.summary,
  scene: WIRING_SCENES.rack,
  steps: [
    {
      title: 'Fit it in the rack',
      text: 'Support the box on rails or a shelf, and keep its vents open. Bond its earth stud to the rack’s earth bar. Use a backed-up power outlet if there is one.',
    },
    ANTENNA_CABLE_STEP,
    {
      title: 'Connect the network',
      text: 'Patch the data socket to the port that the site’s network manager names. Boresight needs a Wi-Fi access point from which the terminal’s local address can be reached.',
    },
    POWER_ON_STEP,
  ],
  makerFigures: [...MAKER_FIGURES, 'Rack space and airflow', 'The terminal’s local address'],
};

export const VEHICLE_BOX_GUIDE: Guide = {
  title: 'Vehicle box (DC power)',
  summary: CONNECTION_BOX_TYPES.vehicle.summary,
  scene: WIRING_SCENES.vehicle,
  steps: [
    {
      title: 'Bolt the box down',
      text: 'Choose a dry place with moving air, away from the engine and from airbags. Leave the cooling fins uncovered.',
      scene: createVentilationScene(VEHICLE_BOX),
    },
    ANTENNA_CABLE_STEP,
    {
      title: 'Wire the battery',
      text: 'Fit a fuse holder in the positive lead, close to the battery, and leave the fuse out for now. Protect both leads wherever they pass through metal.',
      warning: 'Measure the voltage and polarity before you insert the fuse.',
    },
    POWER_ON_STEP,
  ],
  makerFigures: [...MAKER_FIGURES, 'Supply voltage', 'Fuse rating and wire size'],
};
