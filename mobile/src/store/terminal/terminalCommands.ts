import { noop } from 'es-toolkit';
import { UserFacingError } from '../../domain/errors';
import { isLinkError, TerminalError } from '../../services/terminal/terminalError';
import type { ExpectedOutage } from '../../types/link.types';
import type { TerminalDriver, WifiSettings } from '../../types/terminal.types';
import { requestConfirmation } from '../system/dialogStore';
import { getLastTerminal } from './terminalConnection';
import { saveTerminalRecord } from './terminalRecordStore';
import { pollNow, selectLiveDriver, useLinkStore } from './linkStore';

export function requireLiveDriver(): TerminalDriver {
  const state = useLinkStore.getState();
  const driver = selectLiveDriver(state);
  if (!driver) {
    throw new UserFacingError(
      state.linkState === 'rebooting'
        ? 'The terminal is rebooting. Wait until it is back.'
        : 'No terminal is connected. Connect to it, then try again.',
    );
  }
  return driver;
}

/** Resolves to false when no response arrived, so the terminal may or may not have executed it. */
async function sendDisruptiveCommand(
  linkState: ExpectedOutage['linkState'],
  sendCommand: () => Promise<void>,
): Promise<boolean> {
  const bootId = useLinkStore.getState().reading?.bootId ?? null;
  useLinkStore.setState({ expectedOutage: { linkState, bootId, requestedAt: Date.now() } });
  try {
    await sendCommand();
    return true;
  } catch (error) {
    if (isLinkError(error)) {
      return false;
    }
    useLinkStore.setState({ expectedOutage: null });
    throw error;
  } finally {
    pollNow();
  }
}

export async function rebootTerminal(): Promise<void> {
  const { rebootTerminal: sendReboot } = requireLiveDriver();
  const bootId = useLinkStore.getState().reading?.bootId;
  if (!sendReboot || !bootId) {
    throw new TerminalError(sendReboot ? 'serverError' : 'notFound');
  }
  if (!(await sendDisruptiveCommand('rebooting', () => sendReboot(bootId)))) {
    throw new UserFacingError(
      'The terminal did not confirm, but it may be rebooting. Wait 90 seconds before you try again.',
    );
  }
  // A poll that already saw the next boot has cleared `expectedOutage`.
  if (useLinkStore.getState().expectedOutage) {
    useLinkStore.setState({ linkState: 'rebooting' });
  }
}

/** Resolves to false when the user cancels. */
export async function confirmAndRebootTerminal(): Promise<boolean> {
  // The request names the current boot, so that id is refreshed while the user reads the dialog.
  pollNow();
  const isConfirmed = await requestConfirmation({
    title: 'Reboot the terminal?',
    message: 'Service and Wi-Fi stop while it restarts. Boresight reconnects by itself.',
    confirmLabel: 'Reboot now',
    isDestructive: true,
  });
  if (isConfirmed) {
    await rebootTerminal();
  }
  return isConfirmed;
}

/** Resolves to false when the link dropped before the terminal confirmed the change. */
export async function changeWifiSettings(settings: WifiSettings): Promise<boolean> {
  const { setWifiSettings } = requireLiveDriver();
  if (!setWifiSettings) {
    throw new TerminalError('notFound');
  }
  const isAcknowledged = await sendDisruptiveCommand('rejoining', () => setWifiSettings(settings));
  const terminal = getLastTerminal();
  if (isAcknowledged && terminal) {
    // The saved password is sent only on the SSID of this record.
    await saveTerminalRecord({ ...terminal, ssid: settings.ssid }).catch(noop);
  }
  return isAcknowledged;
}
