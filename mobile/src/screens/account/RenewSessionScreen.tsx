import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Screen } from '../../components/base/Screen';
import { signIn, useAccountStore } from '../../store/account/accountStore';
import type { Credentials } from '../../types/account.types';
import type { ScreenProps } from '../../types/navigation.types';
import { CredentialsForm } from './CredentialsForm';

export function RenewSessionScreen({ navigation }: ScreenProps<'RenewSession'>): ReactElement {
  const email = useAccountStore((state) => state.user?.email);

  async function renewSession(credentials: Credentials): Promise<void> {
    await signIn(credentials);
    navigation.goBack();
  }

  return (
    <Screen title="Sign in again" isSingleColumn>
      <AppText color="textSecondary">
        Your work is safe on this phone. Uploads wait until you sign in again.
      </AppText>
      <CredentialsForm fixedEmail={email} onSubmit={renewSession} />
    </Screen>
  );
}
