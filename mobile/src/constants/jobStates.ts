import type { JobState } from '../types/job.types';
import type { StateAppearance } from '../types/theme.types';

export const JOB_STATE_APPEARANCES: Record<JobState, StateAppearance> = {
  draft: { label: 'Draft', tone: 'neutral', icon: 'edit-3' },
  positioning: { label: 'Positioning', tone: 'action', icon: 'compass' },
  commissioning: { label: 'Commissioning', tone: 'action', icon: 'radio' },
  commissioned: { label: 'Commissioned', tone: 'good', icon: 'check' },
  failed: { label: 'Failed', tone: 'fault', icon: 'x-octagon' },
  reported: { label: 'Reported', tone: 'good', icon: 'file-text' },
};
