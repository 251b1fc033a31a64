import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { FormField } from '../../components/base/FormField';
import { EMAIL_INPUT_PROPS } from '../../components/base/inputProps';
import { Screen } from '../../components/base/Screen';
import { signInSchema } from '../../domain/account/credentialSchemas';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { requestPasswordReset } from '../../services/cloud/account.service';
import type { ScreenProps } from '../../types/navigation.types';

const resetSchema = signInSchema.pick({ email: true });

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useSchemaForm(resetSchema, { email: route.params.email });
  const [sendLink, isSending] = useAsyncAction(
    form.handleSubmit(async ({ email }) => {
      await requestPasswordReset(email);
      setRecipient(email);
    }),
    'Could not send the link',
  );

  return (
    <Screen title="Reset password" isSingleColumn>
      {recipient === null ? (
        <>
          <AppText color="textSecondary">
            We will e-mail you a link to choose a new password.
          </AppText>
          <FormField {...EMAIL_INPUT_PROPS} control={form.control} name="email" label="E-mail" />
          <Button label="Send reset link" isBusy={isSending} onPress={sendLink} />
        </>
      ) : (
        <EmptyState
          icon="mail"
          title="Check your e-mail"
          hint={`If ${recipient} has an account, a reset link is on its way.`}
          action={{ label: 'Back to sign-in', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
