import { registerPorts } from '@boresight/mobile/src/services/ports.service';
import { jobStore } from '@boresight/mobile/src/store/jobs/jobStore';
import { openRecordSession } from '@boresight/mobile/src/store/records/recordSession';
import { saveRecord } from '@boresight/mobile/src/store/records/transaction';
import { updateSettings } from '@boresight/mobile/src/store/settings/preferencesStore';
import { stopMonitoring, useLinkStore } from '@boresight/mobile/src/store/terminal/linkStore';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildJob } from './jobFixtures';
import { createMemoryStoragePorts } from './memoryStoragePorts';
import { buildIdentity, buildReading } from './readingFixtures';

export const JOB = buildJob({ state: 'commissioned' });

/** Opens storage that holds only `JOB`. The printer's file contains the markup that it was given. */
export async function startReportHarness() {
  const storagePorts = createMemoryStoragePorts();
  const printToFile = jest.fn((markup) =>
    storagePorts.files.writeCacheFile('print.pdf', Buffer.from(markup)),
  );
  const ports = { ...storagePorts, printer: { printToFile } };
  registerPorts(ports);
  stopMonitoring();
  await AsyncStorage.clear();
  await openRecordSession(JOB.userId);
  await saveRecord(jobStore, JOB.id, JOB);
  return ports;
}

export async function receiveReading({ serial, terminalId = serial, sinrDb }) {
  await updateSettings({ lastTerminalId: terminalId });
  useLinkStore.setState({
    linkState: 'connected',
    identity: buildIdentity({ serial }),
    reading: buildReading({ terminalSerial: serial, sinrDb, at: Date.now() }),
  });
}
