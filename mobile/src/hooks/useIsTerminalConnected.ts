import { useTerminalStore } from '../store/terminalStore';

export function useIsTerminalConnected(): boolean {
  return useTerminalStore(({ linkState }) => linkState === 'connected');
}
