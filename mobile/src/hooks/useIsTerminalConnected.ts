import { useLinkStore } from '../store/terminal/linkStore';

export function useIsTerminalConnected(): boolean {
  return useLinkStore(({ linkState }) => linkState === 'connected');
}
