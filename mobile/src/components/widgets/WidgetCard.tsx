import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WIDGETS } from '../../constants/widgets';
import { SMALL_DIAL } from '../../domain/gauges/dial';
import { SPACE, usePalette } from '../../theme';
import type { WidgetId, WidgetSummary } from '../../types/widget.types';
import { AppText } from '../base/AppText';
import { TONE_ICONS } from '../base/Banner';
import { Card } from '../base/Card';
import { IconTile } from '../base/Icon';
import { Row } from '../base/Layout';
import { DrawingView } from '../charts/DrawingView';

interface WidgetCardProps {
  widgetId: WidgetId;
  summary: WidgetSummary;
  onPress: () => void;
}

export function WidgetCard({ widgetId, summary, onPress }: WidgetCardProps): ReactElement {
  const palette = usePalette();
  const { label, icon } = WIDGETS[widgetId];
  const { value, caption, tone, drawing } = summary;
  const isAlert = tone === 'caution' || tone === 'fault';
  const valueColor = isAlert || tone === 'neutral' ? tone : 'text';
  return (
    <Card
      accessibleName={`${label}: ${value}, ${caption}`}
      onPress={onPress}
      style={[
        styles.card,
        isAlert && { borderColor: palette[tone], backgroundColor: palette[`${tone}Tint`] },
      ]}
    >
      <Row gap="x1" style={styles.header}>
        <IconTile
          name={isAlert ? TONE_ICONS[tone] : icon}
          tone={tone === 'good' ? 'action' : tone}
        />
        <View style={{ width: (SMALL_DIAL.size * drawing.width) / drawing.height }}>
          <DrawingView drawing={drawing} />
        </View>
      </Row>
      <AppText variant="overline" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="reading" color={valueColor}>
        {value}
      </AppText>
      <AppText
        variant="caption"
        color={tone === 'action' ? 'textSecondary' : tone}
        style={isAlert && styles.alert}
      >
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: SPACE.x3 },
  header: { alignItems: 'flex-start', justifyContent: 'space-between', marginBottom: SPACE.x1 },
  alert: { fontWeight: '700' },
});
