import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADIUS, SPACE, useIsNarrow } from '../../theme';
import type { Drawing } from '../../types/drawing.types';
import { DrawingView } from '../charts/DrawingView';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface ChoiceCardProps {
  label: string;
  summary: string;
  drawing?: Drawing;
  isSelected: boolean;
  onSelect: () => void;
}

export function ChoiceCard({
  label,
  summary,
  drawing,
  isSelected,
  onSelect,
}: ChoiceCardProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      accessibilityHint={summary}
      onPress={() => onSelect()}
      style={[styles.card, isSelected && styles.selected]}
    >
      {drawing && !isNarrow && (
        <View style={styles.drawing}>
          <DrawingView drawing={drawing} />
        </View>
      )}
      <Column gap="x1" isFlexible>
        <Row gap="x2">
          <AppText variant="strong" style={styles.label}>
            {label}
          </AppText>
          <Icon
            name={isSelected ? 'check-circle' : 'circle'}
            color={isSelected ? 'action' : 'outline'}
            size={22}
          />
        </Row>
        <AppText variant="caption" color="textSecondary">
          {summary}
        </AppText>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    padding: SPACE.x3,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.action },
  drawing: { width: 88, borderRadius: RADIUS.control, overflow: 'hidden' },
  label: { flex: 1 },
}));
