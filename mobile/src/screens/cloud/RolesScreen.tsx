import type { RoleAssignment } from '@boresight/shared/cloudApi';
import { roleSchema } from '@boresight/shared/role';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { ChoiceCard } from '../../components/base/ChoiceCard';
import { EmptyState } from '../../components/base/EmptyState';
import { FormField } from '../../components/base/FormField';
import { EMAIL_INPUT_PROPS } from '../../components/base/inputProps';
import { Column } from '../../components/base/Layout';
import { Screen } from '../../components/base/Screen';
import { ROLE_DESCRIPTIONS } from '../../constants/roles';
import { emailSchema } from '../../domain/account/credentialSchemas';
import { getUserMessage } from '../../domain/errors';
import { FAILURE_MESSAGES } from '../../domain/outbox/refusalError';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useHasAdvancedRole } from '../../hooks/useHasAdvancedRole';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { assignRole } from '../../store/account/roleAssignment';
import { SessionExpiredBanner } from '../common/SessionExpiredBanner';

const formSchema = z.object({ email: emailSchema, role: roleSchema });

function RoleForm(): ReactElement {
  const [notice, setNotice] = useState<ComponentProps<typeof Banner> | null>(null);
  const form = useSchemaForm(formSchema, { email: '', role: 'advanced' });
  const { field: roleField } = useController({ control: form.control, name: 'role' });
  useDiscardGuard(form.formState.dirtyFields.email === true);

  async function submitAssignment({ email, role }: RoleAssignment): Promise<void> {
    setNotice(null);
    await assignRole({ email, role });
    form.reset();
    setNotice({
      tone: 'good',
      title: 'Role changed',
      message: `${email} has the role ${ROLE_DESCRIPTIONS[role].label} from the next time they open the app with internet.`,
    });
  }

  const [submitForm, isSubmitting] = useAsyncAction(form.handleSubmit(submitAssignment), (error) =>
    setNotice({ tone: 'fault', message: getUserMessage(error) }),
  );

  return (
    <Screen
      title="Roles"
      isSingleColumn
      footer={<Button label="Set role" isBusy={isSubmitting} onPress={submitForm} />}
    >
      <SessionExpiredBanner />
      {notice && <Banner {...notice} />}
      <FormField
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        control={form.control}
        name="email"
        label="Colleague’s e-mail"
        hint="Ask them which address they sign in with."
      />
      <Column role="radiogroup" aria-label="Role" gap="x2">
        {roleSchema.options.map((role) => (
          <ChoiceCard
            key={role}
            {...ROLE_DESCRIPTIONS[role]}
            isSelected={roleField.value === role}
            onSelect={() => roleField.onChange(role)}
          />
        ))}
      </Column>
    </Screen>
  );
}

export function RolesScreen(): ReactElement {
  // A demotion can arrive while the screen is open.
  const isAdvanced = useHasAdvancedRole();
  return isAdvanced ? (
    <RoleForm />
  ) : (
    <Screen title="Roles">
      <EmptyState icon="lock" title="Your role is Installer" hint={FAILURE_MESSAGES.roleRequired} />
    </Screen>
  );
}
