import { useEffect, useState, type ReactNode } from 'react';
import { EmptyState } from '../components/base/EmptyState';
import { Screen } from '../components/base/Screen';
import { SkeletonCards } from '../components/base/SkeletonCards';
import { useRecord } from '../hooks/useRecords';
import { RecoveryScreen } from '../screens/common/RecoveryScreen';
import { isJobLoaded, jobStore, loadJobRecords } from '../store/jobs/jobStore';

interface JobLoaderProps {
  installationId: string;
  children: ReactNode;
}

/** Mounts `children` only while the job exists and all of its records are in memory. */
export function JobLoader({ installationId, children }: JobLoaderProps): ReactNode {
  const job = useRecord(jobStore, installationId);
  const [status, setStatus] = useState<'loading' | 'failed' | 'ready'>(() =>
    isJobLoaded(installationId) ? 'ready' : 'loading',
  );

  useEffect(() => {
    if (status === 'loading') {
      loadJobRecords(installationId).then(
        () => setStatus('ready'),
        () => setStatus('failed'),
      );
    }
  }, [installationId, status]);

  if (status === 'failed') {
    return (
      <RecoveryScreen title="This job could not be read" onRetry={() => setStatus('loading')} />
    );
  }
  if (job && status === 'ready') {
    return children;
  }
  return (
    <Screen title="Installation">
      {job ? (
        <SkeletonCards />
      ) : (
        <EmptyState icon="trash-2" title="This job was deleted" hint="Go back to choose another." />
      )}
    </Screen>
  );
}
