import { mapValues, noop } from 'es-toolkit';
import { fetchEmulatorHosts, PROJECT_ID } from '../../emulators/emulatorHosts';
import { createMemoryRecordBackends } from '../../support/memoryRecordBackends';
import '../../support/mockNativeModules';

// AsyncStorage outlives a launch.
const { keyValueStore } = createMemoryRecordBackends();

const requireAppModule = (path) => jest.requireActual(`@boresight/mobile/src/${path}`);

async function connectToEmulators() {
  const { createEmulatorClients } = jest.requireActual('../../../dev/ports/emulatorClients');
  return createEmulatorClients({
    projectId: PROJECT_ID,
    emulatorHosts: await fetchEmulatorHosts(),
  });
}

/** Runs the app's stores and outbox from freshly loaded modules, as a launch on a phone does. */
export async function launchAppProcess(storagePorts, account) {
  let isKilled = false;
  const rejectAfterKill = (port) =>
    mapValues(port, (_method, name) => async (...args) => {
      return isKilled ? Promise.reject(new Error('The process was killed')) : port[name](...args);
    });

  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => rejectAfterKill(keyValueStore));
  jest.doMock('@boresight/mobile/src/services/system/appEvents.service', () => ({
    watchRetryTriggers: () => noop,
  }));
  requireAppModule('services/ports.service').registerPorts({
    ...mapValues(storagePorts, rejectAfterKill),
    firebase: await connectToEmulators(),
  });
  const { startOutbox, flushOutbox } = requireAppModule('store/outbox/outbox');
  const { closeRecordSession } = requireAppModule('store/records/recordSession');
  await requireAppModule('store/account/accountStore').signIn(account);
  const stopOutbox = startOutbox();

  return {
    ...requireAppModule('store/media/mediaQueueStore'),
    ...requireAppModule('store/records/recordStore'),
    ...requireAppModule('store/report/reportShareStore'),
    ...requireAppModule('store/warranty/warrantyStore'),
    flushOutbox,
    kill() {
      isKilled = true;
      stopOutbox();
      closeRecordSession();
    },
  };
}
