import type { ReactElement } from 'react';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { isOtherSerial } from '../../domain/readings/terminalMatching';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTerminalStore } from '../../store/terminalStore';
import type { Installation } from '../../types/job.types';

/** Says why the job has no live readings, and opens Connect. Renders nothing while it has them. */
export function JobTerminalRow({ job }: { job: Installation }): ReactElement | null {
  const navigation = useAppNavigation();
  const isConnected = useTerminalStore(({ linkState }) => linkState === 'connected');
  const serial = useTerminalStore(({ identity }) => identity?.serial ?? null);
  if (isConnected && !isOtherSerial(serial, job.terminalSerial)) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon="wifi"
        tone={isConnected ? 'caution' : 'action'}
        label="Connect terminal"
        hint={
          isConnected
            ? `${serial} is connected, but this job is for ${job.terminalSerial}.`
            : 'Or continue without it for now.'
        }
        onPress={() => navigation.navigate('Connect')}
      />
    </ListGroup>
  );
}
