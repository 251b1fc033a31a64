import { DEFAULT_TERMINAL_CONTROLS as DEFAULTS, type TerminalControls } from '../terminal/controls';
import type { ChoiceGroup } from './ChoiceGroups';

export const TERMINAL_CHOICE_GROUPS: ChoiceGroup<TerminalControls>[] = [
  {
    title: 'Equipment',
    choices: [
      {
        label: 'Interface',
        options: {
          'Boresight terminal API': { mode: 'boresight' },
          'OneWeb, Intellian-like': { mode: 'intellian' },
          'OneWeb, Hughes-like': { mode: 'hughes' },
          'Not a terminal': { mode: 'otherDevice' },
        },
      },
      {
        label: 'Antenna',
        options: {
          'Flat panel, single': { antennaType: 'flatSingle' },
          'Flat panel, dual': { antennaType: 'flatDual' },
          Parabolic: { antennaType: 'parabolic' },
        },
      },
      { label: 'PP type', options: { No: { ppType: false }, Yes: { ppType: true } } },
      {
        label: 'Serial',
        options: {
          [DEFAULTS.serial]: { serial: DEFAULTS.serial },
          UT87654321: { serial: 'UT87654321' },
        },
      },
      {
        label: 'Login',
        options: { None: { password: null }, 'admin / terminal': { password: 'terminal' } },
      },
      {
        label: 'Zone limit',
        options: {
          [`${DEFAULTS.maxZoneCount} zones`]: { maxZoneCount: DEFAULTS.maxZoneCount },
          '2 zones': { maxZoneCount: 2 },
        },
      },
    ],
  },
  {
    title: 'Readings',
    choices: [
      {
        label: 'Temperature',
        options: {
          Normal: { temperatureC: DEFAULTS.temperatureC },
          'Warning, 55 °C': { temperatureC: 55 },
          'Critical, 72 °C': { temperatureC: 72 },
        },
      },
      {
        label: 'Tilt',
        options: {
          Level: { pitchDeg: DEFAULTS.pitchDeg, rollDeg: DEFAULTS.rollDeg },
          '5° off level': { pitchDeg: 4, rollDeg: -3 },
        },
      },
      {
        label: 'LTE interference',
        options: {
          Clear: { interference: 'clear' },
          Detected: { interference: 'detected' },
          'Not measured': { interference: 'notMeasured' },
        },
      },
      {
        label: 'Satellites',
        options: { Moving: { skyMotion: 'live' }, Frozen: { skyMotion: 'frozen' } },
      },
    ],
  },
  {
    title: 'Faults',
    footnote: 'Position, true north and service fail only when their allowed time runs out.',
    choices: [
      {
        label: 'Link',
        options: {
          Answers: { link: 'up' },
          Silent: { link: 'hanging' },
          'No terminal': { link: 'refused' },
        },
      },
      {
        label: 'Replies',
        options: {
          Normal: { responseFault: 'none' },
          Slow: { responseFault: 'slow' },
          Malformed: { responseFault: 'malformed' },
          Partial: { responseFault: 'partial' },
        },
      },
      {
        label: 'Service',
        options: {
          Online: { serviceFault: 'none' },
          'No position fix': { serviceFault: 'noFix' },
          'No satellite': { serviceFault: 'noSatellite' },
          Blocked: { serviceFault: 'blocked' },
          'Not activated': { serviceFault: 'notActivated' },
          'Low SINR': { serviceFault: 'lowSinr' },
        },
      },
      {
        label: 'Ephemeris',
        options: { Loaded: { ephemerisLoaded: true }, Missing: { ephemerisLoaded: false } },
      },
      {
        label: 'Failing check',
        options: {
          None: { failingCheck: 'none' },
          Terminal: { failingCheck: 'terminal' },
          Antenna: { failingCheck: 'antenna' },
          Level: { failingCheck: 'level' },
          Zones: { failingCheck: 'zones' },
          Ephemeris: { failingCheck: 'ephemeris' },
          Position: { failingCheck: 'position' },
          'True north': { failingCheck: 'trueNorth' },
          Service: { failingCheck: 'service' },
        },
      },
    ],
  },
];
