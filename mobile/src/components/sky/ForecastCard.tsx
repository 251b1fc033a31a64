import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { assessSky, getForecastNote } from '../../domain/sky/verdict';
import { SPACE } from '../../theme';
import type { SkySurvey } from '../../types/blockage.types';
import { AppText } from '../base/AppText';
import { Card, Divider } from '../base/Card';
import { Column } from '../base/Layout';
import { ForecastSummary } from './ForecastSummary';
import { SkyLegend } from './SkyLegend';

interface ForecastCardProps {
  sky: SkySurvey;
  hasHeading?: boolean;
  /** The chart. */
  children: ReactNode;
}

/** The figures are above the chart, so that they stay visible during a drag. */
export function ForecastCard({ sky, hasHeading, children }: ForecastCardProps): ReactElement {
  const assessment = useMemo(() => assessSky(sky), [sky]);
  const { forecast, verdict } = assessment;
  return (
    <Card edgeTone={verdict.tone}>
      <ForecastSummary {...assessment} />
      <Column gap="x2" style={styles.chart}>
        {children}
      </Column>
      <SkyLegend sky={sky} hasHeading={hasHeading} />
      <Divider />
      <Column gap="x1">
        <AppText variant="strong">{verdict.advice}</AppText>
        {forecast && sky.position && (
          <AppText variant="caption" color="textSecondary">
            {getForecastNote(sky.position.latitudeDeg)}
          </AppText>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -SPACE.x2 },
});
