import { defineCallable } from '../callable/defineCallable';
import { getReportCollection } from '../database';
import { replaceWithTombstone } from './report.service';

/** Revokes a link, or cancels an unfinished upload. */
export const revokeReport = defineCallable('revokeReport', async ({ userId, reportId }) => {
  await replaceWithTombstone(getReportCollection(userId).doc(reportId));
  return { reportId };
});
