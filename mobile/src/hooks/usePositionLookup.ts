import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { isSkyUnsurveyed } from '../domain/sky/skySurvey';
import { jobStore } from '../store/jobs/jobStore';
import { blockageStore } from '../store/sky/blockageStore';
import { locateSkyByPhone, setSkyPosition } from '../store/sky/skyEdits';
import { selectLiveReading, useLinkStore } from '../store/terminal/linkStore';
import type { SkyTarget } from '../types/routes/sky.types';
import { usePermission } from './usePermission';
import { useRecord } from './useRecords';
import { useSky } from './useSky';

/**
 * Fills in the target's position from the connected terminal, or from the phone when location is
 * already allowed. It never prompts. Returns whether the phone is still searching.
 *
 * Pass `isOnSite: false` on a screen that may show a finished survey far from its site. Such a
 * survey takes a position only from its own job's terminal.
 */
export function usePositionLookup(target: SkyTarget, { isOnSite = true } = {}): boolean {
  const sky = useSky(target);
  const installationId = 'installationId' in target ? target.installationId : '';
  const job = useRecord(jobStore, installationId);
  const config = useRecord(blockageStore, installationId);
  // A job can be opened at the depot first, so the position is renewed until the survey begins.
  const isProvisional = !config && isSkyUnsurveyed(sky) && sky.position?.source !== 'keyboard';
  const isAllowed = usePermission('location').state === 'granted';
  const [isDue, setIsDue] = useState(isProvisional || (isOnSite && sky.position === null));
  const terminalPosition = useLinkStore((state) => {
    const isOwnTerminal = job !== undefined && state.identity?.serial === job.terminalSerial;
    const isNeeded = isDue || (isOwnTerminal && sky.position === null);
    return (isNeeded && selectLiveReading(state)?.position) || null;
  });
  const hasTerminalPosition = terminalPosition !== null;
  const isSearching = isDue && isAllowed && !hasTerminalPosition;

  const lookUpPosition = useEffectEvent(() =>
    terminalPosition
      ? setSkyPosition(target, { ...terminalPosition, source: 'terminal' })
      : locateSkyByPhone(target),
  );

  useEffect(() => {
    if (hasTerminalPosition || isSearching) {
      // After a failure the screen still shows the position as missing, and offers to set it.
      void lookUpPosition()
        .catch(noop)
        .then(() => setIsDue(false));
    }
  }, [hasTerminalPosition, isSearching]);

  return isSearching;
}
