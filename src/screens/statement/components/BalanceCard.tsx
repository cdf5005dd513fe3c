import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { useConfirm } from '../../../components/overlays/useConfirm';
import { RowCard } from '../../../components/ui/Card';
import { AmountRow } from '../../../components/ui/Row';
import { SellerDot } from '../../../components/ui/SellerDot';
import type { Payout, Seller } from '../../../domain/types';
import { useMoney } from '../../../i18n/hooks';
import { useAppDispatch } from '../../../state/hooks';
import { deletePayout } from '../../../state/thunks/settlement';
import type { StatementLine } from '../useStatementTexts';

interface BalanceCardProps {
  seller: Seller;
  earnings: StatementLine;
  deductions: StatementLine[];
  total: StatementLine;
}

export function BalanceCard({ seller, earnings, deductions, total }: BalanceCardProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  const [removePayout] = useAsyncAction(async ({ id, amountMinor }: Payout) => {
    const kind = amountMinor < 0 ? 'return' : 'payout';
    const isConfirmed = await confirm({
      title: t(`${kind}.deleteTitle`),
      message: t(`${kind}.deleteMessage`, {
        name: seller.name,
        amount: money.format(Math.abs(amountMinor)),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deletePayout(id));
    }
  });

  return (
    <RowCard>
      <AmountRow {...earnings} leading={<SellerDot seller={seller} size={28} />} isTotal />
      {deductions.map(({ label, amount, payout }) => (
        <AmountRow
          key={payout?.id ?? label}
          label={label}
          amount={amount}
          action={
            payout && {
              icon: 'trash-can-outline',
              label: t('common.delete'),
              onPress: () => removePayout(payout),
            }
          }
        />
      ))}
      <AmountRow {...total} isTotal />
    </RowCard>
  );
}
