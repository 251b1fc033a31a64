import type { ExpectedOutage, Link } from '../../types/link.types';

export const LOSS_FAILURE_COUNT = 3;

/** An expected outage that lasts longer is a loss. */
const OUTAGE_TIMEOUTS_MS: Record<ExpectedOutage['linkState'], number> = {
  rebooting: 90_000,
  rejoining: 300_000,
};

/** How long a terminal may go on responding after it accepts a reboot or new Wi-Fi settings. */
const OUTAGE_START_TIMEOUT_MS = 30_000;

export const CONNECTED_LINK: Link = {
  linkState: 'connected',
  failureCount: 0,
  expectedOutage: null,
};

/** Absolute, so setting the clock back cannot prolong an outage. */
function getOutageAgeMs({ requestedAt }: ExpectedOutage, nowMs: number): number {
  return Math.abs(nowMs - requestedAt);
}

export function applyPollFailure(link: Link, nowMs: number): Link {
  const { linkState, expectedOutage: outage } = link;
  const failureCount = link.failureCount + 1;
  if (outage && getOutageAgeMs(outage, nowMs) < OUTAGE_TIMEOUTS_MS[outage.linkState]) {
    return { linkState: outage.linkState, failureCount, expectedOutage: outage };
  }
  const isLost = failureCount >= LOSS_FAILURE_COUNT;
  return { linkState: isLost ? 'lost' : linkState, failureCount, expectedOutage: null };
}

export function applyPollSuccess(link: Link, bootId: string | null, nowMs: number): Link {
  const { linkState, expectedOutage: outage } = link;
  const isOutagePending =
    outage !== null &&
    getOutageAgeMs(outage, nowMs) < OUTAGE_START_TIMEOUT_MS &&
    bootId === outage.bootId &&
    (linkState === 'connected' || linkState === 'rebooting');
  return isOutagePending ? { linkState, failureCount: 0, expectedOutage: outage } : CONNECTED_LINK;
}
