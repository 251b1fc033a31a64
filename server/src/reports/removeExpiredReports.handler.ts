import { onSchedule } from 'firebase-functions/scheduler';
import { deleteExpiredReports } from './report.service';

// Firestore's own TTL would leave the parts behind, because it skips subcollections.
export const removeExpiredReports = onSchedule(
  { schedule: 'every 6 hours', timeoutSeconds: 540 },
  () => deleteExpiredReports(Date.now()),
);
