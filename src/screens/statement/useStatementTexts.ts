import { useTranslation } from 'react-i18next';
import { toLocalDate } from '../../domain/dates';
import { getBalanceStatus } from '../../domain/settlement';
import type { Statement } from '../../domain/statement';
import type { Payout } from '../../domain/types';
import { useFormatters, useMoney } from '../../i18n/hooks';

/** Keeps the shared message short; the CSV file lists every item. */
const MAX_MESSAGE_ITEMS = 15;

export interface StatementLine {
  label: string;
  amount: string;
  payout?: Payout;
}

/** The labeled amounts of a statement, for the screen and for the shared message alike. */
export function useStatementTexts(statement: Statement, eventName: string) {
  const { t } = useTranslation();
  const money = useMoney();
  const { formatCommission, formatDay, formatNumber } = useFormatters();
  const { balance, payouts, items, day } = statement;

  const earnings: StatementLine = {
    label: t('statement.earnings'),
    amount: money.format(balance.earningsMinor),
  };
  const commission: StatementLine = {
    label: t('statement.commission', { rate: formatCommission(balance.commissionBasisPoints) }),
    amount: money.formatSigned(-balance.commissionMinor),
  };
  const deductions: StatementLine[] = [
    ...(balance.commissionBasisPoints > 0 ? [commission] : []),
    ...payouts.map(payout => ({
      label: t(payout.amountMinor > 0 ? 'statement.paidOn' : 'statement.returnedOn', {
        date: formatDay(toLocalDate(payout.createdAt)),
      }),
      amount: money.formatSigned(-payout.amountMinor),
      payout,
    })),
  ];
  const total: StatementLine = {
    label: t(`statement.status.${getBalanceStatus(balance)}`),
    amount: money.format(Math.abs(balance.balanceDueMinor)),
  };
  const itemsSummary = `${t('counts.items', { count: statement.itemCount })} · ${money.format(statement.itemRevenueMinor)}`;

  function createMessage(): string {
    const formatLine = (line: StatementLine) =>
      t('common.labeledValue', { label: line.label, value: line.amount });
    const itemLines = items.slice(0, MAX_MESSAGE_ITEMS).map(item => ({
      label: `${item.description} × ${formatNumber(item.quantity)}`,
      amount: money.format(item.revenueMinor),
    }));
    const omittedCount = items.length - itemLines.length;
    const period = day === null ? t('dayFilter.allDays') : formatDay(day);
    return [
      `${balance.seller.name} · ${eventName}`,
      ...[earnings, ...deductions, total].map(formatLine),
      '',
      formatLine({ label: `${t('statement.itemsSold')} (${period})`, amount: itemsSummary }),
      ...itemLines.map(formatLine),
      ...(omittedCount > 0 ? [t('statement.moreItems', { count: omittedCount })] : []),
    ].join('\n');
  }

  return { earnings, deductions, total, itemsSummary, createMessage };
}
