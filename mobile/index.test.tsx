import '../test/phone/phoneRuntime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, screen, waitFor, within } from '@testing-library/react-native/pure';
import { startTerminalStandIn } from '../dev/terminal/standIn';
import {
  emitLayoutEvents,
  launchShippedEntry,
  openRoute,
  returnToFirstScreen,
} from '../test/phone/phoneDriver';
import * as jobFlow from '../test/phone/phoneJobFlow';
import { getRouteParams } from '../test/phone/routeParams';
import { SIGNED_IN_GROUPS, SIGNED_OUT_GROUPS } from './src/navigation/routeGroups';
import { getPorts } from './src/services/ports.service';
import { createSecretStorage } from './src/services/storage/secrets.service';
import { listRecords } from './src/store/records/recordStore';
import { reportStore } from './src/store/report/reportStore';

const JOB_TIMEOUT_MS = 180_000;

const consoleError = jest.spyOn(console, 'error');

const listScreens = (groups) => groups.flatMap((group) => Object.entries(group.screens));

async function expectScreenToOpen(routeName, component) {
  const params = await getRouteParams(routeName);
  await openRoute(routeName, params);
  try {
    const openedScreen = await waitFor(() => screen.UNSAFE_getAllByType(component).at(-1));
    await emitLayoutEvents(openedScreen);
    expect(within(openedScreen).queryAllByRole('button').length).toBeGreaterThan(0);
  } finally {
    await returnToFirstScreen();
  }
}

let terminal;

beforeAll(async () => {
  terminal = await startTerminalStandIn({ port: 0 });
  launchShippedEntry({
    BORESIGHT_FIREBASE_API_KEY: 'key',
    BORESIGHT_FIREBASE_PROJECT_ID: 'installers',
    BORESIGHT_TERMINAL_ADDRESS: terminal.address,
  });
  await screen.findByLabelText('E-mail');
}, JOB_TIMEOUT_MS);

afterEach(() => {
  const errors = consoleError.mock.calls.splice(0);
  expect(errors.map(String)).toEqual([]);
});

afterAll(async () => {
  cleanup();
  await terminal.stop();
});

test.each(['crypto', 'document', 'localStorage'])('runs with no global %s', (name) => {
  expect(globalThis[name]).toBeUndefined();
});

describe('signed out', () => {
  test.each(listScreens(SIGNED_OUT_GROUPS))('opens %s', expectScreenToOpen);
});

describe('after a whole job', () => {
  beforeAll(async () => {
    await jobFlow.signIn();
    await jobFlow.connectTerminal();
    await jobFlow.prepareJob();
    await jobFlow.positionAntenna();
    await jobFlow.commissionTerminal();
    await jobFlow.generateReport('Harbour roof');
    await returnToFirstScreen();
    await jobFlow.downloadLog();
    await returnToFirstScreen();
  }, JOB_TIMEOUT_MS);

  test('the PDF is in the media store', async () => {
    const [{ revisions }] = listRecords(reportStore);
    const bytes = await getPorts().mediaStore.get(revisions[0].pdfKey);
    expect(new TextDecoder().decode(bytes)).toContain('Harbour roof');
  });

  test('the Firebase session is in the keychain, and not in AsyncStorage', async () => {
    const secrets = createSecretStorage(getPorts().keychain);
    expect(await secrets.getItem('firebase:authUser:key:[DEFAULT]')).toContain('refresh-token');
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedEntries)).not.toContain('refresh-token');
  });

  test.each(listScreens(SIGNED_IN_GROUPS))('opens %s', expectScreenToOpen);
});
