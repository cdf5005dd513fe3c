import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { filterByDay } from '../../domain/dates';
import { getSeller } from '../../domain/sellers';
import { findItemSales } from '../../domain/statement';
import { useFocusedSelector } from '../../state/hooks';
import { selectSales, selectSellersById } from '../../state/selectors/openEvent';
import type { ScreenProps } from '../routes';
import { SaleList } from '../shared/SaleList';

/** The sales behind one item of a seller's statement. */
export function ItemSalesScreen({ navigation, route }: ScreenProps<'ItemSales'>) {
  const { sellerId, description, day } = route.params;
  const { t } = useTranslation();
  const sales = useFocusedSelector(selectSales);
  const sellersById = useFocusedSelector(selectSellersById);
  const { name } = getSeller(sellersById, sellerId);
  const itemSales = useMemo(
    () => findItemSales(filterByDay(sales, day), sellerId, description),
    [sales, day, sellerId, description],
  );
  return (
    <Screen header={<Header title={description} subtitle={t('itemSales.subtitle', { name })} />}>
      <SaleList
        sales={itemSales}
        sellersById={sellersById}
        empty={
          <EmptyState
            icon="receipt-text-outline"
            title={t('itemSales.emptyTitle')}
            action={{ label: t('itemSales.backToStatement'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
