import { CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps, PortViews } from '../src/types/ports.types';

function PdfView({ uri, onError }: PdfViewProps): ReactNode {
  return (
    <Pdf source={{ uri }} trustAllCerts={false} onError={() => onError()} style={styles.view} />
  );
}

function SkyCameraView(): ReactNode {
  return <CameraView facing="back" mute style={styles.view} />;
}

export const deviceViews: PortViews = { PdfView, SkyCameraView };

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: 'transparent' },
});
