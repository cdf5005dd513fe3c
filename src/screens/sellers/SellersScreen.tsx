import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RevenueSplit } from '../../components/charts/RevenueSplit';
import { useShowOverlay } from '../../components/overlays/OverlayProvider';
import { Button } from '../../components/ui/Button';
import { Card, RowCard } from '../../components/ui/Card';
import { CardList } from '../../components/ui/CardList';
import { Header } from '../../components/ui/Header';
import { IconCircle } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { SellerDot } from '../../components/ui/SellerDot';
import { calculateSellerTotals, type SellerTotal } from '../../domain/reports';
import { searchByName } from '../../domain/nameSearch';
import type { Seller } from '../../domain/types';
import { useMoney } from '../../i18n/hooks';
import { useFocusedSelector } from '../../state/hooks';
import { selectOpenOverview, selectSales, selectSellers } from '../../state/selectors/openEvent';
import type { ScreenProps } from '../routes';
import { IncompleteTotalsBanner } from '../shared/UnreadableRecordBanners';
import { SellerFormSheet } from '../shared/SellerFormSheet';
import { NoMatchingSellers, SellerSearchField } from '../shared/sellerSearch';

export function SellersScreen({ navigation }: ScreenProps<'Sellers'>) {
  const { t } = useTranslation();
  const money = useMoney();
  const showOverlay = useShowOverlay();
  const { event, summary } = useFocusedSelector(selectOpenOverview);
  const sales = useFocusedSelector(selectSales);
  const sellers = useFocusedSelector(selectSellers);
  const [query, setQuery] = useState('');
  const totals = useMemo(() => calculateSellerTotals(sales, sellers), [sales, sellers]);
  const matches = searchByName(totals, query, total => total.seller.name);

  const editSeller = (seller: Seller) =>
    showOverlay(close => (
      <SellerFormSheet
        seller={seller}
        onOpenStatement={() => navigation.navigate('Statement', { sellerId: seller.id, day: null })}
        onClose={close}
      />
    ));

  const renderSeller = ({ seller, saleCount, earningsMinor }: SellerTotal) => (
    <Row
      title={seller.name}
      subtitle={saleCount > 0 ? t('counts.sales', { count: saleCount }) : t('history.emptyTitle')}
      leading={<SellerDot seller={seller} />}
      amount={money.format(earningsMinor)}
      onPress={() => editSeller(seller)}
    />
  );

  return (
    <Screen
      hasTextInput
      header={
        <Header
          title={t('sellers.title')}
          subtitle={event.name}
          action={{
            icon: 'account-multiple-plus-outline',
            label: t('addSellers.title'),
            onPress: () => navigation.navigate('AddSellers'),
          }}
        />
      }
      footer={
        <>
          <Button
            flex={1}
            variant="secondary"
            icon="plus"
            label={t('sellers.add')}
            onPress={() => showOverlay(close => <SellerFormSheet onClose={close} />)}
          />
          <Button
            flex={2}
            label={t('sellers.startSelling')}
            onPress={() => navigation.popTo('EventTabs', { screen: 'Checkout' })}
          />
        </>
      }
    >
      <CardList
        sections={[
          { items: matches.filter(({ seller }) => !seller.hidden) },
          { title: t('sellers.hidden'), items: matches.filter(({ seller }) => seller.hidden) },
        ]}
        getKey={total => total.seller.id}
        renderItem={renderSeller}
        header={
          <>
            <IncompleteTotalsBanner />
            <Card>
              <RevenueSplit
                revenue={money.format(summary.revenueMinor)}
                note={t('counts.sellers', {
                  count: sellers.filter(seller => !seller.hidden).length,
                })}
                sellers={sellers}
                earningsBySellerId={summary.earningsBySellerId}
              />
            </Card>
            <SellerSearchField sellerCount={sellers.length} query={query} onChange={setQuery} />
          </>
        }
        footer={
          sellers.length === 1 && (
            <RowCard>
              <Row
                title={t('addSellers.title')}
                subtitle={t('sellers.addManyHint')}
                leading={<IconCircle name="account-multiple-plus-outline" />}
                onPress={() => navigation.navigate('AddSellers')}
              />
            </RowCard>
          )
        }
        empty={<NoMatchingSellers />}
      />
    </Screen>
  );
}
