import { chunk, range } from 'es-toolkit';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE, useIsNarrow } from '../../theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the parent's remaining space. */
  isFlexible?: boolean;
}

export function Column({ gap = 'x3', isFlexible, style, ...viewProps }: LayoutProps): ReactElement {
  return (
    <View {...viewProps} style={[{ gap: SPACE[gap] }, isFlexible && styles.flexible, style]} />
  );
}

interface RowProps extends LayoutProps {
  /** Pushes the children apart, and wraps them when they do not fit. */
  isSpread?: boolean;
}

export function Row({ isSpread, style, ...layoutProps }: RowProps): ReactElement {
  return <Column {...layoutProps} style={[styles.row, isSpread && styles.spread, style]} />;
}

interface GridProps extends Pick<LayoutProps, 'gap'> {
  columnCount: number;
  children: ReactNode;
}

/**
 * Cells of equal width, in one column when large text leaves no room. A child with `flexGrow: 1`
 * fills the height of its row.
 */
export function Grid({
  columnCount: maxColumnCount,
  gap,
  children,
}: GridProps): ReactElement | null {
  const columnCount = useIsNarrow() ? 1 : maxColumnCount;
  const rows = chunk(Children.toArray(children), columnCount);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Column gap={gap}>
      {rows.map((cells, rowIndex) => (
        <Row key={rowIndex} gap={gap} style={styles.gridRow}>
          {range(columnCount).map((columnIndex) => (
            <View key={columnIndex} style={styles.flexible}>
              {cells[columnIndex]}
            </View>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: SPACE.x1 },
  gridRow: { alignItems: 'stretch' },
});
