import type { ReactElement } from 'react';
import { formatDateTime } from '../../domain/format/dates';
import type { LogFinding } from '../../types/logAnalysis.types';
import type { IconName } from '../../types/theme.types';
import { AppText } from '../base/AppText';
import { Button, ButtonRow } from '../base/Button';
import { Card } from '../base/Card';
import { IconTile } from '../base/Icon';
import { Column, Row } from '../base/Layout';

export const FINDING_ICONS: Record<LogFinding['kind'], IconName> = {
  blockage: 'slash',
  outage: 'wifi-off',
  fade: 'cloud-rain',
  overheating: 'thermometer',
  mountShift: 'move',
};

interface FindingCardProps {
  finding: LogFinding;
  onShowOnCharts: () => void;
  onShowOnSky: () => void;
}

export function FindingCard({
  finding,
  onShowOnCharts,
  onShowOnSky,
}: FindingCardProps): ReactElement {
  const { kind, tone, title, detail, occurrences } = finding;
  const [firstOccurrence] = occurrences;
  return (
    <Card edgeTone={tone}>
      <Column role="group" aria-label={title}>
        <Row>
          <IconTile name={FINDING_ICONS[kind]} tone={tone} />
          <Column gap="x1" isFlexible>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {firstOccurrence && (
              <AppText variant="caption" color="textSecondary">
                {occurrences.length > 1 && 'First on '}
                {formatDateTime(firstOccurrence.startMs)}
              </AppText>
            )}
          </Column>
        </Row>
        <AppText>{detail}</AppText>
        <ButtonRow>
          <Button label="Show on charts" variant="secondary" isFlexible onPress={onShowOnCharts} />
          {kind === 'blockage' && (
            <Button label="Show on sky" variant="secondary" isFlexible onPress={onShowOnSky} />
          )}
        </ButtonRow>
      </Column>
    </Card>
  );
}
