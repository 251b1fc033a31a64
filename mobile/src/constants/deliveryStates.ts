import type { ShareState } from '../domain/outbox/shareState';
import type { DeliveryStatus } from '../types/outbox.types';
import type { StateAppearance } from '../types/theme.types';

export const DELIVERY_APPEARANCES: Record<DeliveryStatus, StateAppearance> = {
  pending: { label: 'Pending', tone: 'caution', icon: 'clock' },
  sent: { label: 'Sent', tone: 'good', icon: 'check' },
  failed: { label: 'Failed', tone: 'fault', icon: 'x-octagon' },
};

export const SHARE_APPEARANCES: Record<ShareState | 'uploading', StateAppearance> = {
  queued: DELIVERY_APPEARANCES.pending,
  uploading: { label: 'Uploading', tone: 'action', icon: 'upload-cloud' },
  failed: DELIVERY_APPEARANCES.failed,
  open: { label: 'Ready', tone: 'good', icon: 'link' },
  expired: { label: 'Expired', tone: 'neutral', icon: 'slash' },
  revoking: { ...DELIVERY_APPEARANCES.pending, label: 'Revoking' },
  cancelling: { ...DELIVERY_APPEARANCES.pending, label: 'Cancelling' },
};
