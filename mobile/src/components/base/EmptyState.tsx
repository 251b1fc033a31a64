import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import type { IconName } from '../../types/theme.types';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactElement {
  return (
    <Column gap="x2" style={styles.container}>
      <Icon name={icon} color="outline" size={44} />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {hint}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.x2,
    paddingVertical: SPACE.x5,
  },
  action: { width: '100%', maxWidth: 320, marginTop: SPACE.x2 },
});
