import { DEV_API_PATHS } from '../devApi';
import { DEFAULT_POSITION, type DeviceSettings } from '../device/deviceSettings';
import type { ChoiceGroup } from './ChoiceGroups';

export const DEVICE_CHOICE_GROUPS: ChoiceGroup<DeviceSettings>[] = [
  {
    title: 'Network',
    footnote: 'Airplane mode leaves the Wi-Fi on, so the terminal stays reachable.',
    choices: [
      {
        label: 'Internet',
        options: {
          Online: { internet: 'online' },
          'Airplane mode': { internet: 'offline' },
          'Requests get no answer': { internet: 'unresponsive' },
        },
      },
      {
        label: 'Wi-Fi',
        options: {
          'The terminal’s': { wifi: 'terminal' },
          'One with no terminal': { wifi: 'other' },
          Off: { wifi: 'off' },
        },
      },
    ],
  },
  {
    title: 'Permissions',
    choices: [
      {
        label: 'Camera',
        options: {
          Allowed: { cameraPermission: 'granted' },
          'Not asked yet': { cameraPermission: 'prompt' },
          Denied: { cameraPermission: 'denied' },
        },
      },
      {
        label: 'Location',
        options: {
          Allowed: { locationPermission: 'granted' },
          'Not asked yet': { locationPermission: 'prompt' },
          Denied: { locationPermission: 'denied' },
        },
      },
    ],
  },
  {
    title: 'Camera and sensors',
    footnote: 'In the sky sweep, drag or use the arrow keys to aim.',
    choices: [
      {
        label: 'Scanner sees',
        options: {
          'The terminal’s label': { isWebcamUsed: false, cameraImageUrl: DEV_API_PATHS.label },
          Nothing: { isWebcamUsed: false, cameraImageUrl: null },
          'Your webcam': { isWebcamUsed: true },
        },
      },
      {
        label: 'Position',
        options: {
          'Beside the terminal': { position: DEFAULT_POSITION },
          'No fix': { position: null },
        },
      },
      {
        label: 'Motion sensors',
        options: {
          'As on Android': { hasSensors: true, rotationConvention: 'android' },
          'As on iOS': { hasSensors: true, rotationConvention: 'ios' },
          None: { hasSensors: false },
        },
      },
      {
        label: 'Sensor noise',
        options: {
          None: { sensorNoiseDeg: 0 },
          '1°': { sensorNoiseDeg: 1 },
          '3°': { sensorNoiseDeg: 3 },
        },
      },
      {
        label: 'Phone held',
        options: { Upright: { isHeldSideways: false }, Sideways: { isHeldSideways: true } },
      },
      {
        label: 'Compass',
        options: {
          Calibrated: { compassAccuracyLevel: 3 },
          Uncalibrated: { compassAccuracyLevel: 0 },
        },
      },
    ],
  },
  {
    title: 'Display',
    choices: [
      {
        label: 'Text size',
        options: { '100%': { fontScale: 1 }, '130%': { fontScale: 1.3 }, '200%': { fontScale: 2 } },
      },
    ],
  },
  {
    title: 'Storage and build',
    footnote: 'The notice is a build setting: restart the app after changing it.',
    choices: [
      {
        label: 'Disk',
        options: { 'Has space': { isDiskFull: false }, Full: { isDiskFull: true } },
      },
      {
        label: 'Migration notice',
        options: { Off: { hasMigrationNotice: false }, On: { hasMigrationNotice: true } },
      },
    ],
  },
];
