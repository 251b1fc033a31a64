import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StateAppearance } from '../../types/theme.types';
import { AppText } from '../base/AppText';
import { Button, type ButtonProps } from '../base/Button';
import { Card } from '../base/Card';
import { Column, Row } from '../base/Layout';
import { Pill } from '../base/Pill';

interface DeliveryCardProps {
  /** The kind of item, such as "Warranty". */
  category: string;
  title: string;
  appearance: StateAppearance;
  /** Explains the state. */
  message?: string;
  actions?: readonly ButtonProps[];
  children?: ReactNode;
}

export function DeliveryCard({
  category,
  title,
  appearance,
  message,
  actions = [],
  children,
}: DeliveryCardProps): ReactElement {
  return (
    <Card edgeTone={appearance.tone}>
      <Column gap="x1">
        <Row isSpread aria-live="polite">
          <AppText variant="overline" color="textSecondary">
            {category}
          </AppText>
          <Pill {...appearance} />
        </Row>
        <AppText variant="strong">{title}</AppText>
      </Column>
      {children}
      {message !== undefined && (
        <AppText variant="caption" color={appearance.tone === 'fault' ? 'fault' : 'textSecondary'}>
          {message}
        </AppText>
      )}
      {actions.length > 0 && (
        <Row gap="x2" style={styles.actions}>
          {actions.map((action) => (
            <View key={action.label} style={styles.action}>
              <Button variant="secondary" {...action} />
            </View>
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1, maxWidth: '100%' },
});
