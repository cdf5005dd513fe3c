import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShowOverlay } from '../../components/overlays/OverlayProvider';
import { showToast } from '../../components/overlays/toast';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { calculateCartTotal } from '../../domain/cart';
import { areLinesEqual } from '../../domain/lines';
import { applySaleDraft, validatePayment } from '../../domain/sale';
import type { Sale } from '../../domain/types';
import { useMoney } from '../../i18n/hooks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectCart } from '../../state/selectors/cart';
import { selectSale } from '../../state/selectors/openEvent';
import { saveSaleEdit } from '../../state/thunks/sales';
import { useColors } from '../../theme/theme';
import { CartNotice } from '../checkout/components/CartNotice';
import { CartPanel } from '../checkout/components/CartPanel';
import { EmptyCart } from '../checkout/components/EmptyCart';
import { QuickItemGrid } from '../checkout/components/QuickItemGrid';
import { SellerStrip } from '../checkout/components/SellerStrip';
import { useAppNavigation, type ScreenProps } from '../routes';
import { useSaleChangeConfirmation } from '../shared/balanceConfirmations';
import { useSaveAndLeave } from '../shared/useSaveAndLeave';
import { CashSheet } from './components/CashSheet';

/** Checkout's components, working on the draft that `startSaleEdit` created. */
export function SaleEditScreen({ route }: ScreenProps<'SaleEdit'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sale = useAppSelector(state => selectSale(state, route.params.saleId));
  if (!sale) {
    return null;
  }
  return (
    <Screen header={<Header title={t('sale.editTitle', { number: sale.number })} />}>
      <SellerStrip cartKind="draft" />
      <QuickItemGrid cartKind="draft" />
      <DraftPanel sale={sale} />
      <View style={{ height: insets.bottom, backgroundColor: colors.surface }} />
    </Screen>
  );
}

function DraftPanel({ sale }: { sale: Sale }) {
  const { t } = useTranslation();
  const money = useMoney();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showOverlay = useShowOverlay();
  const confirmChange = useSaleChangeConfirmation();
  const draft = useAppSelector(state => selectCart(state, 'draft'));
  const [initialLines] = useState(draft.lines);
  const [cashReceivedMinor, setCashReceivedMinor] = useState(sale.cashReceivedMinor);
  const { number } = sale;
  const changeMinor = cashReceivedMinor - calculateCartTotal(draft);
  const isShort = changeMinor < 0;
  const isDirty =
    cashReceivedMinor !== sale.cashReceivedMinor ||
    draft.discountedTotalMinor !== null ||
    !areLinesEqual(draft.lines, initialLines);

  const [saveDraft, isSaving] = useSaveAndLeave(isDirty, async leave => {
    if (isDirty) {
      const editedSale = applySaleDraft(sale, draft, cashReceivedMinor, sale.createdAt);
      const isConfirmed = await confirmChange(
        { removed: sale, added: editedSale },
        { title: t('sale.saveTitle', { number }), confirmLabel: t('sale.saveChanges') },
      );
      if (!isConfirmed) {
        return;
      }
      await dispatch(saveSaleEdit(draft, cashReceivedMinor));
      showToast({ tone: 'success', message: t('sale.updated', { number }) });
    }
    leave(navigation.goBack);
  });

  const editCash = () =>
    showOverlay(close => (
      <CashSheet
        draft={draft}
        cashReceivedMinor={cashReceivedMinor}
        onChange={setCashReceivedMinor}
        onClose={close}
      />
    ));

  return (
    <CartPanel
      cartKind="draft"
      cart={draft}
      title={t('sale.title', { number })}
      empty={<EmptyCart title={t('validation.cartEmpty')} message={t('sale.emptyMessage')} />}
      notice={
        draft.lines.length > 0 && (
          <CartNotice
            label={`${t('payment.cashReceived')} ${money.format(cashReceivedMinor)}`}
            value={
              isShort
                ? t('validation.notEnoughCash')
                : t('checkout.change', { amount: money.format(changeMinor) })
            }
            isError={isShort}
            onPress={editCash}
          />
        )
      }
      action={
        <Button
          label={t('common.save')}
          isDisabled={validatePayment(draft, cashReceivedMinor) !== null}
          isBusy={isSaving}
          onPress={saveDraft}
        />
      }
    />
  );
}
