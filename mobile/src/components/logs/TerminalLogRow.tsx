import type { ReactElement } from 'react';
import { formatDateTime } from '../../domain/format/dates';
import { formatByteSize } from '../../domain/format/units';
import { createStyleHook, RADIUS, SPACE } from '../../theme';
import type { TerminalLogEntry } from '../../types/terminal.types';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Column } from '../base/Layout';
import { Touchable } from '../base/Touchable';

interface TerminalLogRowProps {
  entry: TerminalLogEntry;
  isSelected: boolean;
  onToggle: () => void;
}

export function TerminalLogRow({ entry, isSelected, onToggle }: TerminalLogRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onToggle}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'check-square' : 'square'}
        color={isSelected ? 'action' : 'outline'}
        size={24}
      />
      <Column gap="x1" isFlexible>
        <AppText variant="strong">{entry.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDateTime(entry.modifiedAt)} · {formatByteSize(entry.sizeBytes)}
        </AppText>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    marginBottom: SPACE.x2,
    padding: SPACE.x4,
    borderWidth: 1,
    borderRadius: RADIUS.group,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.action, backgroundColor: palette.actionTint },
}));
