import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useIsNarrow } from '../../theme';
import type { IconName, Tone } from '../../types/theme.types';
import { AppText } from './AppText';
import { Icon, IconTile } from './Icon';
import { Row } from './Layout';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

interface RowContentProps {
  label: string;
  hint?: string;
  icon?: IconName;
  /** Tints the icon. `fault` also colours the label, for destructive rows. */
  tone?: Tone;
  /** A machine value, in monospace. */
  value?: string;
  isDisabled?: boolean;
}

function RowContent({ label, hint, icon, tone, value, isDisabled }: RowContentProps): ReactElement {
  const isNarrow = useIsNarrow();
  const labelColor = tone === 'fault' ? 'fault' : 'text';
  return (
    <>
      {icon && !isNarrow && <IconTile name={icon} tone={isDisabled ? 'neutral' : tone} />}
      <View style={styles.text}>
        <Row isSpread>
          <AppText color={isDisabled ? 'textSecondary' : labelColor}>{label}</AppText>
          {value !== undefined && <AppText variant="mono">{value}</AppText>}
        </Row>
        {hint !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Replaces the chevron. It may be a control only when the row has no `onPress`. */
  accessory?: ReactNode;
}

export function ListRow({ onPress, accessory, ...content }: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
        {accessory}
      </View>
    );
  }
  const chevron = !content.isDisabled && <Icon name="chevron-right" color="outline" />;
  return (
    <Touchable
      disabled={content.isDisabled}
      isOpaqueWhenDisabled
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...content} />
      {accessory === undefined ? chevron : accessory}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so a gloved thumb cannot miss it. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={content.label}
      accessibilityHint={content.hint}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    minHeight: 52,
    paddingHorizontal: SPACE.x4,
    paddingVertical: SPACE.x3,
  },
  text: { flex: 1 },
});
