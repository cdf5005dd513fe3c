import { useTranslation } from 'react-i18next';
import {
  calculateCashVariance,
  type EndOfDay,
  type SellerDaySettlement,
} from '../../domain/endOfDay';
import { getBalanceStatus } from '../../domain/settlement';
import type { CashCount } from '../../domain/types';
import { useFormatters, useMoney } from '../../i18n/hooks';
import { useVarianceText } from './useVarianceText';

/** Returns a function that writes the day's summary as a text message. */
export function useEndOfDayMessage(
  eventName: string,
  endOfDay: EndOfDay,
  cashCount?: CashCount,
): () => string {
  const { t } = useTranslation();
  const money = useMoney();
  const { formatLongDay, formatNumber } = useFormatters();
  const getVarianceText = useVarianceText();
  const formatLine = (label: string, value: string) => t('common.labeledValue', { label, value });

  function getCashCountLines(): string[] {
    if (!cashCount || cashCount.countedCashMinor === null) {
      return [];
    }
    const { openingFloatMinor, countedCashMinor } = cashCount;
    const variance = getVarianceText(
      calculateCashVariance(endOfDay, openingFloatMinor, countedCashMinor),
    );
    return [
      formatLine(t('cashCount.startingCash'), money.format(openingFloatMinor)),
      formatLine(t('cashCount.payouts'), money.format(endOfDay.paidMinor)),
      formatLine(t('cashCount.counted'), money.format(countedCashMinor)),
      formatLine(variance.label, variance.amount),
    ];
  }

  function getSellerLine({ balance, netEarningsMinor }: SellerDaySettlement): string {
    const status = t(`statement.status.${getBalanceStatus(balance)}`);
    const balanceText =
      balance.balanceDueMinor === 0
        ? status
        : `${status} ${money.format(Math.abs(balance.balanceDueMinor))}`;
    const dayText = t('endOfDay.thisDay', { amount: money.format(netEarningsMinor) });
    return formatLine(balance.seller.name, `${dayText} · ${balanceText}`);
  }

  return () =>
    [
      `${eventName} · ${formatLongDay(endOfDay.date)}`,
      formatLine(t('endOfDay.revenue'), money.format(endOfDay.revenueMinor)),
      formatLine(t('reports.sales'), formatNumber(endOfDay.saleCount)),
      formatLine(t('endOfDay.cashExpected'), money.format(endOfDay.revenueMinor)),
      ...(endOfDay.commissionMinor > 0
        ? [formatLine(t('endOfDay.commission'), money.format(endOfDay.commissionMinor))]
        : []),
      ...getCashCountLines(),
      '',
      t('endOfDay.payouts'),
      ...endOfDay.settlements.map(getSellerLine),
    ].join('\n');
}
