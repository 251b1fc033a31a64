import { MIN_FLAT_PANEL_SINR_DB } from '../../domain/readings/onlineRule';
import { WARNING_TEMPERATURE_RANGE_C } from '../../domain/readings/temperatureBands';
import type { Question } from '../../types/troubleshooting.types';
import { PANEL } from '../drawings/models/antennas';
import { createCableScene, createLevellingScene } from '../drawings/scenes/antennaScenes';
import { INSTALLED_MOUNT_SCENES } from '../drawings/scenes/mountScenes';
import { OVERVIEW_SCENES } from '../drawings/scenes/overviewScenes';
import { SAFETY_SCENES } from '../drawings/scenes/safetyScenes';
import { WIRING_SCENES } from '../drawings/scenes/wiringScenes';

export const QUESTIONS = {
  phoneOnWifi: { text: 'Is this phone on Wi-Fi?', findingId: 'phoneOnWifi' },
  onTerminalWifi: {
    text: 'Is the phone on the terminal’s own Wi-Fi?',
    hint: 'Compare the name in the phone’s Wi-Fi settings with the label on the box or router.',
    findingId: 'onTerminalWifi',
    scene: OVERVIEW_SCENES.wifiLink,
  },
  terminalResponds: { text: 'Does the terminal answer?', findingId: 'terminalResponds' },
  networkListed: {
    text: 'Is the terminal’s Wi-Fi in the phone’s list?',
    hint: 'Stand near the connection box, and look in the phone’s Wi-Fi settings.',
    scene: OVERVIEW_SCENES.wifiLink,
  },
  boxPowered: { text: 'Does the connection box show any light?', scene: WIRING_SCENES.desktopWifi },
  passwordRequested: { text: 'Does Connect ask for a password, or refuse yours?' },
  vpnActive: { text: 'Is a VPN running on this phone?' },
  serialMatches: {
    text: 'Does the terminal report this installation’s serial number?',
    findingId: 'serialMatches',
  },
  labelMatchesJob: {
    text: 'Does the antenna’s label match the serial number in the installation?',
  },
  antennaHealthy: {
    text: 'Does the antenna report that it is healthy?',
    findingId: 'antennaHealthy',
  },
  cableDamaged: {
    text: 'Is the cable damaged, or a plug wet or loose?',
    hint: 'Unplug the connection box before you go near the antenna or touch a plug.',
    scene: createCableScene(PANEL),
  },
  hasPositionFix: { text: 'Does the terminal know its position?', findingId: 'hasPositionFix' },
  antennaCovered: {
    text: 'Does anything cover the antenna?',
    hint: 'Look for snow, ice, leaves, packing film or a roof overhead.',
  },
  ephemerisLoaded: { text: 'Does the terminal hold an ephemeris?', findingId: 'ephemerisLoaded' },
  ephemerisAccepted: {
    text: 'Did the terminal accept the ephemeris?',
    findingId: 'ephemerisAccepted',
  },
  hasEphemerisFile: { text: 'Is there an ephemeris in Boresight?', findingId: 'hasEphemerisFile' },
  downloadFailed: { text: 'Did a download fail?' },
  fileRejected: {
    text: 'Was the file itself refused?',
    hint: 'Answer No if the connection broke during the upload.',
    findingId: 'fileRejected',
  },
  satelliteBlocked: {
    text: 'Does anything rise high into the antenna’s sky?',
    hint: 'Look for trees, walls, masts and cranes, as seen from the antenna.',
    findingId: 'satelliteBlocked',
    scene: OVERVIEW_SCENES.skyView,
  },
  mountMovable: { text: 'Can the antenna be raised or moved?', scene: OVERVIEW_SCENES.skyView },
  hasSignal: {
    text: 'Does the terminal receive a satellite?',
    hint: 'It does if it shows a SINR value.',
    findingId: 'hasSignal',
  },
  serviceRegistered: {
    text: 'Is the service up?',
    hint: 'It is if a website opens over the terminal’s Wi-Fi, with mobile data off.',
    findingId: 'serviceRegistered',
  },
  activationConfirmed: { text: 'Has the operator confirmed that this terminal is activated?' },
  sinrSufficient: {
    text: `Is the SINR ${MIN_FLAT_PANEL_SINR_DB} dB or more?`,
    findingId: 'sinrSufficient',
  },
  dipsAreBrief: { text: 'Does the signal dip only for a moment, about every two minutes?' },
  boxRestarts: { text: 'Do the box’s lights or its Wi-Fi go off at each drop?' },
  mountSways: { text: 'Does the mount move in the wind?', scene: INSTALLED_MOUNT_SCENES.pole },
  antennaLevel: {
    text: 'Is the antenna at its target tilt?',
    findingId: 'antennaLevel',
    scene: createLevellingScene(PANEL),
  },
  tiltIntended: { text: 'Does the maker’s manual ask for this tilt?' },
  northCalibrated: { text: 'Is true north calibrated?', findingId: 'northCalibrated' },
  interferenceMeasured: {
    text: 'Has the terminal measured LTE interference?',
    findingId: 'interferenceMeasured',
  },
  interferenceDetected: {
    text: 'Does the terminal report LTE interference?',
    findingId: 'interferenceDetected',
  },
  antennaEarthed: { text: 'Are the antenna and the mount earthed?', scene: SAFETY_SCENES.earthing },
  temperatureNormal: {
    text: `Is the antenna below ${WARNING_TEMPERATURE_RANGE_C.min} °C?`,
    findingId: 'temperatureNormal',
  },
  temperatureCritical: {
    text: `Is it above ${WARNING_TEMPERATURE_RANGE_C.max} °C?`,
    findingId: 'temperatureCritical',
  },
  heatTrapped: {
    text: 'Is it near a hot vent, or is its underside closed in?',
    scene: OVERVIEW_SCENES.heat,
  },
  zonesConfirmed: { text: 'Has the terminal confirmed the zones?', findingId: 'zonesConfirmed' },
  zonesReady: {
    text: 'Are the sectors saved, and measured from true north?',
    findingId: 'zonesReady',
  },
} satisfies Record<string, Question>;
