import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/overlays/toast';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { Header, HeaderAmount } from '../../components/ui/Header';
import { AmountRow, Row } from '../../components/ui/Row';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { SellerDot } from '../../components/ui/SellerDot';
import { SecondaryText } from '../../components/ui/Text';
import { toLocalDate } from '../../domain/dates';
import { countItems } from '../../domain/lines';
import { getSeller } from '../../domain/sellers';
import type { Sale, Timestamp } from '../../domain/types';
import { useFormatters, useMoney } from '../../i18n/hooks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectSale, selectSellersById } from '../../state/selectors/openEvent';
import { deleteSale, startSaleEdit } from '../../state/thunks/sales';
import { useAppNavigation, type ScreenProps } from '../routes';
import { useSaleChangeConfirmation } from '../shared/balanceConfirmations';
import { useSaveAndLeave } from '../shared/useSaveAndLeave';

export function SaleDetailScreen({ route }: ScreenProps<'SaleDetail'>) {
  const storedSale = useAppSelector(state => selectSale(state, route.params.saleId));
  // A deleted sale stays on screen during the exit transition.
  const [initialSale] = useState(storedSale);
  const sale = storedSale ?? initialSale;
  return sale ? <SaleDetail sale={sale} isDeleted={!storedSale} /> : null;
}

function SaleDetail({ sale, isDeleted }: { sale: Sale; isDeleted: boolean }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { formatDay, formatTime } = useFormatters();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const confirmChange = useSaleChangeConfirmation();
  const sellersById = useAppSelector(selectSellersById);
  const { number } = sale;
  const formatInstant = (instant: Timestamp) =>
    `${formatDay(toLocalDate(instant))} · ${formatTime(instant)}`;

  const [removeSale, isRemoving] = useSaveAndLeave(false, async leave => {
    const isConfirmed = await confirmChange(
      { removed: sale, added: null },
      { title: t('sale.deleteTitle', { number }), confirmLabel: t('common.delete') },
    );
    if (isConfirmed) {
      await dispatch(deleteSale(sale.id));
      showToast({ tone: 'success', message: t('sale.deleted', { number }) });
      leave(navigation.goBack);
    }
  });

  function editSale() {
    dispatch(startSaleEdit(sale.id));
    navigation.navigate('SaleEdit', { saleId: sale.id });
  }

  return (
    <Screen
      header={
        <Header title={t('sale.title', { number })} subtitle={formatInstant(sale.createdAt)}>
          <HeaderAmount label={t('common.total')} amount={money.format(sale.totalMinor)} />
        </Header>
      }
      footer={
        <>
          <Button
            flex={1}
            variant="danger"
            icon="trash-can-outline"
            label={t('common.delete')}
            isBusy={isRemoving}
            onPress={removeSale}
          />
          <Button
            flex={3}
            icon="pencil-outline"
            label={t('common.edit')}
            isDisabled={isRemoving || isDeleted}
            onPress={editSale}
          />
        </>
      }
    >
      <ScrollBody>
        <SectionHeader
          title={t('sale.items')}
          detail={t('counts.items', { count: countItems(sale.lines) })}
        />
        <RowCard>
          {sale.lines.map(line => {
            const seller = getSeller(sellersById, line.sellerId);
            return (
              <Row
                key={line.id}
                title={line.description}
                subtitle={`${seller.name} · ${line.quantity} × ${money.format(line.unitPriceMinor)}`}
                leading={<SellerDot seller={seller} />}
                amount={money.format(line.lineTotalMinor)}
              />
            );
          })}
        </RowCard>
        <SectionHeader title={t('payment.title')} />
        <RowCard>
          <AmountRow label={t('common.total')} amount={money.format(sale.totalMinor)} />
          <AmountRow
            label={t('payment.cashReceived')}
            amount={money.format(sale.cashReceivedMinor)}
          />
          <AmountRow label={t('sale.change')} amount={money.format(sale.changeMinor)} isTotal />
        </RowCard>
        {sale.editedAt && (
          <SecondaryText align="center">
            {t('sale.editedAt', { time: formatInstant(sale.editedAt) })}
          </SecondaryText>
        )}
      </ScrollBody>
    </Screen>
  );
}
