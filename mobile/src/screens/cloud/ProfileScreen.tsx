import { profileFieldsSchema } from '@boresight/shared/cloudApi';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../../components/base/Button';
import { FormField } from '../../components/base/FormField';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { Screen } from '../../components/base/Screen';
import { ROLE_DESCRIPTIONS } from '../../constants/roles';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useProfile } from '../../hooks/useProfile';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAccountStore } from '../../store/account/accountStore';
import { saveProfile } from '../../store/account/profileStore';
import { showToast } from '../../store/system/dialogStore';
import type { ScreenProps } from '../../types/navigation.types';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const user = useAccountStore((state) => state.user);
  const { name, company } = useProfile();
  const { control, formState, handleSubmit, reset, setFocus } = useSchemaForm(profileFieldsSchema, {
    name,
    company,
  });
  const releaseGuard = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0);

  // The server's copy can arrive after the screen opens.
  useEffect(() => reset({ name, company }, { keepDirtyValues: true }), [name, company, reset]);

  const [submitForm, isSaving] = useAsyncAction(
    handleSubmit(async (fields) => {
      await saveProfile(fields);
      releaseGuard();
      showToast('Profile saved');
      navigation.goBack();
    }),
    'Could not save your profile',
  );

  return (
    <Screen
      title="Profile"
      isSingleColumn
      footer={<Button label="Save profile" isBusy={isSaving} onPress={submitForm} />}
    >
      <FormField
        control={control}
        name="name"
        label="Your name"
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('company')}
      />
      <FormField
        control={control}
        name="company"
        label="Your company"
        hint="Both are printed on your reports."
        autoCapitalize="words"
        autoComplete="organization"
        returnKeyType="done"
      />
      <ListGroup title="Account">
        {user && (
          <ListRow label={user.email} hint={ROLE_DESCRIPTIONS[user.role].label} icon="user" />
        )}
        <ListRow
          label="Delete account"
          icon="trash-2"
          tone="fault"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}
