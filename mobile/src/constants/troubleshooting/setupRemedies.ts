import type { Remedy } from '../../types/troubleshooting.types';
import { PANEL } from '../drawings/models/antennas';
import { createCableScene, createLevellingScene } from '../drawings/scenes/antennaScenes';
import { OVERVIEW_SCENES } from '../drawings/scenes/overviewScenes';
import { SCREEN_ACTIONS } from './actions';

export const SETUP_REMEDIES = {
  repairCable: {
    title: 'Repair the cable',
    cause: 'Water or a poor contact cuts power and signal, and lets interference in.',
    steps: [
      'Keep the connection box unplugged.',
      'Replace a crushed cable or a corroded plug. Tighten and seal the others.',
      'Step back from the antenna, then switch on.',
    ],
    actions: ['reconnect', 'commission'],
    scene: createCableScene(PANEL),
  },
  restartAntenna: {
    title: 'Restart the antenna',
    cause: 'The cable is sound, so the fault is in the antenna.',
    steps: [
      'Unplug the connection box.',
      'On a dish, check that every shipping lock is out.',
      'Step back and switch on. If the fault returns, send the diagnostics file to support.',
    ],
    actions: ['reconnect', 'reboot', 'shareDiagnostics'],
  },
  coolAntenna: {
    title: 'Switch off and let it cool',
    cause: 'The antenna’s temperature is critical, and its surface can burn you.',
    steps: [
      'Unplug the connection box, and wait before you touch the antenna.',
      'Clear its underside, and move it away from hot exhaust.',
      'If it overheats again, leave it off and contact support.',
    ],
    actions: ['shareDiagnostics', 'reconnect'],
    scene: OVERVIEW_SCENES.heat,
  },
  ventilateAntenna: {
    title: 'Give it cooler air',
    cause: 'The antenna cannot shed its heat.',
    steps: [
      'Unplug the connection box.',
      'Clear its underside, or move it away from the vent.',
      'Switch on, and watch the temperature on Home.',
    ],
    actions: ['reconnect', SCREEN_ACTIONS.survey],
    scene: OVERVIEW_SCENES.heat,
  },
  watchTemperature: {
    title: 'Watch the temperature',
    cause: 'Full sun alone can cause a warning. It does not stop commissioning.',
    steps: [
      'Do not cover the antenna to shade it.',
      'Check in a log that the temperature levels off.',
    ],
    actions: [SCREEN_ACTIONS.logs],
  },
  levelAntenna: {
    title: 'Level the antenna',
    cause: 'The antenna is further from its target tilt than the tolerance allows.',
    steps: [
      'Read on the Tilt and heading page which side to raise.',
      'Unplug the box, adjust the mount, and tighten the bolts crosswise.',
      'Switch on and read it again, since tightening can shift it.',
    ],
    actions: [SCREEN_ACTIONS.alignment, 'commission'],
    scene: createLevellingScene(PANEL),
  },
  setTargetTilt: {
    title: 'Set the maker’s target tilt',
    cause: 'Boresight expects a level antenna until you tell it otherwise.',
    steps: [
      'Enter the maker’s tilt and tolerance on the Tilt and heading page.',
      'Commission again.',
    ],
    actions: [SCREEN_ACTIONS.alignment, 'commission'],
  },
  calibrateNorth: {
    title: 'Calibrate true north',
    cause: 'The terminal does not know which way it faces.',
    steps: [
      'Make sure that the mount is tight and that everyone is clear of the antenna.',
      'Start the calibration, and leave the antenna still until it ends.',
    ],
    actions: ['calibrateNorth', 'reboot'],
  },
  uploadAgain: {
    title: 'Send the ephemeris to the terminal',
    cause: 'The file is on this phone, but the terminal has not loaded it.',
    steps: [
      'Stand close to the connection box.',
      'Keep Boresight open until the upload ends.',
      'If the terminal refuses the file, get a fresh one from the operator.',
    ],
    actions: ['uploadEphemeris', SCREEN_ACTIONS.ephemeris],
    scene: OVERVIEW_SCENES.ephemerisUpload,
  },
  obtainEphemeris: {
    title: 'Get a fresh ephemeris file',
    cause: 'The terminal needs a whole, current file from the operator.',
    steps: [
      'Ask the operator for the current file. It is often named ltef.csv.',
      'Save it on this phone as it is, without opening it in a spreadsheet.',
      'Choose it in step 3 of the installation.',
    ],
    actions: [SCREEN_ACTIONS.ephemeris, 'shareDiagnostics'],
    scene: OVERVIEW_SCENES.ephemerisUpload,
  },
  downloadElsewhere: {
    title: 'Download it over mobile data',
    cause: 'The terminal’s Wi-Fi has no internet until the terminal is in service.',
    steps: [
      'Turn Wi-Fi off, and download the file again.',
      'If the address needs a login, save the file with a browser and choose it instead.',
      'Join the terminal’s Wi-Fi again to upload it.',
    ],
    actions: [SCREEN_ACTIONS.ephemeris],
  },
  completeZones: {
    title: 'Complete the blockage settings',
    cause: 'Zones are sent only once they are saved and measured from true north.',
    steps: [
      'Set the site’s position, so that compass bearings can be corrected.',
      'Save the settings, then send the zones.',
    ],
    actions: [SCREEN_ACTIONS.blockage, 'sendZones'],
  },
  resendZones: {
    title: 'Get the zones confirmed',
    cause: 'The terminal may still transmit in a prohibited sector.',
    steps: [
      'Keep people away from the antenna and out of those sectors.',
      'Send the zones. Boresight reads them back and compares them.',
      'If they still differ, unplug the terminal and contact support.',
    ],
    actions: ['sendZones', 'commission', 'shareDiagnostics'],
  },
} satisfies Record<string, Remedy>;
