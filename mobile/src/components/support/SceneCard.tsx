import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { renderScene } from '../../domain/illustration/sceneRenderer';
import { createStyleHook, SPACE, useWidthBand } from '../../theme';
import type { Scene } from '../../types/illustration.types';
import { Card } from '../base/Card';
import { Column } from '../base/Layout';
import { DrawingView } from '../charts/DrawingView';

const MAX_DRAWING_WIDTH = 440;

interface SceneCardProps {
  scene: Scene | undefined;
  children: ReactNode;
}

/** A card with its illustration above the content, or beside it on a tablet. */
export function SceneCard({ scene, children }: SceneCardProps): ReactElement {
  const styles = useStyles();
  const isWide = useWidthBand() === 'wide';
  const drawing = useMemo(() => scene && renderScene(scene), [scene]);
  return (
    <Card style={[styles.card, isWide && styles.wideCard]}>
      {drawing && (
        <View style={[styles.illustration, isWide && styles.wideIllustration]}>
          <DrawingView drawing={drawing} maxWidth={MAX_DRAWING_WIDTH} />
        </View>
      )}
      <Column isFlexible={isWide} style={styles.content}>
        {children}
      </Column>
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { gap: 0, padding: 0 },
  wideCard: { flexDirection: 'row-reverse' },
  illustration: { justifyContent: 'center', backgroundColor: palette.sky },
  wideIllustration: { flex: 1 },
  content: { padding: SPACE.x4 },
}));
