import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../components/hooks/useAsyncAction';
import { useConfirm } from '../../components/overlays/useConfirm';
import { parseCommission } from '../../domain/commission';
import { getLeastUsedColor } from '../../domain/sellerColors';
import { validateSellerHiding, type SellerValues } from '../../domain/sellers';
import { findChangedPaidBalances } from '../../domain/settlement';
import type { Seller } from '../../domain/types';
import type { ValidationIssue } from '../../domain/validation';
import { useFormatters, useMoney } from '../../i18n/hooks';
import { useAppDispatch, useAppSelector, useAppStore } from '../../state/hooks';
import { selectLedger, selectSellers } from '../../state/selectors/openEvent';
import { selectSellerDeletionIssue } from '../../state/selectors/sellerDeletion';
import { createSeller, deleteSeller, updateSeller } from '../../state/thunks/sellers';
import { useCommissionConfirmation } from './balanceConfirmations';

export interface SellerFormOptions {
  /** Absent for a new seller. */
  seller?: Seller;
  initialName?: string;
  onCreated?(sellerId: string): void;
  onClose(): void;
}

/** The values and actions of the seller form. */
export function useSellerForm({ seller, initialName = '', onCreated, onClose }: SellerFormOptions) {
  const { t } = useTranslation();
  const { formatCommission } = useFormatters();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const confirm = useConfirm();
  const money = useMoney();
  const confirmCommissionChange = useCommissionConfirmation();
  const sellers = useAppSelector(selectSellers);
  const [validationIssue, setValidationIssue] = useState<ValidationIssue | null>(null);

  const ownBasisPoints = seller?.commissionBasisPoints ?? null;
  const form = useForm({
    defaultValues: {
      name: seller?.name ?? initialName,
      color: seller?.color ?? getLeastUsedColor(sellers),
      commission: ownBasisPoints === null ? '' : formatCommission(ownBasisPoints),
      hidden: seller?.hidden ?? false,
    },
  });

  function confirmBalanceChange(updatedSeller: Seller): Promise<boolean> {
    const ledger = selectLedger(store.getState());
    const balances = findChangedPaidBalances(ledger, { sellers: [updatedSeller] });
    return confirmCommissionChange(balances, money);
  }

  const [saveSeller, isSaving] = useAsyncAction(() =>
    form.handleSubmit(async ({ commission, ...fields }) => {
      const values: SellerValues = {
        ...fields,
        commissionBasisPoints: parseCommission(commission),
      };
      if (!seller) {
        const sellerId = await dispatch(createSeller(values));
        onClose();
        onCreated?.(sellerId);
      } else if (await confirmBalanceChange({ ...seller, ...values })) {
        await dispatch(updateSeller(seller.id, values));
        onClose();
      }
    })(),
  );

  const [removeSeller, isRemoving] = useAsyncAction(async ({ id, name }: Seller) => {
    const issue = selectSellerDeletionIssue(store.getState(), id);
    setValidationIssue(issue);
    const isConfirmed =
      !issue &&
      (await confirm({
        title: t('sellerForm.deleteTitle', { name }),
        message: t('sellerForm.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await dispatch(deleteSeller(id));
      onClose();
    }
  });

  function setHidden(hidden: boolean) {
    const issue = hidden && seller ? validateSellerHiding(seller, sellers) : null;
    setValidationIssue(issue);
    if (!issue) {
      form.setValue('hidden', hidden, { shouldDirty: true });
    }
  }

  const otherSellers = sellers.filter(other => other.id !== seller?.id);
  return {
    form,
    otherSellers,
    validationIssue,
    setHidden,
    saveSeller,
    isSaving,
    removeSeller,
    isRemoving,
  };
}
