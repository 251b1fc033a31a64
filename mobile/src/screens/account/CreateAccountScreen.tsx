import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Screen } from '../../components/base/Screen';
import { createAccount } from '../../store/account/accountStore';
import { CredentialsForm } from './CredentialsForm';

export function CreateAccountScreen(): ReactElement {
  return (
    <Screen title="Create account" isSingleColumn>
      <AppText color="textSecondary">
        You start as an installer. Your support team can make you a senior installer later.
      </AppText>
      <CredentialsForm isNewAccount onSubmit={createAccount} />
    </Screen>
  );
}
