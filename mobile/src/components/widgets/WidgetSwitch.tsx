import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WIDGETS } from '../../constants/widgets';
import { SPACE, useIsNarrow } from '../../theme';
import type { WidgetPref } from '../../types/widget.types';
import { AppText } from '../base/AppText';
import { IconTile } from '../base/Icon';
import { SwitchIndicator } from '../base/SwitchIndicator';
import { Touchable } from '../base/Touchable';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface WidgetSwitchProps {
  pref: WidgetPref;
  onToggle: () => void;
  /** The screen reader's alternative to dragging. */
  onMoveBy: (offset: -1 | 1) => void;
  onHeightChange: (height: number) => void;
}

export function WidgetSwitch({
  pref,
  onToggle,
  onMoveBy,
  onHeightChange,
}: WidgetSwitchProps): ReactElement {
  const { label, icon } = WIDGETS[pref.widget];
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={pref.visible}
      accessibilityActions={MOVE_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onMoveBy(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      onPress={onToggle}
      style={styles.row}
    >
      {!isNarrow && <IconTile name={icon} tone={pref.visible ? 'action' : 'neutral'} />}
      <AppText
        variant="strong"
        color={pref.visible ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </AppText>
      <SwitchIndicator isOn={pref.visible} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    paddingLeft: SPACE.x3,
    paddingVertical: SPACE.x2,
  },
  label: { flex: 1 },
});
