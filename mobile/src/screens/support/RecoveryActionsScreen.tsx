import type { ReactElement } from 'react';
import { Screen } from '../../components/base/Screen';
import { RECOVERY_ACTIONS } from '../../constants/troubleshooting/actions';
import { getJobTitle } from '../../domain/jobs/jobQueries';
import { listKeys } from '../../domain/objectKeys';
import { findSupportJob } from '../../store/support/supportObservations';
import { useLinkStore } from '../../store/terminal/linkStore';
import { ActionRows } from './ActionRows';
import { LiveStatusRow } from './LiveStatusRow';

export function RecoveryActionsScreen(): ReactElement {
  const job = useLinkStore(() => findSupportJob(undefined));
  return (
    <Screen
      title="Recovery actions"

      subtitle={job && `Installation: ${getJobTitle(job)}`}
      toolbar={<LiveStatusRow />}
    >
      <ActionRows actions={listKeys(RECOVERY_ACTIONS)} />
    </Screen>
  );
}
