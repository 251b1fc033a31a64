import { useEffect } from 'react';
import { loadRecords } from '../store/records/recordSession';
import { sweepDraftStore } from '../store/sky/sweepDraftStore';
import { EMPTY_SWEEP, getSweepId } from '../store/sky/sweepEdits';
import { showErrorDialog } from '../store/system/dialogStore';
import type { SkyTarget } from '../types/routes/sky.types';
import type { SweepDraft } from '../types/sweep.types';
import type { IconName } from '../types/theme.types';
import { useAppNavigation } from './useAppNavigation';
import { useRecord } from './useRecords';

interface SweepAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function useSweep(target: SkyTarget): SweepDraft {
  const sweepId = getSweepId(target);
  useEffect(() => {
    loadRecords(sweepDraftStore, [sweepId]).catch((error) =>
      showErrorDialog('Could not resume the sweep', error),
    );
  }, [sweepId]);
  return useRecord(sweepDraftStore, sweepId) ?? EMPTY_SWEEP;
}

/** Opens the sweep. The label changes while the sweep draft has strokes. */
export function useSweepAction(target: SkyTarget): SweepAction {
  const navigation = useAppNavigation();
  const { strokes } = useSweep(target);
  return {
    label: strokes.length > 0 ? 'Finish the sweep' : 'Sweep the sky',
    icon: 'camera',
    onPress: () => navigation.navigate('Sweep', target),
  };
}
