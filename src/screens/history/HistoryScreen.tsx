import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../components/forms/TextField';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { createSearchIndex, searchSales } from '../../domain/search';
import { useMoney } from '../../i18n/hooks';
import { useFocusedSelector } from '../../state/hooks';
import { selectEvent, selectSales, selectSellersById } from '../../state/selectors/openEvent';
import { spacing } from '../../theme/metrics';
import { useAppNavigation } from '../routes';
import { IncompleteTotalsBanner } from '../shared/UnreadableRecordBanners';
import { SaleList } from '../shared/SaleList';

export function HistoryScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currency, decimals } = useMoney();
  const event = useFocusedSelector(selectEvent);
  const sales = useFocusedSelector(selectSales);
  const sellersById = useFocusedSelector(selectSellersById);
  const [query, setQuery] = useState('');

  const isSearching = query.trim() !== '';
  const index = useMemo(
    () => (isSearching ? createSearchIndex(sales, sellersById, decimals) : null),
    [isSearching, sales, sellersById, decimals],
  );
  const matches = useMemo(
    () => (index ? searchSales(index, query, currency) : sales),
    [index, query, currency, sales],
  );

  return (
    <Screen hasTextInput header={<Header title={t('tabs.History')} subtitle={event.name} />}>
      <View style={styles.top}>
        <IncompleteTotalsBanner />
        {sales.length > 0 && (
          <SearchField
            label={t('history.search')}
            placeholder={t('history.searchPlaceholder')}
            value={query}
            onChangeText={setQuery}
          />
        )}
      </View>
      {sales.length === 0 ? (
        <EmptyState
          icon="receipt-text-outline"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
          action={{
            label: t('common.goToCheckout'),
            onPress: () => navigation.navigate('EventTabs', { screen: 'Checkout' }),
          }}
        />
      ) : (
        <SaleList
          sales={matches}
          sellersById={sellersById}
          query={query}
          empty={
            <EmptyState
              icon="magnify"
              title={t('history.noMatchTitle')}
              message={t('history.noMatchMessage')}
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
