import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '../../components/forms/FormTextField';
import { useAsyncAction } from '../../components/hooks/useAsyncAction';
import { useIsShortWindow } from '../../components/hooks/useIsShortWindow';
import { AmountDisplay } from '../../components/money/AmountDisplay';
import { Keypad } from '../../components/money/Keypad';
import { useAmountInput } from '../../components/money/useAmountInput';
import { Sheet } from '../../components/overlays/Sheet';
import { useConfirm } from '../../components/overlays/useConfirm';
import { Button, IconButton } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { validatePrice } from '../../domain/money';
import { getDefaultSeller, validateQuickItemLabel } from '../../domain/quickItems';
import type { QuickItem } from '../../domain/types';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectQuickItems, selectSellersById } from '../../state/selectors/openEvent';
import {
  createQuickItem,
  deleteQuickItem,
  moveQuickItem,
  updateQuickItem,
} from '../../state/thunks/quickItems';
import { requirePrice } from './requirePrice';
import { SellerField } from './SellerField';

interface QuickItemSheetProps {
  /** Absent for a new item. */
  item?: QuickItem;
  onClose(): void;
}

export function QuickItemSheet({ item, onClose }: QuickItemSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isShortWindow = useIsShortWindow();
  const sellersById = useAppSelector(selectSellersById);
  const initialPriceMinor = item?.priceMinor ?? null;
  const price = useAmountInput(initialPriceMinor, validatePrice);
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: {
      label: item?.label ?? '',
      defaultSellerId: (item && getDefaultSeller(item, sellersById)?.id) ?? null,
    },
  });
  const defaultSellerId = useWatch({ control, name: 'defaultSellerId' });
  const setDefaultSeller = (sellerId: string | null) =>
    setValue('defaultSellerId', sellerId, { shouldDirty: true });

  const [saveItem, isSaving] = useAsyncAction(() =>
    handleSubmit(async fields => {
      const values = { ...fields, priceMinor: requirePrice(price.amountMinor) };
      await dispatch(item ? updateQuickItem(item.id, values) : createQuickItem(values));
      onClose();
    })(),
  );

  const [removeItem] = useAsyncAction(async ({ id, label }: QuickItem) => {
    const isConfirmed = await confirm({
      title: t('quickItems.deleteTitle', { label }),
      message: t('quickItems.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteQuickItem(id));
      onClose();
    }
  });

  return (
    <Sheet
      title={t(item ? 'quickItems.editTitle' : 'quickItems.newTitle')}
      deletion={item && { label: t('quickItems.delete'), onPress: () => removeItem(item) }}
      onClose={onClose}
      isDirty={formState.isDirty || price.amountMinor !== initialPriceMinor}
      isBusy={isSaving}
      keys={<Keypad onKeyPress={price.pressKey} />}
      footer={<Button flex={1} label={t('common.save')} isBusy={isSaving} onPress={saveItem} />}
    >
      <AmountDisplay label={t('common.price')} input={price} />
      <FormTextField
        control={control}
        name="label"
        label={t('quickItems.label')}
        isLabelHidden={isShortWindow}
        placeholder={t('quickItems.labelPlaceholder')}
        validate={validateQuickItemLabel}
      />
      <SellerField
        label={t('common.seller')}
        isLabelHidden={isShortWindow}
        selectedSellerId={defaultSellerId}
        noSeller={{ label: t('quickItems.anySeller'), onSelect: () => setDefaultSeller(null) }}
        onSelect={setDefaultSeller}
      />
      {item && <PositionRow quickItemId={item.id} />}
    </Sheet>
  );
}

/** Reorders without a drag. Like a drag, each move is saved at once. */
function PositionRow({ quickItemId }: { quickItemId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectQuickItems);
  const index = items.findIndex(item => item.id === quickItemId);
  const [moveItem] = useAsyncAction((toIndex: number) =>
    dispatch(moveQuickItem(quickItemId, toIndex)),
  );
  return (
    <View style={styles.positionRow}>
      <Text variant="detail" color="textSecondary" style={styles.position}>
        {t('quickItems.position', { position: index + 1, total: items.length })}
      </Text>
      <IconButton
        icon="arrow-left"
        color="primaryText"
        label={t('quickItems.moveEarlier')}
        isDisabled={index <= 0}
        onPress={() => moveItem(index - 1)}
      />
      <IconButton
        icon="arrow-right"
        color="primaryText"
        label={t('quickItems.moveLater')}
        isDisabled={index === items.length - 1}
        onPress={() => moveItem(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  positionRow: { flexDirection: 'row', alignItems: 'center' },
  position: { flex: 1 },
});
