import { useTranslation } from 'react-i18next';
import { useToday } from '../../../components/hooks/useToday';
import { useShowOverlay } from '../../../components/overlays/OverlayProvider';
import { useMoney } from '../../../i18n/hooks';
import { useAppSelector } from '../../../state/hooks';
import { selectCashCount, selectDayTotal, selectSales } from '../../../state/selectors/openEvent';
import { useAppNavigation } from '../../routes';
import { CartNotice } from './CartNotice';
import { OpeningFloatSheet } from './OpeningFloatSheet';

/** The change of the last sale or, before the day's first sale, the opening float. */
export function LastSaleNotice() {
  const { t } = useTranslation();
  const money = useMoney();
  const navigation = useAppNavigation();
  const showOverlay = useShowOverlay();
  const today = useToday();
  const cashCount = useAppSelector(state => selectCashCount(state, today));
  const lastSale = useAppSelector(state =>
    selectDayTotal(state, today).saleCount > 0 ? selectSales(state).at(-1) : undefined,
  );

  if (!lastSale) {
    return (
      <CartNotice
        label={t('cashCount.startingCash')}
        value={
          cashCount ? money.format(cashCount.openingFloatMinor) : t('checkout.noteStartingCash')
        }
        onPress={() => showOverlay(close => <OpeningFloatSheet date={today} onClose={close} />)}
      />
    );
  }
  return (
    <CartNotice
      label={t('checkout.lastSale', {
        number: lastSale.number,
        amount: money.format(lastSale.totalMinor),
      })}
      value={t('checkout.change', { amount: money.format(lastSale.changeMinor) })}
      onPress={() => navigation.navigate('SaleDetail', { saleId: lastSale.id })}
    />
  );
}
