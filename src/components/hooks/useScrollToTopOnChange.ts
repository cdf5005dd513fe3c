import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

/** Returns a ref for a list, which scrolls to its first row whenever `query` changes. */
export function useScrollToTopOnChange<Item>(query: string | undefined) {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);
  return list;
}
