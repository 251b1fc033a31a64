import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADIUS, SPACE } from '../../theme';
import { Card } from './Card';
import { Column } from './Layout';

const LINE_WIDTHS = ['55%', '85%', '35%'] as const;

export function SkeletonCards({ count = 3 }: { count?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {range(count).map((index) => (
        <Card key={index}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStyleHook((palette) => ({
  line: { height: SPACE.x4, borderRadius: RADIUS.round, backgroundColor: palette.inset },
}));
