import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { IconButton } from '../../components/base/Button';
import { Icon } from '../../components/base/Icon';
import { LabelledValue } from '../../components/base/LabelledValue';
import { Column, Row } from '../../components/base/Layout';
import { Pill } from '../../components/base/Pill';
import { Touchable } from '../../components/base/Touchable';
import { normalizeDegrees } from '../../domain/angles';
import { formatDegrees } from '../../domain/format/units';
import { getCompassAppearance } from '../../domain/orientation/compassAccuracy';
import { mergeStrokes, rotateSkyline } from '../../domain/orientation/skylineTrace';
import { NORTH_LABELS } from '../../domain/sky/skyLabels';
import { SPACE, useIsNarrow } from '../../theme';
import type { Skyline, SkySurvey } from '../../types/blockage.types';
import type { SkyDirection, SweepDraft } from '../../types/sweep.types';
import type { CompassSample } from '../../types/ports.types';
import { SweepDisc } from './SweepDisc';
import { SweepPanel } from './SweepPanel';

/** With large text it follows the angles, which would otherwise be out of view. */
const FOOTING_WARNING = 'Keep your feet still while you aim.';

interface SweepReadoutProps {
  sky: SkySurvey;
  sweep: SweepDraft;
  aim: SkyDirection | null;
  activeStroke: Skyline | null;
  compass: CompassSample | null;
  onClose: () => void;
  /** Absent without the location permission, which hides the true-north help. */
  onOpenNorthHelp?: () => void;
}

function formatAngle(angleDeg: number | undefined): string {
  return angleDeg === undefined ? '…' : formatDegrees(Math.round(angleDeg) % 360, 0);
}

export function SweepReadout({
  sky,
  sweep,
  aim,
  activeStroke,
  compass,
  onClose,
  onOpenNorthHelp,
}: SweepReadoutProps): ReactElement {
  const northOffsetDeg = sweep.sightedOffsetDeg ?? sky.declinationDeg;
  const turnDeg = northOffsetDeg ?? 0;
  const correctedAim = aim && { ...aim, azimuthDeg: normalizeDegrees(aim.azimuthDeg + turnDeg) };
  const skyline = useMemo(
    () =>
      rotateSkyline(
        mergeStrokes(activeStroke ? [...sweep.strokes, activeStroke] : sweep.strokes),
        turnDeg,
      ),
    [activeStroke, sweep.strokes, turnDeg],
  );
  const compassAppearance = getCompassAppearance(compass);
  const isNarrow = useIsNarrow();

  return (
    <SweepPanel>
      <Row gap="x2">
        <IconButton label="Back" icon="arrow-left" onPress={onClose} />
        <Icon name="alert-triangle" color="caution" />
        <AppText variant="caption" color="caution">
          Never stand by a powered antenna.{!isNarrow && ` ${FOOTING_WARNING}`}
        </AppText>
      </Row>
      <Row style={[styles.instruments, isNarrow && styles.stacked]}>
        <Column gap="x1" isFlexible={!isNarrow}>
          <Row gap={isNarrow ? 'x3' : 'x5'} style={styles.angles}>
            <LabelledValue label="Azimuth" value={formatAngle(correctedAim?.azimuthDeg)} />
            <LabelledValue label="Elevation" value={formatAngle(correctedAim?.elevationDeg)} />
          </Row>
          <AppText variant="caption" color={northOffsetDeg === null ? 'caution' : 'textSecondary'}>
            {NORTH_LABELS[northOffsetDeg === null ? 'magnetic' : 'true']}
            {sweep.sightedOffsetDeg !== null && ', sighted'}
          </AppText>
          {onOpenNorthHelp && (
            <Touchable
              aria-label={`True north help. ${compassAppearance.label}`}
              onPress={onOpenNorthHelp}
              style={styles.northHelp}
            >
              <Pill {...compassAppearance} />
              <Icon name="chevron-right" color="outline" />
            </Touchable>
          )}
        </Column>
        <SweepDisc sky={sky} skyline={skyline} aim={correctedAim} />
      </Row>
      {isNarrow && (
        <AppText variant="caption" color="caution" isCentered>
          {FOOTING_WARNING}
        </AppText>
      )}
    </SweepPanel>
  );
}

const styles = StyleSheet.create({
  instruments: { alignItems: 'flex-start', paddingHorizontal: SPACE.x2 },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  angles: { flexWrap: 'wrap', rowGap: SPACE.x1 },
  northHelp: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
  },
});
