import { useTranslation } from 'react-i18next';
import { useToday } from '../../components/hooks/useToday';
import { guardAgainstDoubleTap } from '../../components/overlays/doubleTap';
import { hideActionToast } from '../../components/overlays/toast';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { useMoney } from '../../i18n/hooks';
import { useAppSelector } from '../../state/hooks';
import { selectCart } from '../../state/selectors/cart';
import { selectDayTotal, selectEvent } from '../../state/selectors/openEvent';
import { useAppNavigation } from '../routes';
import { CartPanel } from './components/CartPanel';
import { EmptyCart } from './components/EmptyCart';
import { LastSaleNotice } from './components/LastSaleNotice';
import { QuickItemGrid } from './components/QuickItemGrid';
import { SellerStrip } from './components/SellerStrip';

/** Each part subscribes to the store itself, so a tap re-renders only what it changes. */
export function CheckoutScreen() {
  const navigation = useAppNavigation();

  function openPayment() {
    hideActionToast();
    guardAgainstDoubleTap();
    navigation.navigate('Payment');
  }

  return (
    <Screen header={<CheckoutHeader />}>
      <SellerStrip cartKind="checkout" />
      <QuickItemGrid cartKind="checkout" onPay={openPayment} />
      <CheckoutCart onPay={openPayment} />
    </Screen>
  );
}

function CheckoutHeader() {
  const { t } = useTranslation();
  const money = useMoney();
  const navigation = useAppNavigation();
  const today = useToday();
  const eventName = useAppSelector(state => selectEvent(state).name);
  const { saleCount, revenueMinor } = useAppSelector(state => selectDayTotal(state, today));
  return (
    <Header
      title={eventName}
      subtitle={`${t('common.today')} ${money.format(revenueMinor)} · ${t('counts.sales', { count: saleCount })}`}
      action={{
        icon: 'account-group-outline',
        label: t('sellers.title'),
        onPress: () => navigation.navigate('Sellers'),
      }}
    />
  );
}

function CheckoutCart({ onPay }: { onPay(): void }) {
  const { t } = useTranslation();
  const cart = useAppSelector(state => selectCart(state, 'checkout'));
  const isEmpty = cart.lines.length === 0;
  return (
    <CartPanel
      cartKind="checkout"
      cart={cart}
      title={t('cart.title')}
      empty={<EmptyCart title={t('cart.emptyTitle')} message={t('cart.emptyMessage')} />}
      notice={isEmpty && <LastSaleNotice />}
      action={<Button icon="cash" label={t('cart.pay')} isDisabled={isEmpty} onPress={onPay} />}
    />
  );
}
