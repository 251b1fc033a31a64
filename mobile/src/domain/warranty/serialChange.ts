import type { Warranty } from '../../types/outbox.types';
import { requeueItem } from '../outbox/deliveryState';

/** An unsent warranty takes `serial`. A sent one keeps what the server has, and is flagged. */
export function applySerialChange(warranty: Warranty, serial: string): Warranty {
  if (serial === warranty.serial) {
    return { ...warranty, changedSerial: null };
  }
  return warranty.status === 'sent'
    ? { ...warranty, changedSerial: serial }
    : requeueItem({ ...warranty, serial });
}
