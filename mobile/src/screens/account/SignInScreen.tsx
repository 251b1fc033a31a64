import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { BrandMark } from '../../components/base/BrandMark';
import { Button } from '../../components/base/Button';
import { Column } from '../../components/base/Layout';
import { Screen } from '../../components/base/Screen';
import { signIn } from '../../store/account/accountStore';
import { SPACE } from '../../theme';
import type { ScreenProps } from '../../types/navigation.types';
import { CredentialsForm } from './CredentialsForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  return (
    <Screen>
      <Column gap="x4" style={styles.content}>
        <Column gap="x2" style={styles.brand}>
          <BrandMark size={72} />
          <AppText role="heading" variant="display" isCentered>
            Boresight
          </AppText>
          <AppText color="textSecondary" isCentered>
            Prepare, position and commission satellite terminals.
          </AppText>
        </Column>
        <CredentialsForm onSubmit={signIn} />
        <Button
          label="Create an account"
          variant="secondary"
          onPress={() => navigation.navigate('CreateAccount')}
        />
        <AppText variant="caption" color="textSecondary" isCentered>
          Sign in once with internet. After that, Boresight works without it.
        </AppText>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
  },
  brand: { paddingVertical: SPACE.x3 },
});
