import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/hooks';

/** Returns a function that labels a cash variance as short, over or exact. */
export function useVarianceText(): (cashVarianceMinor: number) => {
  label: string;
  amount: string;
} {
  const { t } = useTranslation();
  const money = useMoney();
  return cashVarianceMinor => {
    const inexactKey = cashVarianceMinor < 0 ? 'cashCount.short' : 'cashCount.over';
    return {
      label: t(cashVarianceMinor === 0 ? 'cashCount.exact' : inexactKey),
      amount: money.format(Math.abs(cashVarianceMinor)),
    };
  };
}
