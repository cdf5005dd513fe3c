import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { useScrollToTopOnChange } from '../hooks/useScrollToTopOnChange';
import { Divider } from './Card';
import { SectionHeader } from './SectionHeader';

interface CardListSection<Item> {
  title?: string;
  detail?: string;
  items: Item[];
}

type Entry<Item> =
  | { type: 'header'; key: string; title: string; detail?: string }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface CardListProps<Item> {
  sections: CardListSection<Item>[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactNode;
  /** The text of a search field outside the list, which returns to the top when it changes. */
  query?: string;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
}

function flattenSections<Item>(
  sections: CardListSection<Item>[],
  getKey: (item: Item) => string,
): Entry<Item>[] {
  const entries: Entry<Item>[] = [];
  sections.forEach(({ title, detail, items }, sectionIndex) => {
    if (title !== undefined && items.length > 0) {
      entries.push({ type: 'header', key: `header-${sectionIndex}`, title, detail });
    }
    items.forEach((item, index) => {
      const isLast = index === items.length - 1;
      entries.push({ type: 'item', key: getKey(item), item, isFirst: index === 0, isLast });
    });
  });
  return entries;
}

/** A virtualized list that draws each section like a `RowCard`. */
export function CardList<Item>({
  sections,
  getKey,
  renderItem,
  query,
  header,
  footer,
  empty,
}: CardListProps<Item>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const list = useScrollToTopOnChange<Entry<Item>>(query);
  const entries = useMemo(() => flattenSections(sections, getKey), [sections, getKey]);

  const renderEntry = ({ item: entry }: { item: Entry<Item> }) =>
    entry.type === 'header' ? (
      <View style={styles.sectionHeader}>
        <SectionHeader title={entry.title} detail={entry.detail} />
      </View>
    ) : (
      <View
        style={[styles.cell, entry.isFirst && styles.firstCell, entry.isLast && styles.lastCell]}
      >
        {!entry.isFirst && <Divider />}
        {renderItem(entry.item)}
      </View>
    );

  return (
    <FlashList
      ref={list}
      data={entries}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      renderItem={renderEntry}
      ListHeaderComponent={<View style={header ? styles.header : styles.noHeader}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      ListEmptyComponent={empty}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      // The default keeps the scroll position on the old first row, which hides a new first row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { padding: spacing.lg, paddingBottom: spacing.md, gap: spacing.md },
  noHeader: { height: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  sectionHeader: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  cell: {
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
  },
  firstCell: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastCell: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
