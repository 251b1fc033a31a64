import type { ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTerminalMatch } from '../../hooks/useReport';
import { confirmJobTerminal } from '../../store/report/terminalSnapshotStore';
import type { Installation } from '../../types/job.types';
import { JobTerminalRow } from '../common/JobTerminalRow';

/** Says why the connected terminal's readings are not used. Renders nothing while they are. */
export function TerminalMatchNotice({ job }: { job: Installation }): ReactElement {
  const match = useTerminalMatch(job.id);
  const [confirmTerminal] = useAsyncAction(() => confirmJobTerminal(job.id), 'Could not save');
  return match === 'unconfirmed' ? (
    <Banner
      tone="caution"
      title={`Are you connected to ${job.terminalSerial}?`}
      message="This terminal does not report its serial number. Check its label."
      action={{ label: 'Yes, use its readings', onPress: confirmTerminal }}
    />
  ) : (
    <JobTerminalRow job={job} />
  );
}
