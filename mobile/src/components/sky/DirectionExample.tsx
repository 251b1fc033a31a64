import type { ReactElement } from 'react';
import { forecastService } from '../../domain/sky/forecast';
import { drawSkyDisc } from '../../domain/sky/skyChart';
import { formatSectorCost } from '../../domain/sky/skyLabels';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { Column, Grid } from '../base/Layout';
import { DrawingView } from '../charts/DrawingView';

const POSITION = { latitudeDeg: 42, longitudeDeg: 0 };

const WALLS = [
  { label: 'To the north', sectors: [{ azStartDeg: 315, azEndDeg: 45, elMaxDeg: 65 }] },
  { label: 'To the east', sectors: [{ azStartDeg: 45, azEndDeg: 135, elMaxDeg: 65 }] },
];

/** Shows a newcomer why a survey is worth the time. */
export function DirectionExample(): ReactElement {
  return (
    <Card>
      <AppText variant="overline" color="textSecondary" isCentered>
        Example: the same wall at {POSITION.latitudeDeg}° N
      </AppText>
      <Grid columnCount={WALLS.length}>
        {WALLS.map(({ label, sectors }) => (
          <Column key={label} gap="x1">
            <DrawingView drawing={drawSkyDisc({ sectors, position: POSITION })} maxWidth={160} />
            <AppText isCentered>{label}</AppText>
            <AppText variant="strong" color="fault" isCentered>
              {formatSectorCost(
                forecastService(POSITION.latitudeDeg, sectors).blockedMinutesPerDay,
              )}{' '}
              lost
            </AppText>
          </Column>
        ))}
      </Grid>
    </Card>
  );
}
