import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../components/base/Card';
import { SPACE } from '../../theme';

interface SweepPanelProps {
  children: ReactNode;
  /** Outside the scroll view, which would cancel a held button when the thumb slides. */
  footer?: ReactNode;
}

export function SweepPanel({ children, footer }: SweepPanelProps): ReactElement {
  return (
    <Card style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, gap: SPACE.x2, padding: SPACE.x2 },
  content: { gap: SPACE.x2 },
});
