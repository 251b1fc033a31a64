import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE, useListColumnCount } from '../../theme';
import { RecyclingList } from './RecyclingList';

const HALF_GAP = SPACE.x3 / 2;

// FlashList mounts all of its data once a hidden screen's cells measure zero, so it gets pages.
const PAGE_SIZE = 16;

interface CardListProps<Item> {
  items: readonly Item[];
  renderCard: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState?: ReactNode;
}

/** A recycling list of cards, for a `Screen` that is not scrollable. */
export function CardList<Item extends { id: string }>({
  items,
  renderCard,
  header,
  emptyState,
}: CardListProps<Item>): ReactElement {
  const columnCount = useListColumnCount();
  const [itemLimit, setItemLimit] = useState(PAGE_SIZE);
  const canAddPage = useIsFocused() && itemLimit < items.length;
  if (items.length === 0) {
    return (
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.empty}
      >
        {header}
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <View style={styles.list}>
      <RecyclingList
        // FlashList keeps a grid's row heights when it returns to one column.
        key={columnCount}
        data={items.slice(0, itemLimit)}
        onEndReached={canAddPage ? () => setItemLimit(itemLimit + PAGE_SIZE) : undefined}
        onEndReachedThreshold={1}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        // A new item is inserted at the top and must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingVertical: HALF_GAP },
  list: { flex: 1, marginHorizontal: -HALF_GAP },
  header: { padding: HALF_GAP, paddingBottom: 0 },
  cell: { padding: HALF_GAP },
});
