import { millisecondsInSecond } from 'date-fns/constants';
import type { LinkState } from '../../types/link.types';
import type { OfflineReason } from '../../types/reading.types';
import { LOSS_FAILURE_COUNT } from './linkStateMachine';

const FAST_POLL_DELAY_MS = 1000;
const SINR_DIP_DELAY_MS = 1500;
const RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 4000;

/** Covers one fast poll and its 3 s timeout. A longer gap between readings is unobserved time. */
export const MAX_READING_GAP_MS = 5000;

interface PollConditions {
  linkState: LinkState;
  failureCount: number;
  offlineReason: OfflineReason | null;
  isFastPolling: boolean;
  statsIntervalSec: number;
}

/** The delay between the end of one poll and the start of the next. */
export function getPollDelayMs(conditions: PollConditions): number {
  if (conditions.failureCount >= LOSS_FAILURE_COUNT) {
    return MAX_RETRY_DELAY_MS;
  }
  if (conditions.failureCount > 0 || conditions.linkState !== 'connected') {
    return RETRY_DELAY_MS;
  }
  if (conditions.isFastPolling) {
    return FAST_POLL_DELAY_MS;
  }
  // SINR dips at each handover, which must not read as Offline for a whole interval.
  return conditions.offlineReason === 'lowSinr'
    ? SINR_DIP_DELAY_MS
    : conditions.statsIntervalSec * millisecondsInSecond;
}
