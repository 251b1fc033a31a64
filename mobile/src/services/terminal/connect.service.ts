import { delay } from 'es-toolkit';
import { AppState, Platform } from 'react-native';
import { type ConnectOptions, detectTerminal, type TerminalConnection } from './detect.service';
import { hasErrorCode, isLinkError, TerminalError } from './terminalError';

/** iOS can fail the request slightly before its alert makes the app inactive. */
const PROMPT_DELAY_MS = 700;

const IOS_UNREACHABLE_MESSAGE =
  'No terminal answered at this address. Check that this phone is on its Wi-Fi, and that Local Network is switched on for Boresight in Settings.';

function waitUntilActive(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState === 'active') {
      resolve();
      return;
    }
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

/** No API reports the local-network permission, but the app is inactive while its alert shows. */
async function retryAfterLocalNetworkPrompt(options: ConnectOptions): Promise<TerminalConnection> {
  await delay(PROMPT_DELAY_MS);
  await waitUntilActive();
  try {
    return await detectTerminal(options);
  } catch (error) {
    throw hasErrorCode(error, 'unreachable')
      ? new TerminalError('unreachable', IOS_UNREACHABLE_MESSAGE)
      : error;
  }
}

/** Rejects with a `TerminalError`, whose message gives the likely cause. */
export async function connectToTerminal(options: ConnectOptions): Promise<TerminalConnection> {
  try {
    return await detectTerminal(options);
  } catch (error) {
    if (Platform.OS === 'ios' && isLinkError(error)) {
      return retryAfterLocalNetworkPrompt(options);
    }
    throw error;
  }
}
