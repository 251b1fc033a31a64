import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** FlashList throws on a layout event for an index that its data no longer has (flash-list#2291). */
function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

/**
 * A FlashList whose `data` may shrink. It must not shrink in a transition or a deferred value:
 * FlashList drops layouts while it renders, before their cells unmount.
 */
export function RecyclingList<Item>(props: FlashListProps<Item>): ReactElement {
  return <FlashList {...props} CellRendererComponent={ListCell} />;
}
