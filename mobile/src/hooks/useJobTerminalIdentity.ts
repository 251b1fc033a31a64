import { isOtherSerial } from '../domain/readings/terminalMatching';
import { useLinkStore } from '../store/terminal/linkStore';
import type { Installation } from '../types/job.types';
import type { TerminalIdentity } from '../types/terminal.types';

export function useConnectedIdentity(): TerminalIdentity | null {
  return useLinkStore(({ linkState, identity }) => (linkState === 'connected' ? identity : null));
}

/** The connected terminal, unless its serial shows that it is not this job's. */
export function useJobTerminalIdentity(job: Installation): TerminalIdentity | null {
  const identity = useConnectedIdentity();
  const isOtherTerminal =
    job.terminalSerial !== null && isOtherSerial(identity?.serial ?? null, job.terminalSerial);
  return isOtherTerminal ? null : identity;
}
