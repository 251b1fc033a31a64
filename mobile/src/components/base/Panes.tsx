import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWidthBand } from '../../theme';
import { Column } from './Layout';

/** Each child is a pane: side by side on a tablet, and stacked on a phone. A fragment is one child. */
export function Panes({ children }: { children: ReactNode }): ReactElement {
  const isWide = useWidthBand() === 'wide';
  return (
    <Column gap="x4" style={isWide && styles.sideBySide}>
      {Children.map(
        children,
        (pane) =>
          pane && (
            <Column gap="x4" isFlexible={isWide}>
              {pane}
            </Column>
          ),
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
});
