import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { DrawingView } from '../../components/charts/DrawingView';
import { SkyDisc } from '../../components/charts/SkyChart';
import { drawAimMarker, drawSkyline } from '../../domain/orientation/sweepOverlay';
import { collectRanges, coversDegree } from '../../domain/sky/azimuthRanges';
import type { SkyOverlay } from '../../domain/sky/skyChart';
import { getUncheckedWidthDeg } from '../../domain/sky/skySurvey';
import type { Skyline, SkySurvey } from '../../types/blockage.types';
import type { SkyDirection } from '../../types/sweep.types';

const DISC_SIZE = 112;

interface SweepDiscProps {
  sky: SkySurvey;
  skyline: Skyline;
  aim: SkyDirection | null;
}

/** The aim is a layer of its own, so the disc is not redrawn for each sensor sample. */
export function SweepDisc({ sky, skyline, aim }: SweepDiscProps): ReactElement {
  const sweptSky = useMemo(() => {
    const isUnchecked = (degree: number): boolean =>
      skyline[degree] === null && coversDegree(sky.uncheckedRanges, degree);
    return { ...sky, position: null, uncheckedRanges: collectRanges(isUnchecked) };
  }, [sky, skyline]);
  const drawOverlay = useCallback<SkyOverlay>(
    (projection) => [drawSkyline(projection, skyline)],
    [skyline],
  );
  const uncheckedWidthDeg = getUncheckedWidthDeg(sweptSky);
  return (
    <View style={styles.container}>
      <View>
        <SkyDisc sky={sweptSky} size={DISC_SIZE} drawOverlay={drawOverlay} />
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {aim && <DrawingView drawing={drawAimMarker(aim)} />}
        </View>
      </View>
      <AppText
        variant="caption"
        color={uncheckedWidthDeg === 0 ? 'good' : 'textSecondary'}
        isCentered
      >
        {uncheckedWidthDeg === 0 ? 'All swept' : `${uncheckedWidthDeg}° unchecked`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
