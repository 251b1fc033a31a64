import { sweepDraftSchema } from '../../types/sweep.types';
import { createRecordStore } from '../records/recordStore';

/** Keyed by the id of the job or survey that is being swept. */
export const sweepDraftStore = createRecordStore({
  name: 'sweepDraft',
  version: 1,
  schema: sweepDraftSchema,
  scope: 'job',
});
