import { useState } from 'react';
import { getUserMessage } from '../domain/errors';
import { RECOVERY_HANDLERS, requireSupportJob } from '../store/support/recoveryActions';
import { findSupportJob } from '../store/support/supportObservations';
import type { WizardPage } from '../types/job.types';
import type { RemedyAction } from '../types/troubleshooting.types';
import { useAppNavigation } from './useAppNavigation';
import { useAsyncAction } from './useAsyncAction';

interface Outcome {
  tone: 'good' | 'fault';
  message: string;
}

interface RemedyActionState {
  runAction(): void;
  isRunning: boolean;
  outcome: Outcome | null;
}

export function useRemedyAction(
  action: RemedyAction,
  jobId: string | undefined,
): RemedyActionState {
  const navigation = useAppNavigation();
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  function openJobPage(page: WizardPage): void {
    const { id } = requireSupportJob(findSupportJob(jobId));
    navigation.navigate(page, { installationId: id }, { pop: true });
  }

  async function performAction(): Promise<void> {
    setOutcome(null);
    if (typeof action === 'string') {
      const { message, jobPage } = await RECOVERY_HANDLERS[action](findSupportJob(jobId));
      setOutcome(message === undefined ? null : { tone: 'good', message });
      if (jobPage) {
        openJobPage(jobPage);
      }
    } else if ('jobPage' in action) {
      openJobPage(action.jobPage);
    } else {
      navigation.navigate(action.screen, undefined, { pop: true });
    }
  }

  const [runAction, isRunning] = useAsyncAction(performAction, (error) =>
    setOutcome({ tone: 'fault', message: getUserMessage(error) }),
  );
  return { runAction, isRunning, outcome };
}
