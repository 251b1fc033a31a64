import { Banner } from '@boresight/mobile/src/components/base/Banner';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { fetchDevApi } from '../devApi';
import { TERMINAL_CONTROLS_PATH, type TerminalControls } from '../terminal/controls';
import { ChoiceGroups } from './ChoiceGroups';
import { TERMINAL_CHOICE_GROUPS } from './terminalChoices';

// The app changes some controls too, for example by uploading an ephemeris.
const REFRESH_INTERVAL_MS = 2000;

export function StandInTab({ terminalAddress }: { terminalAddress: string }): ReactNode {
  const [controls, setControls] = useState<TerminalControls | 'unreachable'>();

  const syncControls = useCallback(
    (changes?: Partial<TerminalControls>) =>
      fetchDevApi(`http://${terminalAddress}${TERMINAL_CONTROLS_PATH}`, changes)
        .then((response) => response.json())
        .then(setControls, () => setControls('unreachable')),
    [terminalAddress],
  );

  useEffect(() => {
    void syncControls();
    const timer = setInterval(() => syncControls(), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [syncControls]);

  if (controls === 'unreachable') {
    return <Banner tone="fault" message="The terminal stand-in has stopped. Run npm run dev." />;
  }
  return (
    controls && (
      <ChoiceGroups groups={TERMINAL_CHOICE_GROUPS} settings={controls} onChange={syncControls} />
    )
  );
}
