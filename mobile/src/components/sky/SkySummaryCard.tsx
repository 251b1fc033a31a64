import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatPosition } from '../../domain/format/coordinates';
import { formatDateTime } from '../../domain/format/dates';
import { formatPercent } from '../../domain/format/units';
import { formatTimeShare, NORTH_LABELS } from '../../domain/sky/skyLabels';
import { assessSky } from '../../domain/sky/verdict';
import { SPACE, useIsNarrow } from '../../theme';
import type { SkySurvey } from '../../types/blockage.types';
import { AppText } from '../base/AppText';
import { Card, Divider } from '../base/Card';
import { Column, Row } from '../base/Layout';
import { Pill } from '../base/Pill';
import { SkyDisc } from '../charts/SkyChart';

interface SkySummaryCardProps {
  sky: SkySurvey;
  title: string;
  overline?: string;
  note?: string;
  recordedAt: number;
  onPress: () => void;
}

/** An item of a list of skies. */
export function SkySummaryCard({
  sky,
  title,
  overline,
  note,
  recordedAt,
  onPress,
}: SkySummaryCardProps): ReactElement {
  const { blockedPct, forecast, verdict } = useMemo(() => assessSky(sky), [sky]);
  const isNarrow = useIsNarrow();
  const figure = forecast
    ? `${formatTimeShare(forecast.timeBlockedPct)} of time blocked`
    : `${formatPercent(blockedPct)} of sky blocked`;
  const missingPositionLabel =
    sky.northReference === 'magnetic' ? NORTH_LABELS.magnetic : 'No position';
  return (
    <Card edgeTone={verdict.tone} onPress={onPress} style={styles.card}>
      <Row>
        <Column gap="x1" isFlexible style={styles.text}>
          {overline !== undefined && (
            <AppText variant="overline" color="textSecondary">
              {overline}
            </AppText>
          )}
          <AppText variant="heading">{title}</AppText>
          <Pill {...verdict} />
          {blockedPct !== null && <AppText variant="caption">{figure}</AppText>}
          {note !== undefined && <AppText variant="caption">{note}</AppText>}
        </Column>
        {!isNarrow && <SkyDisc sky={sky} size={104} />}
      </Row>
      <Divider />
      <Row isSpread>
        <AppText variant="caption" color="textSecondary">
          {formatDateTime(recordedAt)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {sky.position ? formatPosition(sky.position) : missingPositionLabel}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.x2, paddingVertical: SPACE.x3 },
  text: { alignItems: 'flex-start' },
});
