import { useTranslation } from 'react-i18next';
import { useToday } from '../../../components/hooks/useToday';
import { useShowOverlay } from '../../../components/overlays/OverlayProvider';
import { RowCard } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import {
  calculateCashVariance,
  calculateClosingCash,
  type EndOfDay,
} from '../../../domain/endOfDay';
import type { CashCount } from '../../../domain/types';
import { useMoney } from '../../../i18n/hooks';
import { useVarianceText } from '../useVarianceText';
import { CashCountSheet } from './CashCountSheet';

export function CashCountRow({
  endOfDay,
  cashCount,
}: {
  endOfDay: EndOfDay;
  cashCount?: CashCount;
}) {
  const { t } = useTranslation();
  const money = useMoney();
  const showOverlay = useShowOverlay();
  const today = useToday();
  const getVarianceText = useVarianceText();

  function getSubtitle(): string {
    const { openingFloatMinor = 0, countedCashMinor = null } = cashCount ?? {};
    if (countedCashMinor === null) {
      const closingCashMinor = calculateClosingCash(endOfDay, openingFloatMinor);
      return closingCashMinor < 0
        ? t('cashCount.startingCashNeeded')
        : t(endOfDay.date === today ? 'cashCount.shouldBeThere' : 'cashCount.closingCashOfDay', {
            amount: money.format(closingCashMinor),
          });
    }
    const cashVarianceMinor = calculateCashVariance(endOfDay, openingFloatMinor, countedCashMinor);
    const { label, amount } = getVarianceText(cashVarianceMinor);
    const result = cashVarianceMinor === 0 ? label : `${label} ${amount}`;
    return `${t('cashCount.counted')} ${money.format(countedCashMinor)} · ${result}`;
  }

  return (
    <RowCard>
      <Row
        title={t('cashCount.title')}
        subtitle={getSubtitle()}
        leading={<IconCircle name="calculator-variant-outline" />}
        onPress={() =>
          showOverlay(close => (
            <CashCountSheet endOfDay={endOfDay} cashCount={cashCount} onClose={close} />
          ))
        }
      />
    </RowCard>
  );
}
