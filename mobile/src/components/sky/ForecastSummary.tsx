import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMinutes } from '../../domain/format/durations';
import { formatPercent, UNKNOWN_VALUE } from '../../domain/format/units';
import type { Forecast } from '../../domain/sky/forecast';
import { formatTimeShare } from '../../domain/sky/skyLabels';
import type { SkyAssessment } from '../../domain/sky/verdict';
import { SPACE, useIsNarrow } from '../../theme';
import { AppText } from '../base/AppText';
import { Column, Row } from '../base/Layout';
import { Pill } from '../base/Pill';

interface Figure {
  value: string | null;
  label: string;
}

export function listForecastFigures(forecast: Forecast | null): Figure[] {
  return [
    { value: forecast && formatTimeShare(forecast.timeBlockedPct), label: 'time blocked' },
    { value: forecast && formatMinutes(forecast.blockedMinutesPerDay), label: 'lost a day' },
    { value: forecast && String(forecast.interruptionsPerDay), label: 'drops a day' },
  ];
}

export function FigureView({ value, label }: Figure): ReactElement {
  return (
    <View accessible role="group" aria-label={`${value ?? UNKNOWN_VALUE} ${label}`}>
      <AppText variant="reading" style={styles.value}>
        {value ?? '–'}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

export function ForecastSummary({ blockedPct, forecast, verdict }: SkyAssessment): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Column gap="x2">
      <Row isSpread>
        <Pill {...verdict} />
        {blockedPct !== null && (
          <AppText variant="caption">{formatPercent(blockedPct)} of sky blocked</AppText>
        )}
      </Row>
      {forecast && (
        <Row gap={isNarrow ? 'x6' : 'x1'} isSpread style={styles.figures}>
          {listForecastFigures(forecast).map((figure) => (
            <FigureView key={figure.label} {...figure} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { paddingTop: SPACE.x1 },
  value: { letterSpacing: -1 },
});
