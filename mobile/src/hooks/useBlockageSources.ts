import { useEffect, useState } from 'react';
import { createTerminalSource } from '../domain/sky/blockageSources';
import { listSavedSources } from '../store/sky/blockageSources';
import { selectLiveDriver, useLinkStore } from '../store/terminal/linkStore';
import type { BlockageSource } from '../types/blockage.types';
import type { Installation } from '../types/job.types';
import type { TerminalDriver } from '../types/terminal.types';
import { useJobTerminalIdentity } from './useJobTerminalIdentity';

interface BlockageSources {
  /** Null while the phone's own records load. The terminal's values follow when they arrive. */
  sources: BlockageSource[] | null;
  error: unknown;
}

async function readTerminalSources(driver: TerminalDriver): Promise<BlockageSource[]> {
  const zones = (await driver.zones?.getZones()) ?? null;
  const { reading } = useLinkStore.getState();
  return reading ? [createTerminalSource(zones, reading)] : [];
}

export function useBlockageSources(job: Installation): BlockageSources {
  const isConnected = useJobTerminalIdentity(job) !== null;
  const driver = useLinkStore(selectLiveDriver);
  const [savedSources, setSavedSources] = useState<BlockageSource[] | null>(null);
  const [terminalSources, setTerminalSources] = useState<BlockageSource[]>([]);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    listSavedSources(job).then(setSavedSources, setError);
  }, [job]);

  useEffect(() => {
    if (isConnected && driver) {
      readTerminalSources(driver).then(setTerminalSources, setError);
    }
  }, [driver, isConnected]);

  return { sources: savedSources && [...terminalSources, ...savedSources], error };
}
