import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { FormField } from '../../components/base/FormField';
import { Column } from '../../components/base/Layout';
import { EMAIL_INPUT_PROPS } from '../../components/base/inputProps';
import {
  createAccountSchema,
  MIN_PASSWORD_LENGTH,
  signInSchema,
} from '../../domain/account/credentialSchemas';
import { getUserMessage } from '../../domain/errors';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { Credentials } from '../../types/account.types';

interface CredentialsFormProps {
  isNewAccount?: boolean;
  /** Shown read-only. */
  fixedEmail?: string;
  onSubmit: (credentials: Credentials) => Promise<void>;
}

export function CredentialsForm({
  isNewAccount,
  fixedEmail,
  onSubmit,
}: CredentialsFormProps): ReactElement {
  const navigation = useAppNavigation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const form = useSchemaForm(isNewAccount ? createAccountSchema : signInSchema, {
    email: fixedEmail ?? '',
    password: '',
  });
  const [submitForm, isSubmitting] = useAsyncAction(
    form.handleSubmit((credentials) => {
      setErrorMessage(null);
      return onSubmit(credentials);
    }),
    (error) =>
      setErrorMessage(
        getUserMessage(error, 'The account service did not answer as expected. Try again.'),
      ),
  );

  return (
    <Column gap="x4">
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label="E-mail"
        readOnly={fixedEmail !== undefined}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        hint={isNewAccount ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      {errorMessage !== null && <Banner tone="fault" message={errorMessage} />}
      <Column gap="x1">
        <Button
          label={isNewAccount ? 'Create account' : 'Sign in'}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
        {!isNewAccount && (
          <Button
            label="Forgot password?"
            variant="plain"
            onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
          />
        )}
      </Column>
    </Column>
  );
}
