import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';

interface DeliveryListProps<Item> {
  items: readonly Item[];
  renderCard: (item: Item) => ReactElement;
  header: ReactElement;
}

export function DeliveryList<Item extends { id: string }>({
  items,
  renderCard,
  header,
}: DeliveryListProps<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      // A new item is inserted at the top and must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: SPACE.x2, paddingBottom: SPACE.x1 },
});
