import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DayChips } from '../../components/forms/DayChips';
import { useShowOverlay } from '../../components/overlays/OverlayProvider';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header, HeaderAmount } from '../../components/ui/Header';
import { Row } from '../../components/ui/Row';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Screen } from '../../components/ui/Screen';
import type { ItemTotal } from '../../domain/reports';
import { createStatement } from '../../domain/statement';
import type { DayFilter, Seller } from '../../domain/types';
import { useFormatters, useMoney } from '../../i18n/hooks';
import { useAppSelector, useFocusedSelector } from '../../state/hooks';
import {
  selectLedger,
  selectSaleDates,
  selectSales,
  selectSellersById,
} from '../../state/selectors/openEvent';
import { exportStatement } from '../../state/thunks/sharing';
import { useAppNavigation, type ScreenProps } from '../routes';
import { IncompleteTotalsBanner } from '../shared/UnreadableRecordBanners';
import { PayoutSheet } from '../shared/PayoutSheet';
import { SellerFormSheet } from '../shared/SellerFormSheet';
import { useShareMenu } from '../shared/useShareMenu';
import { BalanceCard } from './components/BalanceCard';
import { useStatementTexts } from './useStatementTexts';

export function StatementScreen({ navigation, route }: ScreenProps<'Statement'>) {
  const seller = useAppSelector(state => selectSellersById(state).get(route.params.sellerId));
  // The seller form, opened from this screen, can delete the seller.
  useEffect(() => {
    if (!seller) {
      navigation.goBack();
    }
  }, [seller, navigation]);
  return seller ? <SellerStatement seller={seller} initialDay={route.params.day} /> : null;
}

function SellerStatement({ seller, initialDay }: { seller: Seller; initialDay: DayFilter }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const showOverlay = useShowOverlay();
  const ledger = useFocusedSelector(selectLedger);
  const sales = useFocusedSelector(selectSales);
  const saleDates = useFocusedSelector(selectSaleDates);
  const [day, setDay] = useState(initialDay);
  const statement = useMemo(
    () => createStatement(ledger, sales, seller, day),
    [ledger, sales, seller, day],
  );
  const { balance } = statement;
  const { itemsSummary, createMessage, ...lines } = useStatementTexts(statement, ledger.event.name);

  const [showShareMenu, isSharing] = useShareMenu({
    messageDescription: t('statement.shareMessage'),
    createMessage,
    fileDescription: t('statement.shareFile'),
    exportFile: exportStatement(statement),
  });

  function getPayoutLabel(): string {
    if (balance.balanceDueMinor > 0) {
      return t('payout.payOut', { amount: lines.total.amount });
    }
    return t(balance.balanceDueMinor < 0 ? 'return.record' : 'payout.record');
  }

  const renderItem = ({ description, quantity, revenueMinor }: ItemTotal) => (
    <Row
      title={description}
      value={`× ${formatNumber(quantity)}`}
      amount={money.format(revenueMinor)}
      onPress={() => navigation.navigate('ItemSales', { sellerId: seller.id, description, day })}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={seller.name}
          subtitle={ledger.event.name}
          action={{
            icon: 'pencil-outline',
            label: t('sellerForm.editTitle'),
            onPress: () =>
              showOverlay(close => <SellerFormSheet seller={seller} onClose={close} />),
          }}
        >
          <HeaderAmount {...lines.total} />
        </Header>
      }
      footer={
        <>
          <Button
            flex={1}
            variant="secondary"
            icon="share-variant-outline"
            label={t('share.title')}
            isBusy={isSharing}
            onPress={showShareMenu}
          />
          <Button
            flex={2}
            variant={balance.balanceDueMinor === 0 ? 'secondary' : 'primary'}
            label={getPayoutLabel()}
            onPress={() => showOverlay(close => <PayoutSheet balance={balance} onClose={close} />)}
          />
        </>
      }
    >
      <CardList
        sections={[{ items: statement.items }]}
        getKey={item => item.description}
        renderItem={renderItem}
        header={
          <>
            <IncompleteTotalsBanner />
            <BalanceCard seller={seller} {...lines} />
            <SectionHeader title={t('statement.itemsSold')} detail={itemsSummary} />
            {(saleDates.length > 1 || initialDay !== null) && (
              <DayChips dates={saleDates} selectedDay={day} onSelect={setDay} />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="tag-outline"
            title={t('statement.emptyTitle')}
            message={t('statement.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
