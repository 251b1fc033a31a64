import type { ReactElement } from 'react';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { formatCount } from '../../domain/format/units';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUnsentCounts } from '../../hooks/useUnsentCounts';
import { signOut, useAccountStore } from '../../store/account/accountStore';
import { requestConfirmation } from '../../store/system/dialogStore';

async function confirmAndSignOut(pendingCount: number): Promise<void> {
  const uploadNote =
    pendingCount > 0 ? ` ${formatCount(pendingCount, 'upload')} will wait until then.` : '';
  const isConfirmed = await requestConfirmation({
    title: 'Sign out?',
    message: `Your work stays on this phone. Signing in again needs the internet.${uploadNote}`,
    confirmLabel: 'Sign out',
  });
  if (isConfirmed) {
    await signOut();
  }
}

export function AccountGroup({ isAdvanced }: { isAdvanced: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const email = useAccountStore(({ user }) => user?.email);
  const { pendingCount } = useUnsentCounts();
  const [requestSignOut] = useAsyncAction(
    () => confirmAndSignOut(pendingCount),
    'Could not sign out',
  );
  return (
    <ListGroup title="Account">
      <ListRow
        icon="user"
        label="Profile"
        hint={email}
        onPress={() => navigation.navigate('Profile')}
      />
      {isAdvanced && (
        <ListRow icon="users" label="Roles" onPress={() => navigation.navigate('Roles')} />
      )}
      <ListRow
        icon="log-out"
        tone="fault"
        label="Sign out"
        accessory={null}
        onPress={requestSignOut}
      />
    </ListGroup>
  );
}
