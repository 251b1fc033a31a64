import {
  createRetryScheduler,
  type RetryScheduler,
} from '../../services/scheduling/retryScheduler.service';
import { watchRetryTriggers } from '../../services/system/appEvents.service';
import type { OutboxItem } from '../../types/outbox.types';
import type { Unsubscribe } from '../../types/ports.types';
import { useAccountStore } from '../account/accountStore';
import { profileStore, refreshProfile, sendProfile } from '../account/profileStore';
import { mediaQueueStore, storeQueuedMedia } from '../media/mediaQueueStore';
import { reportShareStore, sendReportShare } from '../report/reportShareStore';
import { sendWarranty, warrantyStore } from '../warranty/warrantyStore';
import { listDeliveryTasks, type OutboxQueue } from './itemDelivery';

const runningSchedulers = new Set<RetryScheduler>();

/** Each queue has its own scheduler, so a long PDF upload delays no warranty. */
function startQueue<Item extends OutboxItem>(queue: OutboxQueue<Item>): Unsubscribe {
  const scheduler = createRetryScheduler(() => listDeliveryTasks(queue));
  const unsubscribeFromStore = queue.store.subscribe(scheduler.runDueTasks);
  runningSchedulers.add(scheduler);
  return () => {
    runningSchedulers.delete(scheduler);
    unsubscribeFromStore();
    scheduler.stop();
  };
}

/** Sends every pending item now, whatever its backoff. */
export function flushOutbox(): void {
  runningSchedulers.forEach((scheduler) => scheduler.runAllTasks());
}

function synchronizeWithCloud(): void {
  flushOutbox();
  void refreshProfile();
}

/** Delivers the signed-in user's items until the returned function is called. */
export function startOutbox(): Unsubscribe {
  const subscriptions = [
    startQueue({ store: mediaQueueStore, sendItem: storeQueuedMedia }),
    startQueue({ store: warrantyStore, sendItem: sendWarranty }),
    startQueue({ store: reportShareStore, sendItem: sendReportShare }),
    startQueue({ store: profileStore, sendItem: sendProfile }),
    watchRetryTriggers(synchronizeWithCloud),
    useAccountStore.subscribe((state, previousState) => {
      if (state.firebaseUserId !== previousState.firebaseUserId) {
        synchronizeWithCloud();
      }
    }),
  ];
  synchronizeWithCloud();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
