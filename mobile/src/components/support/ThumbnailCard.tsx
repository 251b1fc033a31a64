import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useIsNarrow } from '../../theme';
import type { CatalogueEntry } from '../../types/guide.types';
import type { IconName } from '../../types/theme.types';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { Icon } from '../base/Icon';
import { Column } from '../base/Layout';
import { DrawingView } from '../charts/DrawingView';

interface ThumbnailCardProps extends CatalogueEntry {
  icon: IconName;
  onPress: () => void;
}

export function ThumbnailCard({
  label,
  summary,
  drawing,
  icon,
  onPress,
}: ThumbnailCardProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Card accessibleName={`${label}. ${summary}`} onPress={onPress} style={styles.card}>
      {!isNarrow && (
        <View style={styles.thumbnail}>
          <DrawingView drawing={drawing} />
        </View>
      )}
      <Column gap="x1" isFlexible>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {summary}
        </AppText>
      </Column>
      <Icon name={icon} color="action" size={24} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: SPACE.x3 },
  thumbnail: { width: 80, borderRadius: RADIUS.control, overflow: 'hidden' },
});
