import { createJob } from '../store/jobs/jobStore';
import type { Installation } from '../types/job.types';
import { useAppNavigation } from './useAppNavigation';
import { useAsyncAction } from './useAsyncAction';

interface JobLauncher {
  /** Opens the wizard at the page where the job was left. */
  openJob: (job: Installation) => void;
  startJob: () => void;
  isStarting: boolean;
}

export function useJobLauncher(): JobLauncher {
  const navigation = useAppNavigation();
  function openJob(job: Installation): void {
    navigation.navigate(job.currentPage, { installationId: job.id });
  }
  const [startJob, isStarting] = useAsyncAction(
    async () => openJob(await createJob()),
    'Could not start an installation',
  );
  return { openJob, startJob, isStarting };
}
