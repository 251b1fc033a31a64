import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, useIsNarrow, usePalette } from '../../theme';
import type { IconName, Tone } from '../../types/theme.types';
import { AppText } from './AppText';
import { Button, IconButton, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  action: 'info',
  good: 'check-circle',
  caution: 'alert-triangle',
  fault: 'alert-octagon',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
  onDismiss?: () => void;
}

export function Banner({
  message,
  title,
  tone = 'action',
  icon,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  const toneIcon = <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />;
  const dismissButton = onDismiss && <IconButton label="Dismiss" icon="x" onPress={onDismiss} />;
  return (
    <Card edgeTone={tone} style={[styles.banner, { backgroundColor: palette[`${tone}Tint`] }]}>
      {isNarrow && (
        <Row isSpread>
          {toneIcon}
          {dismissButton}
        </Row>
      )}
      <Row style={styles.content}>
        {!isNarrow && toneIcon}
        <Column gap="x1" isFlexible role={tone === 'fault' ? 'alert' : undefined}>
          {title !== undefined && <AppText variant="strong">{title}</AppText>}
          <AppText variant="caption">{message}</AppText>
        </Column>
        {!isNarrow && dismissButton}
      </Row>
      {action && <Button variant="secondary" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: SPACE.x3, paddingRight: SPACE.x3, borderRadius: RADIUS.group },
  content: { alignItems: 'flex-start' },
});
