import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../components/hooks/useToday';
import { CardList } from '../../components/ui/CardList';
import { addDays, groupByDay } from '../../domain/dates';
import { sumSales } from '../../domain/dayTotals';
import type { LocalDate, Sale, SellersById } from '../../domain/types';
import { useFormatters, useMoney } from '../../i18n/hooks';
import { SaleRow } from './SaleRow';

interface SaleListProps {
  /** In number order. */
  sales: Sale[];
  sellersById: SellersById;
  query?: string;
  empty: ReactElement;
}

const getSaleId = (sale: Sale) => sale.id;

/** Sales grouped by local day with day totals, newest first. */
export function SaleList({ sales, sellersById, query, empty }: SaleListProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const formatters = useFormatters();
  const today = useToday();

  const sections = useMemo(() => {
    function getDayTitle(date: LocalDate): string {
      if (date === today || date === addDays(today, -1)) {
        return t(date === today ? 'common.today' : 'common.yesterday');
      }
      const isThisYear = date.slice(0, 4) === today.slice(0, 4);
      return isThisYear ? formatters.formatLongDay(date) : formatters.formatDate(date);
    }
    return groupByDay(sales)
      .reverse()
      .map(({ date, records }) => {
        const { saleCount, revenueMinor } = sumSales(records);
        return {
          title: getDayTitle(date),
          detail: `${t('counts.sales', { count: saleCount })} · ${money.format(revenueMinor)}`,
          items: records.reverse(),
        };
      });
  }, [sales, today, t, money, formatters]);

  return (
    <CardList
      sections={sections}
      getKey={getSaleId}
      renderItem={sale => <SaleRow sale={sale} sellersById={sellersById} />}
      query={query}
      empty={empty}
    />
  );
}
