import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADIUS, SPACE } from '../../theme';
import type { SkySurvey } from '../../types/blockage.types';
import { AppText } from '../base/AppText';
import { Row } from '../base/Layout';

interface SkyLegendProps {
  sky: SkySurvey;
  hasHeading?: boolean;
}

export function SkyLegend({ sky, hasHeading = false }: SkyLegendProps): ReactElement {
  const styles = useStyles();
  const hasSectors = sky.sectors.length > 0;
  const hasPosition = sky.position !== null;
  const entries = [
    { label: 'Satellites in use', style: styles.satellites, isShown: hasPosition },
    { label: 'Obstruction', style: styles.obstruction, isShown: hasSectors },
    { label: 'Service lost', style: styles.loss, isShown: hasPosition && hasSectors },
    { label: 'Unchecked', style: styles.unchecked, isShown: sky.uncheckedRanges.length > 0 },
    { label: 'Antenna front', style: styles.heading, isShown: hasHeading },
  ];
  return (
    <Row style={styles.legend}>
      {entries
        .filter(({ isShown }) => isShown)
        .map(({ label, style }) => (
          <Row key={label} gap="x1">
            <View style={[styles.swatch, style]} />
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </Row>
        ))}
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  legend: { flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACE.x1 },
  swatch: { width: 12, height: 12, borderRadius: RADIUS.round },
  satellites: { borderWidth: 1.5, borderColor: palette.action, backgroundColor: palette.sky },
  obstruction: { backgroundColor: palette.outline },
  loss: { backgroundColor: palette.fault },
  unchecked: { borderWidth: 1.5, borderStyle: 'dotted', borderColor: palette.outline },
  heading: { height: 3, backgroundColor: palette.good },
}));
