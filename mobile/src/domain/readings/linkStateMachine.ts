import type { Link } from '../../types/link.types';

export const LOSS_FAILURE_COUNT = 3;

export const CONNECTED_LINK: Link = {
  linkState: 'connected',
  failureCount: 0,
  expectedOutage: null,
};

export function applyPollFailure(link: Link, nowMs: number): Link {
  const { linkState, expectedOutage } = link;
  const failureCount = link.failureCount + 1;
  if (expectedOutage && nowMs < expectedOutage.endsAt) {
    return { linkState: expectedOutage.linkState, failureCount, expectedOutage };
  }
  const isLost = failureCount >= LOSS_FAILURE_COUNT;
  return { linkState: isLost ? 'lost' : linkState, failureCount, expectedOutage: null };
}

/** A terminal can still respond for a moment after it accepts a reboot or new Wi-Fi settings. */
export function applyPollSuccess(link: Link, bootId: string | null, nowMs: number): Link {
  const { linkState, expectedOutage } = link;
  const isOutagePending =
    expectedOutage !== null &&
    nowMs < expectedOutage.endsAt &&
    bootId === expectedOutage.bootId &&
    (linkState === 'connected' || linkState === 'rebooting');
  return isOutagePending ? { linkState, failureCount: 0, expectedOutage } : CONNECTED_LINK;
}
