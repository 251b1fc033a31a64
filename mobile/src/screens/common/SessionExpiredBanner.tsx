import type { ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectIsSessionExpired, useAccountStore } from '../../store/account/accountStore';

export function SessionExpiredBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  if (!useAccountStore(selectIsSessionExpired)) {
    return null;
  }
  return (
    <Banner
      tone="caution"
      icon="log-in"
      title="Sign in to upload"
      message="You can keep working. Warranties and share links wait until you sign in again."
      action={{ label: 'Sign in again', onPress: () => navigation.navigate('RenewSession') }}
    />
  );
}
