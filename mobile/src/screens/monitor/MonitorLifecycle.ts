import { useEffect } from 'react';
import { useSettings } from '../../hooks/useSettings';
import { showDialog, showErrorDialog } from '../../store/system/dialogStore';
import { reconnectTerminal, startTerminalSession } from '../../store/terminal/terminalConnection';
import { pollNow, useLinkStore } from '../../store/terminal/linkStore';

function showLinkLossDialog(signal: AbortSignal): void {
  const cause = useLinkStore.getState().linkErrors.at(-1)?.message;
  void showDialog(
    {
      title: 'Wi-Fi connection lost',
      message: `${cause}\n\nYour edits are kept, and Boresight reconnects by itself.`,
      tone: 'caution',
      icon: 'wifi-off',
      dismissLabel: 'Keep working',
    },
    signal,
  );
}

async function showTerminalSwitchDialog(signal: AbortSignal): Promise<void> {
  const { identity, otherSerial } = useLinkStore.getState();
  const actionId = await showDialog(
    {
      title: 'A different terminal answered',
      message: `${otherSerial ?? 'Another device'} now answers in place of ${identity?.serial ?? 'your terminal'}. Its readings are ignored until you switch to it.`,
      tone: 'caution',
      icon: 'shuffle',
      actions: [{ id: 'switch', label: 'Switch to it' }],
      dismissLabel: 'Not now',
    },
    signal,
  );
  if (actionId === 'switch') {
    await reconnectTerminal().catch((error: unknown) =>
      showErrorDialog('Could not connect', error),
    );
  }
}

/** Runs the terminal session, and raises one popup for each loss. It closes when the link is back. */
export function MonitorLifecycle(): null {
  const linkState = useLinkStore((state) => state.linkState);
  const { statsIntervalSec } = useSettings();

  useEffect(startTerminalSession, []);
  useEffect(pollNow, [statsIntervalSec]);
  useEffect(() => {
    const controller = new AbortController();
    if (linkState === 'lost') {
      showLinkLossDialog(controller.signal);
    } else if (linkState === 'otherTerminal') {
      void showTerminalSwitchDialog(controller.signal);
    }
    return () => controller.abort();
  }, [linkState]);

  return null;
}
