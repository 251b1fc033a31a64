import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Card, Divider } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { Row } from '../../components/base/Layout';
import { ServiceChip } from '../../components/monitor/ServiceChip';
import { formatAge } from '../../domain/format/dates';
import { getServiceAppearance } from '../../domain/readings/offlineReasons';
import { listReadingAlerts } from '../../domain/readings/readingAlerts';
import { getModelLabel, getSerialLabel } from '../../domain/readings/terminalLabels';
import { useClockValue } from '../../hooks/useClockValue';
import { useLatestReading } from '../../hooks/useLatestReading';
import { SPACE, useIsNarrow } from '../../theme';
import type { TerminalIdentity } from '../../types/terminal.types';
import type { Tone } from '../../types/theme.types';
import { ServiceReasonSheet } from './ServiceReasonSheet';

export function TerminalStatusCard({ identity }: { identity: TerminalIdentity }): ReactElement {
  const { reading, offlineReason, staleAge } = useLatestReading();
  const [isReasonOpen, setIsReasonOpen] = useState(false);
  const isNarrow = useIsNarrow();
  const ageText = useClockValue((nowMs) =>
    reading ? `Updated ${formatAge(reading.at, nowMs)}` : 'Waiting for the first reading…',
  );
  const appearance = getServiceAppearance(offlineReason);
  const alerts = reading ? listReadingAlerts(reading, offlineReason) : [];
  // The online rule can still hold for a while after the link drops, but it is not shown green.
  const isUnconfirmed = !reading || (staleAge !== null && offlineReason === null);
  const tone: Tone = isUnconfirmed ? 'neutral' : appearance.tone;

  return (
    <Card edgeTone={tone} style={styles.card}>
      <Row isSpread gap="x2">
        <View style={[styles.identity, isNarrow && styles.fullWidth]}>
          <AppText role="heading" variant="heading">
            {getModelLabel(identity)}
          </AppText>
          <AppText variant="mono" color="textSecondary" selectable>
            {getSerialLabel(identity)}
          </AppText>
        </View>
        {reading && (
          <ServiceChip {...appearance} tone={tone} onPress={() => setIsReasonOpen(true)} />
        )}
      </Row>
      {alerts.map((alert) => (
        <Row key={alert.label} gap="x2">
          <Icon name={alert.icon} color={alert.tone} size={18} />
          <AppText variant="strong" color={alert.tone}>
            {alert.label}
          </AppText>
        </Row>
      ))}
      <Divider />
      <AppText variant="caption" color="textSecondary">
        {ageText}
      </AppText>
      {isReasonOpen && reading && (
        <ServiceReasonSheet
          reading={reading}
          offlineReason={offlineReason}
          staleAge={staleAge}
          onClose={() => setIsReasonOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', paddingBottom: SPACE.x3 },
  // With `flexShrink` too, Yoga would ignore the basis and never wrap the chip.
  identity: { flexGrow: 1, flexBasis: 140 },
  fullWidth: { flexBasis: '100%' },
});
