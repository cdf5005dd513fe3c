import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScrollToTopOnChange } from '../hooks/useScrollToTopOnChange';
import { Divider } from './Card';

interface PickerListProps<Item> {
  items: Item[];
  /** The search text. The list returns to its first row when it changes. */
  query: string;
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
}

/** The virtualized search results in a sheet. */
export function PickerList<Item>({
  items,
  query,
  getKey,
  renderItem,
  header,
  footer,
  empty,
}: PickerListProps<Item>) {
  const list = useScrollToTopOnChange<Item>(query);
  return (
    <View style={styles.list}>
      <FlashList
        ref={list}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={empty}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
