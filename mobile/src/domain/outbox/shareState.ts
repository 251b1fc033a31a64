import type { ReportShare } from '../../types/outbox.types';
import { formatDate } from '../format/dates';
import { getFailureMessage } from './deliveryState';

export type ShareState = 'queued' | 'failed' | 'open' | 'expired' | 'revoking' | 'cancelling';

export function getShareState({ status, operation, link }: ReportShare, nowMs: number): ShareState {
  if (status === 'failed') {
    return 'failed';
  }
  if (operation === 'revoke') {
    return link ? 'revoking' : 'cancelling';
  }
  if (!link) {
    return 'queued';
  }
  return link.expiresAt > nowMs ? 'open' : 'expired';
}

/** True when `share` has a working link or is meant to get one. */
export function isShareActive(share: ReportShare, nowMs: number): boolean {
  return share.operation === 'share' && getShareState(share, nowMs) !== 'expired';
}

export function describeShare(share: ReportShare, nowMs: number): string | undefined {
  const expiryDate = share.link && formatDate(share.link.expiresAt);
  const descriptions: Record<ShareState, string | undefined> = {
    queued: 'The PDF uploads by itself when the app has internet. Its link then appears here.',
    failed: getFailureMessage(share),
    open: `Anyone with the link can open the PDF. It expires on ${expiryDate}.`,
    expired: `The link expired on ${expiryDate}.`,
    revoking: 'The link still opens until the app has internet and tells the server.',
    cancelling: 'Anything already uploaded is removed when the app has internet.',
  };
  return descriptions[getShareState(share, nowMs)];
}
