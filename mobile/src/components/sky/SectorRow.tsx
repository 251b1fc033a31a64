import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { formatRangeDirection, formatSector, formatSectorCost } from '../../domain/sky/skyLabels';
import { createStyleHook, RADIUS, SPACE, TARGET_SIZE } from '../../theme';
import type { SurveySector } from '../../types/blockage.types';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Column, Row } from '../base/Layout';
import { Touchable } from '../base/Touchable';

export interface SectorRowProps {
  sector: SurveySector;
  /** The sector's label on the chart. */
  sectorNumber: number;
  /** Null without a forecast. `share` is the fraction of the whole sky's loss. */
  cost: { minutesPerDay: number; share: number } | null;
  notes: readonly string[];
  photoUri: string | null;
  onPress?: () => void;
}

export function SectorRow({
  sector,
  sectorNumber,
  cost,
  notes,
  photoUri,
  onPress,
}: SectorRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <View style={styles.badge}>
        <AppText variant="monoSmall">{sectorNumber}</AppText>
      </View>
      <Column gap="x1" isFlexible>
        <Row isSpread>
          <AppText variant="strong">{formatRangeDirection(sector)}</AppText>
          {cost && (
            <AppText variant="strong" color={cost.minutesPerDay > 0 ? 'fault' : 'good'}>
              {formatSectorCost(cost.minutesPerDay)}
            </AppText>
          )}
        </Row>
        <AppText variant="monoSmall" color="textSecondary">
          {formatSector(sector)}
        </AppText>
        {cost && cost.share > 0 && <View style={[styles.bar, { width: `${cost.share * 100}%` }]} />}
        {(photoUri !== null || notes.length > 0) && (
          <Row gap="x2">
            {photoUri !== null && (
              <Image aria-label="Sector photo" source={{ uri: photoUri }} style={styles.photo} />
            )}
            <AppText variant="caption">{notes.join('\n')}</AppText>
          </Row>
        )}
      </Column>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-right" color="outline" />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    paddingHorizontal: SPACE.x4,
    paddingVertical: SPACE.x3,
  },
  badge: {
    alignItems: 'center',
    minWidth: 28,
    marginHorizontal: SPACE.x1,
    padding: SPACE.x1,
    borderWidth: 1,
    borderRadius: RADIUS.round,
    borderColor: palette.neutral,
  },
  bar: { minWidth: 4, height: 4, borderRadius: RADIUS.round, backgroundColor: palette.fault },
  photo: { width: TARGET_SIZE.standard, aspectRatio: 1, borderRadius: RADIUS.control },
}));
