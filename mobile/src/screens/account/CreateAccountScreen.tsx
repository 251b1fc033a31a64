import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Screen } from '../../components/base/Screen';
import { createAccount } from '../../store/accountStore';
import { CredentialsForm } from './CredentialsForm';

export function CreateAccountScreen(): ReactElement {
  return (
    <Screen title="Create account">
      <AppText color="textSecondary">
        You start as an installer. Your support team can give you advanced access later.
      </AppText>
      <CredentialsForm isNewAccount onSubmit={createAccount} />
    </Screen>
  );
}
