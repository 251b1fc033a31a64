import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, usePalette } from '../../theme';
import type { Drawing } from '../../types/drawing.types';
import type { StateAppearance } from '../../types/theme.types';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { Icon } from '../base/Icon';
import { Column, Row } from '../base/Layout';
import { DrawingView } from '../charts/DrawingView';

interface GaugeCardProps {
  title: string;
  sourceLabel: string;
  gauge: Drawing;
  value: string;
  notes: readonly string[];
  /** What to do next, large enough to read with both hands on the mount. */
  guidance?: StateAppearance;
}

export function GaugeCard({
  title,
  sourceLabel,
  gauge,
  value,
  notes,
  guidance,
}: GaugeCardProps): ReactElement {
  const palette = usePalette();
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Card edgeTone={guidance?.tone} style={styles.card}>
        <Row isSpread>
          <AppText role="heading" variant="overline">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {sourceLabel}
          </AppText>
        </Row>
        <Row gap="x2" style={styles.body}>
          <View style={{ width: gauge.width }}>
            <DrawingView drawing={gauge} />
          </View>
          <Column gap="x1" style={styles.values}>
            <AppText variant="reading">{value}</AppText>
            {notes.map((note, index) => (
              <AppText key={index} variant="caption" color="textSecondary">
                {note}
              </AppText>
            ))}
          </Column>
        </Row>
        {guidance && (
          <Row
            gap="x2"
            style={[styles.guidance, { backgroundColor: palette[`${guidance.tone}Tint`] }]}
          >
            <Icon name={guidance.icon} color={guidance.tone} size={22} />
            <AppText variant="heading" color={guidance.tone}>
              {guidance.label}
            </AppText>
          </Row>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1 },
  card: { flexGrow: 1, gap: SPACE.x2, paddingVertical: SPACE.x3 },
  body: { flexWrap: 'wrap', justifyContent: 'space-around' },
  values: { minWidth: 96 },
  guidance: { justifyContent: 'center', padding: SPACE.x2, borderRadius: RADIUS.control },
});
