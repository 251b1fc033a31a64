import { useTerminalStore } from '../store/terminal/terminalStore';

export function useIsTerminalConnected(): boolean {
  return useTerminalStore(({ linkState }) => linkState === 'connected');
}
