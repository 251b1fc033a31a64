import { useMemo, type ReactElement } from 'react';
import { formatPercent } from '../../domain/format/units';
import { drawSkyDisc } from '../../domain/sky/skyChart';
import { assessSky } from '../../domain/sky/verdict';
import { createStyleHook, SPACE } from '../../theme';
import type { Survey } from '../../types/blockage.types';
import { AppText } from '../base/AppText';
import { Card, Divider } from '../base/Card';
import { Icon } from '../base/Icon';
import { Row } from '../base/Layout';
import { Pill } from '../base/Pill';
import { DrawingView } from '../charts/DrawingView';
import { FigureView, listForecastFigures } from './ForecastSummary';

interface ComparisonCardProps {
  survey: Survey;
  isBest: boolean;
  onPress: () => void;
}

export function ComparisonCard({ survey, isBest, onPress }: ComparisonCardProps): ReactElement {
  const styles = useStyles();
  const { blockedPct, forecast, verdict } = useMemo(() => assessSky(survey), [survey]);
  const drawing = useMemo(() => drawSkyDisc(survey), [survey]);
  return (
    <Card onPress={onPress} style={[styles.card, isBest && styles.best]}>
      <Row gap="x1" style={styles.title}>
        <AppText variant="heading">{survey.name}</AppText>
        {isBest && <Icon name="award" color="action" size={22} />}
      </Row>
      <DrawingView drawing={drawing} maxWidth={200} />
      <Row style={styles.verdict}>
        <Pill {...verdict} />
      </Row>
      <Divider />
      {listForecastFigures(forecast).map((figure) => (
        <FigureView key={figure.label} {...figure} />
      ))}
      <FigureView
        value={blockedPct === null ? null : formatPercent(blockedPct)}
        label="sky blocked"
      />
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { flexGrow: 1, gap: SPACE.x2, padding: SPACE.x3, borderWidth: 2 },
  best: { borderColor: palette.action },
  // The title takes the spare height, which aligns the figures of neighbouring cards.
  title: { flexGrow: 1, justifyContent: 'space-between' },
  verdict: { justifyContent: 'center' },
}));
