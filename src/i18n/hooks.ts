import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ValidationError, type ValidationIssue } from '../domain/validation';
import { StorageFullError, UnreadableRecordError } from '../services/storage/errors';
import type { Formatters } from './formatters';
import type { MoneyFormat } from './moneyFormat';

export const FormattersContext = createContext<Formatters | null>(null);

/** The currency of the open event. */
export const CurrencyContext = createContext('USD');

export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) {
    throw new Error('useFormatters must be called inside FormattersContext');
  }
  return formatters;
}

/** Returns the format of the open event's currency. */
export function useMoney(): MoneyFormat {
  return useFormatters().getMoneyFormat(useContext(CurrencyContext));
}

/** Returns a function that gives the user's message for an issue, or `undefined` for `null`. */
export function useIssueMessage(): (issue: ValidationIssue | null) => string | undefined {
  const { t } = useTranslation();
  const money = useMoney();
  return issue =>
    issue
      ? t(`validation.${issue.code}`, {
          name: issue.name,
          limit: issue.limit,
          amount: money.format(issue.limitMinor ?? 0),
        })
      : undefined;
}

/** Returns a function that gives the user's message for an error from a mutation. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const getIssueMessage = useIssueMessage();
  return error => {
    if (error instanceof StorageFullError) {
      return t('errors.storageFull');
    }
    if (error instanceof UnreadableRecordError) {
      return t('errors.unreadableRecord');
    }
    const issue = error instanceof ValidationError ? error.issue : null;
    return getIssueMessage(issue) ?? t('errors.saveFailed');
  };
}
