import { useAccountStore } from '../store/account/accountStore';

export function useHasAdvancedRole(): boolean {
  return useAccountStore(({ user }) => user?.role === 'advanced');
}
