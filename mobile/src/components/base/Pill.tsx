import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, usePalette } from '../../theme';
import type { StateAppearance } from '../../types/theme.types';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export function Pill({ label, tone, icon }: StateAppearance): ReactElement {
  const palette = usePalette();
  return (
    <Row gap="x1" style={[styles.pill, { borderColor: palette[tone] }]}>
      <Icon name={icon} color={tone} size={14} />
      <AppText variant="monoSmall" color={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.x2,
    paddingVertical: SPACE.x1,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
});
