import type { Remedy } from '../../types/troubleshooting.types';
import { OVERVIEW_SCENES } from '../drawings/scenes/overviewScenes';
import { SAFETY_SCENES } from '../drawings/scenes/safetyScenes';
import { SCREEN_ACTIONS } from './actions';

export const SIGNAL_REMEDIES = {
  uncoverAntenna: {
    title: 'Uncover the antenna',
    cause:
      'Snow, ice, leaves or a roof over the antenna weaken both the satellite and the GPS signal.',
    steps: [
      'Unplug the connection box.',
      'Clear the antenna with a soft brush or cloth. Do not scrape it.',
      'Step back, switch on and wait a few minutes.',
    ],
    actions: ['reconnect'],
  },
  waitForFix: {
    title: 'Give it time to find its position',
    cause: 'The first GPS fix at a new site is the slowest.',
    steps: [
      'Leave the terminal on and still for four minutes.',
      'Move other transmitters away from the antenna.',
      'If there is still no fix, switch it off and on once. Then contact support.',
    ],
    actions: ['commission', 'reboot', 'shareDiagnostics'],
  },
  moveAntenna: {
    title: 'Raise or move the antenna',
    cause: 'Service drops each time the satellite passes behind the obstruction.',
    steps: [
      'Survey other spots, and compare their forecasts before you drill.',
      'Unplug the connection box, then move the antenna.',
      'Scan the sky from the new spot, and recalibrate north.',
    ],
    actions: [SCREEN_ACTIONS.survey, 'calibrateNorth'],
    scene: OVERVIEW_SCENES.skyView,
  },
  recordObstruction: {
    title: 'Record the obstruction',
    cause: 'An obstruction that stays will keep interrupting service.',
    steps: [
      'Mark it as a sector, and save the blockage settings.',
      'Send the zones to the terminal.',
      'Show the customer the forecast before you close the ticket.',
    ],
    actions: [SCREEN_ACTIONS.scan, 'sendZones'],
    scene: OVERVIEW_SCENES.skyView,
  },
  refreshEphemeris: {
    title: 'Load a current ephemeris',
    cause: 'The antenna is ready, so it may be searching where the satellites no longer are.',
    steps: [
      'Upload an ephemeris that is less than 30 days old.',
      'Let the terminal search for 15 minutes.',
      'If it finds nothing, ask the operator whether this site has coverage.',
    ],
    actions: ['uploadEphemeris', 'reboot', 'shareDiagnostics'],
    scene: OVERVIEW_SCENES.ephemerisUpload,
  },
  requestActivation: {
    title: 'Ask the operator to activate it',
    cause: 'Signal with no service suggests that the network does not know this terminal yet.',
    steps: [
      'Leave the antenna alone. It has found the satellite.',
      'Give the operator the serial number and the site’s position.',
      'When they confirm, commission again.',
    ],
    actions: ['shareDiagnostics', 'commission'],
    scene: OVERVIEW_SCENES.satelliteLink,
  },
  registerAgain: {
    title: 'Let it register again',
    cause: 'A terminal can take a while to register after it is activated.',
    steps: [
      'Wait 15 minutes.',
      'Restart it once: unplug the box, count to thirty, and plug it in.',
      'If it stays offline, send the diagnostics file to the operator.',
    ],
    actions: ['commission', 'reboot', 'shareDiagnostics'],
  },
  normalHandover: {
    title: 'These are normal handovers',
    cause:
      'The terminal changes satellite about every two minutes, and the SINR dips for a moment.',
    steps: [
      'Leave the antenna alone.',
      'To be sure, check in a log that the dips fall on the handovers.',
    ],
    actions: [SCREEN_ACTIONS.logs],
    scene: OVERVIEW_SCENES.satelliteLink,
  },
  stabilizePower: {
    title: 'Give it steady power',
    cause: 'The box restarts when its supply sags.',
    steps: [
      'Use the maker’s power supply, on a socket of its own.',
      'On DC power, measure the voltage at the box while it runs.',
      'Check that the antenna cable is within the maker’s length.',
    ],
    actions: ['reconnect', 'shareDiagnostics'],
  },
  stiffenMount: {
    title: 'Stiffen the mount',
    cause: 'A mount that sways takes the beam off the satellite.',
    steps: [
      'Unplug the connection box.',
      'Tighten every clamp. Shorten or brace the mast.',
      'Switch on, check the level, and recalibrate north.',
    ],
    actions: ['calibrateNorth', SCREEN_ACTIONS.alignment],
    guideId: 'mount.pole',
  },
  analyseLog: {
    title: 'Find the pattern in a log',
    cause: 'The cause does not show in a single reading.',
    steps: [
      'Open a log that covers the trouble.',
      'Weak signal in one direction means an obstruction. In all directions, suspect heavy rain or the cable.',
      'If there is no pattern, send the diagnostics file to support.',
    ],
    actions: [SCREEN_ACTIONS.logs, 'shareDiagnostics'],
  },
  measureInterference: {
    title: 'Measure the interference',
    cause: 'Not measured does not mean clear.',
    steps: [
      'Run the LTE check.',
      'If this terminal cannot measure it, note any mobile mast nearby in the report.',
    ],
    actions: [SCREEN_ACTIONS.lteCheck],
    scene: OVERVIEW_SCENES.interference,
  },
  earthAntenna: {
    title: 'Earth the antenna and the mount',
    cause: 'Poor earthing can let interference in through the cable.',
    steps: [
      'Unplug the connection box.',
      'Bond both to the building’s earth, on bare metal.',
      'Switch on, and run the LTE check again.',
    ],
    actions: [SCREEN_ACTIONS.lteCheck],
    scene: SAFETY_SCENES.earthing,
    guideId: 'safety',
  },
  moveFromTransmitter: {
    title: 'Move away from the transmitter',
    cause: 'The cabling is sound, so a mobile mast, booster or LTE router may be too close.',
    steps: [
      'Switch off any LTE router or booster on site, and test again.',
      'Make sure that the antenna cable is the screened type that the maker names.',
      'Otherwise move the antenna further off, or below a parapet that hides the mast.',
    ],
    actions: [SCREEN_ACTIONS.lteCheck, SCREEN_ACTIONS.survey],
    scene: OVERVIEW_SCENES.interference,
  },
} satisfies Record<string, Remedy>;
