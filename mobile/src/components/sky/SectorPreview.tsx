import type { Sector } from '@boresight/shared/sector';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, formatDegrees } from '../../domain/format/units';
import { getRangeWidthDeg } from '../../domain/sky/azimuthRanges';
import { forecastSky, type Forecast } from '../../domain/sky/forecast';
import { describeMountRaise } from '../../domain/sky/mountRaise';
import { formatRangeDirection, formatSectorCost } from '../../domain/sky/skyLabels';
import { SPACE } from '../../theme';
import type { SkySurvey } from '../../types/blockage.types';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { Column, Row } from '../base/Layout';
import { SkyDisc } from '../charts/SkyChart';

interface SectorPreviewProps {
  sky: SkySurvey;
  /** Undefined while the form is incomplete. */
  sector: (Sector & { distanceM: number | null }) | undefined;
}

function describeLoss({ blockedMinutesPerDay, interruptionsPerDay }: Forecast): string {
  const cost = formatSectorCost(blockedMinutesPerDay);
  return interruptionsPerDay === 0
    ? 'It hides no satellite in use.'
    : `On its own it costs ${cost}, in ${formatCount(interruptionsPerDay, 'drop')}.`;
}

/** Shows a sector as it is typed, so that swapped ends are seen before they are saved. */
export function SectorPreview({ sky, sector }: SectorPreviewProps): ReactElement {
  const previewSky = { ...sky, sectors: sector ? [sector] : [], uncheckedRanges: [] };
  const forecast = sector && forecastSky(previewSky);
  return (
    <Card style={styles.card}>
      <Row>
        <SkyDisc sky={previewSky} size={96} />
        {sector ? (
          <Column gap="x1" isFlexible>
            <AppText variant="strong">
              {formatRangeDirection(sector)}, {formatDegrees(getRangeWidthDeg(sector), 0)} wide
            </AppText>
            {forecast && <AppText variant="caption">{describeLoss(forecast)}</AppText>}
            {sector.distanceM !== null && (
              <AppText variant="caption" color="action">
                {describeMountRaise(sector, sector.distanceM, sky)}
              </AppText>
            )}
          </Column>
        ) : (
          <AppText variant="caption" color="textSecondary">
            Face the obstruction. It runs from its left edge to its right edge.
          </AppText>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.x3 },
});
