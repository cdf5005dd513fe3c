import { toPercentageString } from '../domain/commission';
import { toLocalDateTime } from '../domain/dates';
import type { LocalDate, Timestamp } from '../domain/types';
import currencyNames from './currencyNames.json';
import type { AppLocale } from './locale';
import { createMoneyFormat, type MoneyFormat } from './moneyFormat';

/** Creating an Intl formatter is slow on Hermes, so one set is created for each locale. */
export function createFormatters({ language, tag }: AppLocale) {
  // Hermes' Date and Intl can disagree on the time zone. Local fields therefore always come from
  // Date, and Intl only spells them out, as if they were UTC.
  const createDateFormatter = (options: Intl.DateTimeFormatOptions) => {
    const formatter = new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' });
    return (date: LocalDate, time = '00:00:00') => formatter.format(new Date(`${date}T${time}Z`));
  };
  const formatMonthDay = createDateFormatter({ month: 'short', day: 'numeric' });
  const formatDate = createDateFormatter({ year: 'numeric', month: 'short', day: 'numeric' });
  const formatClockTime = createDateFormatter({ timeStyle: 'short' });
  const numberFormatter = new Intl.NumberFormat(tag);
  const moneyFormats = new Map<string, MoneyFormat>();
  const namesByCurrency: Record<string, string> = currencyNames[language];

  return {
    localeTag: tag,
    formatMonthDay,
    formatDate,
    /** `Sat, May 15` */
    formatDay: createDateFormatter({ weekday: 'short', month: 'short', day: 'numeric' }),
    /** `Saturday, May 15` */
    formatLongDay: createDateFormatter({ weekday: 'long', month: 'long', day: 'numeric' }),

    formatDateRange(startDate: LocalDate, endDate: LocalDate | null): string {
      if (endDate === null || endDate === startDate) {
        return formatDate(startDate);
      }
      const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
      return `${(isSameYear ? formatMonthDay : formatDate)(startDate)} – ${formatDate(endDate)}`;
    },

    formatTime(timestamp: Timestamp): string {
      const [date = '', time] = toLocalDateTime(timestamp).split(' ');
      return formatClockTime(date, time);
    },

    formatNumber: (value: number) => numberFormatter.format(value),

    /** Returns the rate without a percent sign, such as `12,5`. */
    formatCommission: (commissionBasisPoints: number) =>
      numberFormatter.format(Number(toPercentageString(commissionBasisPoints))),

    getCurrencyName: (currency: string) => namesByCurrency[currency] ?? currency,

    getMoneyFormat(currency: string): MoneyFormat {
      const moneyFormat = moneyFormats.get(currency) ?? createMoneyFormat(tag, currency);
      moneyFormats.set(currency, moneyFormat);
      return moneyFormat;
    },
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
