import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { readPhonePosition } from '../services/position.service';
import { setSkyPosition } from '../store/skyEdits';
import { selectLiveReading, useTerminalStore } from '../store/terminalStore';
import type { SitePosition } from '../types/blockage.types';
import type { SkyTarget } from '../types/routes/sky.types';
import { usePermission } from './usePermission';
import { useSky } from './useSky';

/**
 * Fills in the target's position while it has none: from the connected terminal, or from the phone
 * when location is already allowed. It never prompts. Returns whether the phone is still searching.
 */
export function usePositionLookup(target: SkyTarget): boolean {
  const isMissing = useSky(target).position === null;
  const terminalPosition = useTerminalStore((state) =>
    isMissing ? selectLiveReading(state)?.position : null,
  );
  const isAllowed = usePermission('location').state === 'granted';
  const [hasPhoneFailed, setHasPhoneFailed] = useState(false);
  const isSearching = isMissing && !terminalPosition && isAllowed && !hasPhoneFailed;

  // After a failure the screen still shows the position as missing, and offers to set it.
  const savePosition = useEffectEvent((position: SitePosition) => {
    if (isMissing) {
      setSkyPosition(target, position).catch(() => setHasPhoneFailed(true));
    }
  });

  useEffect(() => {
    if (terminalPosition) {
      savePosition({ ...terminalPosition, source: 'terminal' });
    }
  }, [terminalPosition]);

  useEffect(() => {
    if (!isSearching) {
      return noop;
    }
    let isCurrent = true;
    readPhonePosition().then(
      (position) => isCurrent && savePosition({ ...position, source: 'phone' }),
      () => setHasPhoneFailed(true),
    );
    return () => {
      isCurrent = false;
    };
  }, [isSearching]);

  return isSearching;
}
