import { noop } from 'es-toolkit';
import { create } from 'zustand';
import { getUserMessage } from '../../domain/errors';
import {
  applyPollFailure,
  applyPollSuccess,
  CONNECTED_LINK,
} from '../../domain/readings/linkStateMachine';
import { createReading } from '../../domain/readings/onlineRule';
import { getPollDelayMs } from '../../domain/readings/pollSchedule';
import { findTerminalJob, isOtherTerminal } from '../../domain/readings/terminalMatching';
import { createPoller, type Poller } from '../../services/scheduling/poller.service';
import { isAppInForeground } from '../../services/system/appEvents.service';
import { readWifiInfo } from '../../services/system/wifiInfo.service';
import type { TerminalConnection } from '../../services/terminal/detect.service';
import { hasErrorCode } from '../../services/terminal/terminalError';
import type { Link, LinkError } from '../../types/link.types';
import type { Unsubscribe } from '../../types/ports.types';
import type { Reading, TerminalStatus } from '../../types/reading.types';
import type { TerminalDriver, TerminalIdentity } from '../../types/terminal.types';
import { jobStore } from '../jobs/jobStore';
import { listRecords } from '../records/recordStore';
import { getSettings } from '../settings/preferencesStore';
import { recordReading } from './readingHistoryStore';

const MAX_LINK_ERROR_COUNT = 20;

/** `driver`, `identity` and `reading` outlive a lost link. */
export interface LinkStoreState extends Link {
  driver: TerminalDriver | null;
  identity: TerminalIdentity | null;
  reading: Reading | null;
  /** The phone's Wi-Fi at the time of connection. */
  ssid: string | null;
  /** True when polling has failed or paused since the last reading. */
  wasInterrupted: boolean;
  /** In the `otherTerminal` state, the serial that responds, if it reports one. */
  otherSerial: string | null;
  /** Failed polls and connection attempts, oldest first. */
  linkErrors: readonly LinkError[];
}

interface PollResult {
  status: TerminalStatus;
  /** Read only when `status` has no serial to identify the terminal. */
  ssid: string | null;
}

export const useLinkStore = create<LinkStoreState>(() => ({
  linkState: 'disconnected',
  failureCount: 0,
  expectedOutage: null,
  driver: null,
  identity: null,
  reading: null,
  ssid: null,
  wasInterrupted: false,
  otherSerial: null,
  linkErrors: [],
}));

let poller: Poller | null = null;
const fastPollingRequests = new Set<symbol>();

/** The latest reading while the link is up, otherwise null. */
export function selectLiveReading({ linkState, reading }: LinkStoreState): Reading | null {
  return linkState === 'connected' ? reading : null;
}

/** The driver while the link is up, otherwise null. */
export function selectLiveDriver({ linkState, driver }: LinkStoreState): TerminalDriver | null {
  return linkState === 'connected' ? driver : null;
}

/** True when retrying cannot restore the link, because the user has to enter a password. */
export function selectNeedsPassword({ linkState, linkErrors }: LinkStoreState): boolean {
  return linkState === 'lost' && linkErrors.at(-1)?.needsPassword === true;
}

export function subscribeToReadings(listener: (reading: Reading) => void): Unsubscribe {
  return useLinkStore.subscribe(({ reading }, previousState) => {
    if (reading && reading !== previousState.reading) {
      listener(reading);
    }
  });
}

export function pollNow(): void {
  if (isAppInForeground()) {
    poller?.pollNow();
  }
}

/** Failures from before the pause do not count towards a loss. `pollNow` resumes. */
export function pausePolling(): void {
  poller?.stopPolling();
  useLinkStore.setState({ failureCount: 0, wasInterrupted: true });
}

/** Polls each second until every caller has released its request. */
export function requestFastPolling(): Unsubscribe {
  const request = Symbol('fastPollingRequest');
  fastPollingRequests.add(request);
  pollNow();
  return () => void fastPollingRequests.delete(request);
}

export function recordLinkError(error: unknown): void {
  const needsPassword = hasErrorCode(error, 'passwordRequired', 'passwordRejected');
  const linkError = { at: Date.now(), message: getUserMessage(error), needsPassword };
  useLinkStore.setState(({ linkErrors }) => ({
    linkErrors: [...linkErrors, linkError].slice(-MAX_LINK_ERROR_COUNT),
  }));
}

/** On failure the identity from the time of connection stays. */
function refreshIdentity(): void {
  const driver = selectLiveDriver(useLinkStore.getState());
  driver?.getIdentity().then((identity) => {
    const state = useLinkStore.getState();
    if (state.driver === driver && state.identity?.serial === identity.serial) {
      useLinkStore.setState({ identity });
    }
  }, noop);
}

function reportOtherTerminal(otherSerial: string | null): void {
  useLinkStore.setState({ linkState: 'otherTerminal', failureCount: 0, otherSerial });
}

async function fetchPollResult(driver: TerminalDriver): Promise<PollResult> {
  const status = await driver.getStatus();
  return { status, ssid: status.terminalSerial === null ? (await readWifiInfo()).ssid : null };
}

function handlePollResult({ status, ssid }: PollResult): void {
  const state = useLinkStore.getState();
  const serial = state.identity?.serial ?? null;
  const observed = { serial: status.terminalSerial, ssid };
  if (isOtherTerminal(observed, { serial, ssid: state.ssid }, state.wasInterrupted)) {
    reportOtherTerminal(status.terminalSerial);
    return;
  }
  const antennaType =
    state.identity?.antennaType ??
    findTerminalJob(listRecords(jobStore), serial)?.antenna?.antennaType;
  const reading = createReading(status, antennaType ?? null, Date.now());
  const link = applyPollSuccess(state, reading.bootId, reading.at);
  useLinkStore.setState({ ...link, reading, wasInterrupted: false });
  void recordReading(reading);
  // A reboot can activate new software, and a second antenna can come up late.
  const { bootId, antennas } = state.reading ?? reading;
  if (bootId !== reading.bootId || antennas.length !== reading.antennas.length) {
    refreshIdentity();
  }
}

function handlePollError(error: unknown): void {
  const state = useLinkStore.getState();
  if (hasErrorCode(error, 'notFound') && !state.expectedOutage) {
    // The device that responded does not know this driver's status path.
    reportOtherTerminal(null);
    return;
  }
  recordLinkError(error);
  useLinkStore.setState({ ...applyPollFailure(state, Date.now()), wasInterrupted: true });
}

function getNextPollDelayMs(): number {
  const { linkState, failureCount, reading } = useLinkStore.getState();
  return getPollDelayMs({
    linkState,
    failureCount,
    offlineReason: reading?.offlineReason ?? null,
    isFastPolling: fastPollingRequests.size > 0,
    statsIntervalSec: getSettings().statsIntervalSec,
  });
}

export function startMonitoring(
  { driver, identity }: TerminalConnection,
  ssid: string | null = null,
): void {
  poller?.stopPolling();
  poller = createPoller({
    fetchResult: () => fetchPollResult(driver),
    onResult: handlePollResult,
    onError: handlePollError,
    getDelayMs: getNextPollDelayMs,
  });
  useLinkStore.setState({
    ...CONNECTED_LINK,
    driver,
    identity,
    ssid,
    reading: null,
    wasInterrupted: false,
  });
  pollNow();
}

export function stopMonitoring(): void {
  poller?.stopPolling();
  poller = null;
  useLinkStore.setState(useLinkStore.getInitialState());
}
