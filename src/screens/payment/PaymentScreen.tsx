import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAmountInput } from '../../components/money/useAmountInput';
import { guardAgainstDoubleTap } from '../../components/overlays/doubleTap';
import { Sheet } from '../../components/overlays/Sheet';
import { showToast, ToastHost } from '../../components/overlays/toast';
import { Button } from '../../components/ui/Button';
import { calculateCartTotal } from '../../domain/cart';
import { validatePayment } from '../../domain/sale';
import { useMoney } from '../../i18n/hooks';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector, useAppStore } from '../../state/hooks';
import { selectCart } from '../../state/selectors/cart';
import { completeSale } from '../../state/thunks/sales';
import type { ScreenProps } from '../routes';
import { CashEntry } from '../shared/CashEntry';
import { useSaveAndLeave } from '../shared/useSaveAndLeave';
import { TotalDue } from '../shared/TotalDue';

/** Returns a function that sets a success toast to show once this screen's own host is gone. */
function useToastAfterUnmount(): (message: string) => void {
  const pendingMessage = useRef<string | null>(null);
  useEffect(
    () => () => {
      if (pendingMessage.current !== null) {
        showToast({ tone: 'success', message: pendingMessage.current });
      }
    },
    [],
  );
  return message => {
    pendingMessage.current = message;
  };
}

export function PaymentScreen({ navigation }: ScreenProps<'Payment'>) {
  const { t } = useTranslation();
  const money = useMoney();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const hasHaptics = useAppSelector(state => state.settings.haptics);
  const showToastAfterUnmount = useToastAfterUnmount();
  // A snapshot, so the sheet does not show a total of 0 between the sale and its own removal.
  const [cart] = useState(() => selectCart(store.getState(), 'checkout'));
  const totalMinor = calculateCartTotal(cart);
  const cash = useAmountInput(null);
  const cashReceivedMinor = cash.amountMinor ?? 0;

  const [submitSale, isSaving] = useSaveAndLeave(false, async leave => {
    guardAgainstDoubleTap();
    const sale = await dispatch(completeSale(cashReceivedMinor));
    if (hasHaptics) {
      haptics.triggerTick();
    }
    showToastAfterUnmount(t('payment.saved', { amount: money.format(sale.changeMinor) }));
    leave(navigation.goBack);
  });

  return (
    // On iOS this screen is a native modal above the root view, so it needs its own hosts.
    // Each save re-renders this toast host, which makes it the one that shows a failure.
    <GestureHandlerRootView style={styles.root}>
      <Sheet
        title={t('payment.title')}
        onClose={() => navigation.isFocused() && navigation.goBack()}
        isBusy={isSaving}
        keys={<CashEntry totalMinor={totalMinor} cash={cash} />}
        footer={
          <Button
            flex={1}
            icon="check"
            label={t('payment.complete')}
            isDisabled={validatePayment(cart, cashReceivedMinor) !== null}
            isBusy={isSaving}
            onPress={submitSale}
          />
        }
      >
        <TotalDue cart={cart} />
      </Sheet>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
