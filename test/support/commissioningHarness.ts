import AsyncStorage from '@react-native-async-storage/async-storage';
import { createEphemerisSample } from '../../dev/samples/ephemerisSample';
import { registerPorts } from '../../mobile/src/services/ports.service';
import { importEphemerisFile } from '../../mobile/src/store/commissioning/ephemerisFileStore';
import { jobStore } from '../../mobile/src/store/jobs/jobStore';
import { openRecordSession } from '../../mobile/src/store/records/recordSession';
import { saveRecord } from '../../mobile/src/store/records/transaction';
import { blockageStore } from '../../mobile/src/store/sky/blockageStore';
import { startMonitoring, stopMonitoring } from '../../mobile/src/store/terminal/linkStore';
import { buildJob } from './jobFixtures';
import { createMemoryStoragePorts } from './memoryStoragePorts';
import { buildIdentity, buildStatus } from './readingFixtures';
import { buildBlockageConfig, buildSector } from './skyFixtures';

export const JOB_ID = 'job-1';

function createMockDriver() {
  const setZones = jest.fn(async () => {});
  return {
    getStatus: jest.fn(async () => buildStatus()),
    zones: { maxCount: 8, setZones, getZones: jest.fn(async () => setZones.mock.lastCall[0]) },
    uploadEphemeris: jest.fn(async () => {}),
    startNorthCalibration: jest.fn(async () => {}),
  };
}

export function importSampleEphemeris(fileName = 'ltef.csv', satelliteCount = 580) {
  return importEphemerisFile(
    fileName,
    new TextEncoder().encode(createEphemerisSample(Date.now(), satelliteCount)),
    null,
  );
}

export function saveJobBlockage(overrides = {}) {
  const values = { sectors: [buildSector(350, 20, 30)], northReference: 'true', ...overrides };
  return saveRecord(blockageStore, JOB_ID, buildBlockageConfig(values));
}

/** Under fake timers: a job in commissioning, an ephemeris file, and the job's terminal connected. */
export async function startCommissioningHarness() {
  stopMonitoring();
  jest.useFakeTimers();
  await AsyncStorage.clear();
  const ports = { ...createMemoryStoragePorts(), wifi: { getInfo: async () => ({ ssid: null }) } };
  registerPorts(ports);
  await openRecordSession('user-1');
  await saveRecord(jobStore, JOB_ID, buildJob({ state: 'commissioning' }));
  await saveJobBlockage();
  await importSampleEphemeris();
  const driver = createMockDriver();
  startMonitoring({ driver, identity: buildIdentity() });
  return { driver, ports };
}
