import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DayChips } from '../../components/forms/DayChips';
import { useIsKeyboardVisible } from '../../components/hooks/useIsKeyboardVisible';
import { useToday } from '../../components/hooks/useToday';
import { RowCard } from '../../components/ui/Card';
import { CardList } from '../../components/ui/CardList';
import { Chip } from '../../components/ui/Chip';
import { Columns } from '../../components/ui/Columns';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header, HeaderAmount } from '../../components/ui/Header';
import { AmountRow } from '../../components/ui/Row';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Screen } from '../../components/ui/Screen';
import { StatCard } from '../../components/ui/StatCard';
import { calculateEndOfDay } from '../../domain/endOfDay';
import { searchByName } from '../../domain/nameSearch';
import { useFormatters, useMoney } from '../../i18n/hooks';
import { useAppSelector, useFocusedSelector } from '../../state/hooks';
import {
  selectCashCount,
  selectLedger,
  selectSaleDates,
  selectSales,
} from '../../state/selectors/openEvent';
import { exportPayouts } from '../../state/thunks/sharing';
import type { ScreenProps } from '../routes';
import { IncompleteTotalsBanner, UnreadableListBanner } from '../shared/UnreadableRecordBanners';
import {
  MAX_SELLERS_WITHOUT_SEARCH,
  NoMatchingSellers,
  SellerSearchField,
} from '../shared/sellerSearch';
import { useShareMenu } from '../shared/useShareMenu';
import { CashCountRow } from './components/CashCountRow';
import { SettlementRow } from './components/SettlementRow';
import { useEndOfDayMessage } from './useEndOfDayMessage';

export function EndOfDayScreen({ navigation, route }: ScreenProps<'EndOfDay'>) {
  const { t } = useTranslation();
  const money = useMoney();
  const { formatLongDay, formatNumber } = useFormatters();
  const isKeyboardVisible = useIsKeyboardVisible();
  const today = useToday();
  const ledger = useFocusedSelector(selectLedger);
  const sales = useFocusedSelector(selectSales);
  const saleDates = useFocusedSelector(selectSaleDates);
  const [date, setDate] = useState(route.params.day ?? saleDates.at(-1) ?? today);
  const [query, setQuery] = useState('');
  const [isUnpaidOnly, setIsUnpaidOnly] = useState(false);
  const cashCount = useAppSelector(state => selectCashCount(state, date));
  const endOfDay = useMemo(() => calculateEndOfDay(ledger, sales, date), [ledger, sales, date]);

  const { settlements } = endOfDay;
  const unpaidSettlements = settlements.filter(({ balance }) => balance.balanceDueMinor > 0);
  const hasCommission = settlements.some(({ balance }) => balance.commissionBasisPoints > 0);
  const isLongList = settlements.length > MAX_SELLERS_WITHOUT_SEARCH;
  const dates = [...new Set([...saleDates, today, date])];
  const revenue = money.format(endOfDay.revenueMinor);
  const progress = t('endOfDay.paidCount', {
    paidCount: settlements.filter(({ balance }) => balance.balanceDueMinor === 0).length,
    total: settlements.length,
  });

  const [showShareMenu] = useShareMenu({
    messageDescription: t('endOfDay.shareMessage'),
    createMessage: useEndOfDayMessage(ledger.event.name, endOfDay, cashCount),
    fileDescription: t('endOfDay.shareFile'),
    exportFile: exportPayouts(),
  });

  // While a search is typed, the summary gives its space to the results.
  const summary = !isKeyboardVisible && (
    <>
      {dates.length > 1 && (
        <DayChips
          dates={dates}
          hasAllDays={false}
          selectedDay={date}
          onSelect={day => setDate(day ?? date)}
        />
      )}
      <IncompleteTotalsBanner />
      <UnreadableListBanner />
      <Columns>
        <StatCard icon="cash-multiple" label={t('endOfDay.revenue')} value={revenue} />
        <StatCard
          icon="receipt-text-outline"
          label={t('reports.sales')}
          value={formatNumber(endOfDay.saleCount)}
        />
      </Columns>
      <CashCountRow endOfDay={endOfDay} cashCount={cashCount} />
    </>
  );

  const listControls = settlements.length > 0 && (
    <>
      <SectionHeader
        title={t('endOfDay.payouts')}
        detail={hasCommission ? `${t('endOfDay.afterCommission')} · ${progress}` : progress}
      />
      <SellerSearchField sellerCount={settlements.length} query={query} onChange={setQuery} />
      {(isLongList || isUnpaidOnly) && (
        <Columns>
          <Chip
            label={t('endOfDay.everyone')}
            isSelected={!isUnpaidOnly}
            onPress={() => setIsUnpaidOnly(false)}
          />
          <Chip
            label={t('endOfDay.unpaid')}
            isSelected={isUnpaidOnly}
            onPress={() => setIsUnpaidOnly(true)}
          />
        </Columns>
      )}
    </>
  );

  return (
    <Screen
      hasTextInput
      header={
        <Header
          title={t('endOfDay.title')}
          subtitle={formatLongDay(date)}
          action={{
            icon: 'share-variant-outline',
            label: t('share.title'),
            onPress: showShareMenu,
          }}
        >
          {!isKeyboardVisible && (
            <HeaderAmount
              label={t('endOfDay.cashExpected')}
              amount={revenue}
              note={t('endOfDay.cashExpectedNote')}
            />
          )}
        </Header>
      }
    >
      <CardList
        sections={[
          {
            items: searchByName(
              isUnpaidOnly ? unpaidSettlements : settlements,
              query,
              ({ balance }) => balance.seller.name,
            ),
          },
        ]}
        getKey={({ balance }) => balance.seller.id}
        renderItem={settlement => (
          <SettlementRow
            settlement={settlement}
            onOpenStatement={() =>
              navigation.navigate('Statement', {
                sellerId: settlement.balance.seller.id,
                day: null,
              })
            }
          />
        )}
        header={
          <>
            {summary}
            {listControls}
          </>
        }
        footer={
          hasCommission && (
            <RowCard>
              <AmountRow
                label={t('endOfDay.commission')}
                amount={money.format(endOfDay.commissionMinor)}
              />
            </RowCard>
          )
        }
        empty={
          query === '' ? (
            <EmptyState
              icon="check-all"
              title={t('endOfDay.emptyTitle')}
              message={t('endOfDay.emptyMessage')}
            />
          ) : (
            <NoMatchingSellers />
          )
        }
      />
    </Screen>
  );
}
