import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, TARGET_SIZE } from '../../theme';
import type { Tone } from '../../types/theme.types';
import { AppText } from './AppText';
import { Card, Divider } from './Card';
import { Row } from './Layout';

interface CardWithFooterProps {
  edgeTone?: Tone;
  footnote: string;
  footerAction?: ReactNode;
  /** Supplies its own padding. */
  children: ReactNode;
}

export function CardWithFooter({
  edgeTone,
  footnote,
  footerAction,
  children,
}: CardWithFooterProps): ReactElement {
  return (
    <Card edgeTone={edgeTone} style={styles.card}>
      {children}
      <Divider />
      <Row style={styles.footer}>
        <AppText variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </AppText>
        {footerAction}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0 },
  footer: { minHeight: TARGET_SIZE.standard, paddingLeft: SPACE.x4, paddingRight: SPACE.x1 },
  footnote: { flex: 1, paddingVertical: SPACE.x2 },
});
