import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, usePalette } from '../../theme';
import type { StateAppearance } from '../../types/theme.types';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';

interface ServiceChipProps extends StateAppearance {
  onPress: () => void;
}

/** A pill that is a button, sized to be read at arm's length. */
export function ServiceChip({ label, tone, icon, onPress }: ServiceChipProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      accessibilityHint="Shows the reason"
      onPress={onPress}
      style={[styles.chip, { borderColor: palette[tone], backgroundColor: palette[`${tone}Tint`] }]}
    >
      <Icon name={icon} color={tone} size={18} />
      <AppText variant="mono" color={tone} style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-right" color={tone} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingLeft: SPACE.x3,
    paddingRight: SPACE.x2,
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
  label: { marginLeft: SPACE.x2, fontWeight: '700' },
});
