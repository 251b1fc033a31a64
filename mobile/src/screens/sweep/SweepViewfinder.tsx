import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DrawingView } from '../../components/charts/DrawingView';
import { PALETTES } from '../../constants/palettes';
import { CROSSHAIR } from '../../domain/orientation/sweepOverlay';
import { getPorts } from '../../services/ports.service';
import { SPACE, ThemeContext } from '../../theme';

interface SweepViewfinderProps {
  header: ReactNode;
  children: ReactNode;
}

/** The crosshair is centred on the preview, which puts it on the camera's optical axis. */
export function SweepViewfinder({ header, children }: SweepViewfinderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { SkyCameraView } = getPorts().views;
  return (
    <ThemeContext value="night">
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={StyleSheet.absoluteFill}>
          <SkyCameraView />
        </View>
        <View style={styles.crosshair}>
          <DrawingView drawing={CROSSHAIR} maxWidth={CROSSHAIR.width} />
        </View>
        <View style={styles.panel}>{header}</View>
        <View style={styles.panel}>{children}</View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: PALETTES.night.page },
  crosshair: { position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'none' },
  // The limit keeps large text from covering the crosshair.
  panel: { alignSelf: 'center', width: '100%', maxWidth: 520, maxHeight: '43%', padding: SPACE.x2 },
});
