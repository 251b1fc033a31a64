import type { ReactElement } from 'react';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConnectedIdentity, useJobTerminalIdentity } from '../../hooks/useJobTerminalIdentity';
import type { Installation } from '../../types/job.types';

/** Says why the job has no live readings, and opens Connect. Renders nothing while it has them. */
export function JobTerminalRow({ job }: { job: Installation }): ReactElement | null {
  const navigation = useAppNavigation();
  const connectedIdentity = useConnectedIdentity();
  if (useJobTerminalIdentity(job)) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon="wifi"
        tone={connectedIdentity ? 'caution' : 'action'}
        label="Connect terminal"
        hint={
          connectedIdentity
            ? `${connectedIdentity.serial} is connected, but this job is for ${job.terminalSerial}.`
            : 'Or continue without it for now.'
        }
        onPress={() => navigation.navigate('Connect')}
      />
    </ListGroup>
  );
}
