import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface LabelledValueProps {
  label: string;
  value: string;
  note?: string;
}

export function LabelledValue({ label, value, note }: LabelledValueProps): ReactElement {
  const accessibleName = note === undefined ? `${label}: ${value}` : `${label}: ${value}, ${note}`;
  return (
    <View accessible role="group" aria-label={accessibleName}>
      <AppText variant="overline" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="reading">{value}</AppText>
      {note !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      )}
    </View>
  );
}
