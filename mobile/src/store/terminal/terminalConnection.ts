import { noop } from 'es-toolkit';
import { isOtherNetwork, isOtherSerial } from '../../domain/readings/terminalMatching';
import { getPorts } from '../../services/ports.service';
import { createPoller, type Poller } from '../../services/scheduling/poller.service';
import {
  deleteTerminalCredentials,
  NO_CREDENTIALS,
  readTerminalCredentials,
  writeTerminalCredentials,
} from '../../services/storage/terminalCredentials.service';
import {
  isAppInForeground,
  watchForeground,
  watchRetryTriggers,
} from '../../services/system/appEvents.service';
import { readWifiInfo } from '../../services/system/wifiInfo.service';
import { connectToTerminal } from '../../services/terminal/connect.service';
import type { TerminalConnection } from '../../services/terminal/detect.service';
import { hasErrorCode } from '../../services/terminal/terminalError';
import type { ConnectRequest, TerminalRecord } from '../../types/link.types';
import type { Unsubscribe } from '../../types/ports.types';
import { getCurrentRole } from '../account/accountStore';
import { assertSessionIsCurrent, getRecordSession } from '../records/recordSession';
import { getRecord } from '../records/recordStore';
import { getSettings, updateSettings } from '../settings/preferencesStore';
import { showToast } from '../system/dialogStore';
import { closeReadingHistory, openReadingHistory } from './readingHistoryStore';
import {
  buildTerminalRecord,
  saveTerminalRecord,
  terminalRecordStore,
} from './terminalRecordStore';
import {
  pausePolling,
  pollNow,
  recordLinkError,
  startMonitoring,
  stopMonitoring,
  useLinkStore,
} from './linkStore';

const SEARCH_DELAY_MS = { initial: 2000, max: 30_000 };

interface ProbeResult extends TerminalConnection {
  address: string;
  ssid: string | null;
}

let searchPoller: Poller | null = null;

/** The terminal to reconnect to at start. */
export function getLastTerminal(): TerminalRecord | undefined {
  const { lastTerminalId } = getSettings();
  return lastTerminalId === null ? undefined : getRecord(terminalRecordStore, lastTerminalId);
}

/** The saved password is withheld on a Wi-Fi network that is known to be another one. */
export async function buildSavedRequest(terminal: TerminalRecord): Promise<ConnectRequest> {
  const { ssid } = await readWifiInfo();
  const credentials = isOtherNetwork(ssid, terminal.ssid)
    ? NO_CREDENTIALS
    : await readTerminalCredentials(terminal.userId);
  return { ...credentials, address: terminal.ipAddress };
}

async function probeTerminal(request: ConnectRequest): Promise<ProbeResult> {
  const { fetch } = getPorts().wifi;
  const connection = await connectToTerminal({ ...request, fetch, getRole: getCurrentRole });
  return { ...connection, address: request.address, ssid: (await readWifiInfo()).ssid };
}

function stopSearch(): void {
  searchPoller?.stopPolling();
  searchPoller = null;
}

/** Never rejects: a full disk must not prevent monitoring. */
async function activateTerminal(probe: ProbeResult): Promise<void> {
  const record = buildTerminalRecord(probe.identity, probe.address, probe.ssid);
  const writes = [saveTerminalRecord(record), updateSettings({ lastTerminalId: record.id })];
  stopSearch();
  void openReadingHistory(record);
  startMonitoring(probe, probe.ssid);
  await Promise.allSettled(writes);
}

/** On failure the present connection, if any, stays. */
export async function connectTerminal(request: ConnectRequest): Promise<void> {
  const session = getRecordSession();
  const probe = await probeTerminal(request).catch((error: unknown) => {
    recordLinkError(error);
    throw error;
  });
  await writeTerminalCredentials(session.userId, request).catch(noop);
  assertSessionIsCurrent(session);
  await activateTerminal(probe);
}

/** Connects to whatever responds at the last address, or at the default one. */
export async function reconnectTerminal(): Promise<void> {
  const lastTerminal = getLastTerminal();
  const defaultRequest = { ...NO_CREDENTIALS, address: getPorts().config.terminalAddress };
  await connectTerminal(lastTerminal ? await buildSavedRequest(lastTerminal) : defaultRequest);
}

/** Stops polling at once. Resolves when nothing more is written for the terminal. */
export function closeConnection(): Promise<void> {
  stopSearch();
  stopMonitoring();
  return closeReadingHistory();
}

/** Also forgets the password, and ends automatic reconnection. The history is kept. */
export async function disconnectTerminal(): Promise<void> {
  await closeConnection();
  await deleteTerminalCredentials(getRecordSession().userId);
  await updateSettings({ lastTerminalId: null });
}

/** Retries with capped backoff and no popup, since the user may be far from that terminal. */
function searchForTerminal(terminal: TerminalRecord): void {
  let failureCount = 0;
  useLinkStore.setState({ linkState: 'searching' });
  searchPoller = createPoller({
    fetchResult: () => buildSavedRequest(terminal).then(probeTerminal),
    onResult(probe) {
      void activateTerminal(probe);
      if (isOtherSerial(probe.identity.serial, terminal.serial)) {
        showToast(`Connected to a different terminal: ${probe.identity.serial}`);
      }
    },
    onError(error) {
      failureCount += 1;
      useLinkStore.setState({ linkState: 'disconnected' });
      if (hasErrorCode(error, 'passwordRejected')) {
        // Repeating a wrong password can lock the terminal's account.
        stopSearch();
      }
    },
    getDelayMs: () => Math.min(SEARCH_DELAY_MS.initial * failureCount, SEARCH_DELAY_MS.max),
  });
  searchPoller.pollNow();
}

/** Reconnects to the last terminal, and polls in the foreground only, until unsubscribed. */
export function startTerminalSession(): Unsubscribe {
  const lastTerminal = getLastTerminal();
  if (lastTerminal) {
    searchForTerminal(lastTerminal);
  }
  const unsubscribeFromForeground = watchForeground((isInForeground) => {
    if (!isInForeground) {
      searchPoller?.stopPolling();
      pausePolling();
    }
  });
  const unsubscribeFromRetryTriggers = watchRetryTriggers(() => {
    if (isAppInForeground()) {
      searchPoller?.pollNow();
      pollNow();
    }
  });
  return () => {
    unsubscribeFromForeground();
    unsubscribeFromRetryTriggers();
    void closeConnection();
  };
}
