import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { FormField } from '../../components/base/FormField';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { Screen } from '../../components/base/Screen';
import { signInSchema } from '../../domain/account/credentialSchemas';
import { formatCount } from '../../domain/format/units';
import { describeUnsentWork } from '../../domain/outbox/unsentWork';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOutboxEntries } from '../../hooks/useOutboxEntries';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import {
  deleteAccount,
  eraseAccountFromPhone,
  UnconfirmedDeletionError,
} from '../../store/account/accountDeletion';
import { selectIsSessionExpired, useAccountStore } from '../../store/account/accountStore';
import { requestConfirmation, showErrorDialog, showToast } from '../../store/system/dialogStore';
import type { Credentials } from '../../types/account.types';
import type { ScreenProps } from '../../types/navigation.types';

async function confirmAndDeleteAccount(credentials: Credentials): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Delete your account?',
    message: `${credentials.email} and its work are deleted for good. This cannot be undone.`,
    confirmLabel: 'Delete for good',
    isDestructive: true,
  });
  if (isConfirmed) {
    await deleteAccount(credentials);
    showToast('Account deleted');
  }
}

async function confirmAndErasePhone(): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Erase your work from this phone?',
    message: 'Your jobs, photos, reports and unsent work are erased. This cannot be undone.',
    confirmLabel: 'Erase',
    isDestructive: true,
  });
  if (isConfirmed) {
    await eraseAccountFromPhone();
    showToast('Erased from this phone');
  }
}

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const email = useAccountStore(({ user }) => user?.email);
  const isSessionExpired = useAccountStore(selectIsSessionExpired);
  const [isUnconfirmed, setIsUnconfirmed] = useState(false);
  const unsentWork = describeUnsentWork(useOutboxEntries());
  const form = useSchemaForm(signInSchema, { email, password: '' });
  const [submitForm, isDeleting] = useAsyncAction(
    form.handleSubmit(confirmAndDeleteAccount),
    (error) => {
      if (error instanceof UnconfirmedDeletionError) {
        setIsUnconfirmed(true);
      }
      showErrorDialog('Could not delete the account', error);
    },
  );
  const [erasePhone] = useAsyncAction(confirmAndErasePhone, 'Could not erase your work');

  return (
    <Screen
      title="Delete account"
      isSingleColumn
      footer={
        <Button
          label="Delete my account"
          variant="destructive"
          isBusy={isDeleting}
          onPress={submitForm}
        />
      }
    >
      {(isSessionExpired || isUnconfirmed) && (
        <Banner
          tone="neutral"
          title="Is the account gone already?"
          message="If you can no longer sign in to it, you can erase what is left here."
          action={{ label: 'Erase from this phone only', onPress: erasePhone }}
        />
      )}
      {unsentWork.length > 0 && (
        <Banner
          tone="caution"
          title={`${formatCount(unsentWork.length, 'unsent item')} will be lost`}
          message={unsentWork.map((description) => `• ${description}`).join('\n')}
          action={{ label: 'Open Uploads', onPress: () => navigation.navigate('Uploads') }}
        />
      )}
      <ListGroup>
        <ListRow
          label="Erased from this phone"
          hint="Your jobs, surveys, photos, reports and logs."
          icon="smartphone"
          tone="fault"
        />
        <ListRow
          label="Deleted from the server"
          hint="Your sign-in, your profile and your shared reports. Their links stop working."
          icon="cloud-off"
          tone="fault"
        />
        <ListRow
          label="Kept for your customers"
          hint="Warranties that were sent stay registered, without your details."
          icon="award"
          tone="good"
        />
      </ListGroup>
      <FormField
        control={form.control}
        name="password"
        label="Password"
        hint="Confirms that it is you. Needs the internet."
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
      />
    </Screen>
  );
}
