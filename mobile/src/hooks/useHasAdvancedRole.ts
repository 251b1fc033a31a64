import { useAccountStore } from '../store/accountStore';

export function useHasAdvancedRole(): boolean {
  return useAccountStore(({ user }) => user?.role === 'advanced');
}
