import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { getUserMessage } from '../domain/errors';
import { listMissingPreparation } from '../domain/jobs/jobRequirements';
import { startCommissioningRunner } from '../store/commissioning/commissioningRunner';
import type { CommissioningRun } from '../types/commissioning.types';
import type { Installation } from '../types/job.types';
import { useScreenAwake } from './useScreenAwake';

/**
 * Runs the job's checks only while the calling screen is focused, so the user sees each change.
 * Returns text for the user while the run cannot be saved, otherwise null.
 */
export function useCommissioningRunner(
  job: Installation,
  onFinished: (run: CommissioningRun) => void,
): string | null {
  const [saveErrorMessage, setSaveErrorMessage] = useState<string | null>(null);
  const isReady = listMissingPreparation(job).length === 0;
  const isActive = useIsFocused() && isReady && job.state === 'commissioning';
  useScreenAwake(isActive);

  const handleProgress = useEffectEvent((run: CommissioningRun) => {
    setSaveErrorMessage(null);
    if (run.finishedAt !== null) {
      onFinished(run);
    }
  });

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    return startCommissioningRunner(job.id, {
      onProgress: (run) => handleProgress(run),
      onError: (error) => setSaveErrorMessage(getUserMessage(error)),
    });
  }, [isActive, job.id]);

  return isActive ? saveErrorMessage : null;
}
