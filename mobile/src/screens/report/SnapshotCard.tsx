import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { Column, Row } from '../../components/base/Layout';
import { SkyDisc } from '../../components/charts/SkyChart';
import { formatDateTime } from '../../domain/format/dates';
import { formatDecibels, formatPercent } from '../../domain/format/units';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsNarrow } from '../../theme';
import type { ReportRecords } from '../../types/reportContent.types';

export function SnapshotCard({ records }: { records: ReportRecords }): ReactElement {
  const { job, snapshot, blockage } = records;
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  return (
    <Card onPress={() => navigation.navigate('ReportReadings', { installationId: job.id })}>
      <Row>
        {blockage && !isNarrow && (
          <View aria-hidden>
            <SkyDisc sky={blockage} size={76} />
          </View>
        )}
        <Column gap="x1" isFlexible>
          <AppText variant="strong">Readings and sky</AppText>
          {snapshot && (
            <AppText variant="monoSmall">SINR {formatDecibels(snapshot.reading.sinrDb)}</AppText>
          )}
          <AppText variant="monoSmall">
            {formatPercent(blockage?.blockedPct ?? null)} blocked
          </AppText>
          <AppText variant="caption" color={snapshot ? 'textSecondary' : 'caution'}>
            {snapshot ? formatDateTime(snapshot.reading.at) : 'No readings from this terminal yet'}
          </AppText>
        </Column>
        <Icon name="chevron-right" color="outline" />
      </Row>
    </Card>
  );
}
