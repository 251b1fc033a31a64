import type { Remedy } from '../../types/troubleshooting.types';
import { OVERVIEW_SCENES } from '../drawings/scenes/overviewScenes';
import { WIRING_SCENES } from '../drawings/scenes/wiringScenes';
import { SCREEN_ACTIONS } from './actions';

export const LINK_REMEDIES = {
  noFault: {
    title: 'This is working now',
    cause: 'The fault has cleared, or it comes and goes.',
    steps: [
      'If a check failed earlier, commission again.',
      'If the fault returns, send the diagnostics file to support.',
    ],
    actions: ['shareDiagnostics', 'commission'],
  },
  joinWifi: {
    title: 'Join the terminal’s Wi-Fi',
    cause: 'Phones often leave a Wi-Fi that has no internet.',
    steps: [
      'Join the network in the phone’s Wi-Fi settings.',
      'If the phone warns that there is no internet, choose to stay connected.',
      'Turn off auto-join for other networks nearby.',
    ],
    actions: ['reconnect'],
    scene: OVERVIEW_SCENES.wifiLink,
  },
  findWifi: {
    title: 'Bring the Wi-Fi into reach',
    cause:
      'The box has power, but it is still starting, is too far away, or has no Wi-Fi of its own.',
    steps: [
      'Wait two minutes, then look again beside the box.',
      'If a separate router provides the Wi-Fi, check its power and its cable.',
      'Ask whether the network was renamed or hidden.',
    ],
    actions: ['reconnect'],
    scene: WIRING_SCENES.desktopRouter,
  },
  restorePower: {
    title: 'Restore the power',
    cause: 'The connection box gets no power.',
    steps: [
      'Check the socket, the switch and both ends of the power lead.',
      'On DC power, check the fuse, the voltage and the polarity.',
      'Make sure that everyone is clear of the antenna, then switch on.',
    ],
    actions: ['reconnect'],
    scene: WIRING_SCENES.desktopWifi,
  },
  enterPassword: {
    title: 'Enter the terminal’s password',
    cause: 'The terminal has its own login, which can differ from the Wi-Fi password.',
    steps: [
      'Get the user name and password from the work order or the operator.',
      'Enter them on Connect. Do not guess: repeated tries can lock the login.',
    ],
    actions: [SCREEN_ACTIONS.connect],
  },
  disableVpn: {
    title: 'Pause the VPN',
    cause: 'A VPN can keep the phone from reaching local addresses.',
    steps: [
      'Switch the VPN off while you work.',
      'If your company enforces it, ask them to allow local network access.',
    ],
    actions: ['reconnect'],
  },
  checkAddress: {
    title: 'Check the address and the permission',
    cause: 'The phone is on the right Wi-Fi, but its requests do not reach the terminal.',
    steps: [
      'If the terminal was just switched on, wait two minutes.',
      'On an iPhone, allow Local Network for Boresight in the phone’s settings.',
      'Compare the address on Connect with the maker’s manual.',
    ],
    actions: ['reconnect', SCREEN_ACTIONS.connect],
  },
  joinOwnTerminal: {
    title: 'Connect to the right terminal',
    cause: 'The installation’s serial number is right, so another terminal is answering.',
    steps: [
      'Forget the other terminal’s network in the phone’s Wi-Fi settings.',
      'Join the network of the box that is wired to this antenna.',
    ],
    actions: ['reconnect', 'commission'],
  },
  correctSerial: {
    title: 'Use the serial number on the label',
    cause: 'A label has several barcodes, and a product number can look like a serial number.',
    steps: ['Scan or type the code marked S/N or Serial.', 'Commission again.'],
    actions: [SCREEN_ACTIONS.serial],
  },
} satisfies Record<string, Remedy>;
