import {
  buildAntennaStatus,
  buildIdentity,
  buildReading,
} from '../../../../test/support/readingFixtures';
import { LINK_REMEDIES } from '../../constants/troubleshooting/linkRemedies';
import { QUESTIONS } from '../../constants/troubleshooting/questions';
import { SETUP_REMEDIES } from '../../constants/troubleshooting/setupRemedies';
import { SIGNAL_REMEDIES } from '../../constants/troubleshooting/signalRemedies';
import { SYMPTOMS } from '../../constants/troubleshooting/symptoms';
import { deriveFindings } from './findings';
import { detectSymptoms } from './symptomDetection';
import { traverseTree } from './troubleshootingTree';

const NO_SIGNAL = { serviceRegistered: false, sinrDb: null };
const PITCHED_ANTENNA = { antennas: [buildAntennaStatus({ pitchDeg: 9.6, rollDeg: 0 })] };

function buildObservations(readingOverrides, overrides = {}) {
  return {
    wifi: { isConnected: true, ssid: 'Terminal', ipAddress: null },
    terminalSsid: 'Terminal',
    terminal: { identity: buildIdentity(), reading: buildReading(readingOverrides) },
    installation: null,
    ephemerisFileName: 'ltef.csv',
    ...overrides,
  };
}

function buildJobObservations(overrides) {
  return {
    job: { terminalSerial: buildIdentity().serial, secondSerial: null },
    levelTarget: { tiltDeg: 0, toleranceDeg: 2 },
    blockage: null,
    areZonesConfirmed: false,
    ephemerisUpload: null,
    ...overrides,
  };
}

/** The remedy, or the first question that is put to the user. */
function getFirstStep(symptomId, observations) {
  const { node } = traverseTree(SYMPTOMS[symptomId].root, deriveFindings(observations), []);
  return node.question ?? node;
}

describe('deriveFindings', () => {
  test.each([
    ['offline', {}, LINK_REMEDIES.noFault],
    ['offline', { ...NO_SIGNAL, antennaHealthy: false }, QUESTIONS.cableDamaged],
    ['offline', { ...NO_SIGNAL, positionFix: '2d' }, QUESTIONS.antennaCovered],
    ['offline', { ...NO_SIGNAL, ephemerisLoaded: false }, SETUP_REMEDIES.uploadAgain],
    ['offline', { ...NO_SIGNAL, northCalibration: 'notStarted' }, SETUP_REMEDIES.calibrateNorth],
    ['offline', { serviceRegistered: false }, QUESTIONS.activationConfirmed],
    [
      'offline',
      { serviceRegistered: false, sinrDb: -9, blockageDetected: true },
      QUESTIONS.mountMovable,
    ],
    ['ephemeris', { ephemerisLoaded: false }, SETUP_REMEDIES.uploadAgain],
    ['lowSinr', { sinrDb: 0 }, LINK_REMEDIES.noFault],
    ['lowSinr', { sinrDb: -1, lteInterference: true }, QUESTIONS.cableDamaged],
    ['heat', { temperatureC: 70 }, QUESTIONS.heatTrapped],
    ['heat', { temperatureC: 72 }, SETUP_REMEDIES.coolAntenna],
    ['antennaFault', { temperatureC: 72 }, SETUP_REMEDIES.coolAntenna],
    ['interference', { lteInterference: null }, SIGNAL_REMEDIES.measureInterference],
    ['notLevel', PITCHED_ANTENNA, QUESTIONS.tiltIntended],
  ])('%s with reading %j skips what the reading answers', (symptomId, reading, expectedStep) => {
    expect(getFirstStep(symptomId, buildObservations(reading))).toBe(expectedStep);
  });

  test.each([
    ['heat', { temperatureC: null }],
    ['noPositionFix', { positionFix: null }],
    ['lowSinr', { sinrDb: null }],
    ['noSatellite', { sinrDb: null, serviceRegistered: null }],
    ['serviceUnknown', { serviceRegistered: null }],
    ['trueNorth', { northCalibration: null }],
    ['notLevel', { antennas: [] }],
    ['blocked', { blockageDetected: false }],
  ])('%s with reading %j asks its first question', (symptomId, reading) => {
    expect(getFirstStep(symptomId, buildObservations(reading))).toBe(
      SYMPTOMS[symptomId].root.question,
    );
  });

  test('detects that the phone moved to another network', () => {
    const wifi = { isConnected: true, ssid: 'Office', ipAddress: null };
    const { onTerminalWifi } = deriveFindings(buildObservations({}, { wifi, terminal: null }));
    expect(onTerminalWifi).toEqual({ isYes: false, evidence: 'The phone is on Office' });
  });

  test('asks about the network when the phone withholds the SSID', () => {
    const wifi = { isConnected: true, ssid: null, ipAddress: null };
    expect(getFirstStep('noTerminal', buildObservations({}, { wifi, terminal: null }))).toBe(
      QUESTIONS.onTerminalWifi,
    );
  });

  test('compares tilt with the target of the job', () => {
    const installation = buildJobObservations({ levelTarget: { tiltDeg: 10, toleranceDeg: 1 } });
    expect(getFirstStep('notLevel', buildObservations(PITCHED_ANTENNA, { installation }))).toBe(
      LINK_REMEDIES.noFault,
    );
  });

  test('a failed upload counts although the terminal holds an earlier ephemeris', () => {
    const installation = buildJobObservations({
      ephemerisUpload: { status: 'failed', error: 'Rejected.' },
    });
    expect(getFirstStep('ephemeris', buildObservations({}, { installation }))).toBe(
      QUESTIONS.fileRejected,
    );
  });
});

describe('detectSymptoms', () => {
  test('returns none for a healthy terminal', () => {
    expect(detectSymptoms(buildReading(), false)).toEqual([]);
  });

  test('lists the offline reason before the warnings', () => {
    const reading = {
      ...buildReading({ temperatureC: 55, lteInterference: true }),
      offlineReason: 'notRegistered',
    };
    expect(detectSymptoms(reading, false)).toEqual(['noService', 'heat', 'interference']);
  });

  test.each([
    [true, 'noWifi'],
    [false, 'noTerminal'],
  ])('without a reading and with isOffWifi=%s returns %s', (isOffWifi, expectedId) => {
    expect(detectSymptoms(null, isOffWifi)).toEqual([expectedId]);
  });
});
