import type { AntennaType } from '@boresight/shared/equipment';
import type { Installation } from '../../types/job.types';
import type { TerminalIdentity } from '../../types/terminal.types';
import { findLatestJob } from './jobQueries';

export interface AntennaInput {
  model: string;
  antennaType: AntennaType | null;
  ppType: boolean;
}

/** What the terminal reports, completed from the latest job with the same model. */
export function suggestAntenna(
  identity: TerminalIdentity | null,
  jobs: readonly Installation[],
): AntennaInput {
  const reportedModel = identity?.model ?? null;
  const previous = findLatestJob(
    jobs,
    ({ antenna }) =>
      antenna !== null && (reportedModel === null || antenna.model === reportedModel),
  )?.antenna;
  return {
    model: reportedModel ?? previous?.model ?? '',
    antennaType: identity?.antennaType ?? previous?.antennaType ?? null,
    ppType: identity?.ppType ?? previous?.ppType ?? false,
  };
}
