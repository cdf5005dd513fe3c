import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ColorPicker } from '../../components/forms/ColorPicker';
import { CommissionField, FormTextField } from '../../components/forms/FormTextField';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { Sheet } from '../../components/overlays/Sheet';
import { useDiscardGuard } from '../../components/overlays/useConfirm';
import { Button, TextButton } from '../../components/ui/Button';
import { validateSellerName } from '../../domain/sellers';
import { useFormatters, useIssueMessage } from '../../i18n/hooks';
import { useAppSelector } from '../../state/hooks';
import { selectEvent } from '../../state/selectors/openEvent';
import { useSellerForm, type SellerFormOptions } from './useSellerForm';

interface SellerFormSheetProps extends SellerFormOptions {
  onOpenStatement?(): void;
}

export function SellerFormSheet({ onOpenStatement, ...options }: SellerFormSheetProps) {
  const { seller, onClose } = options;
  const { t } = useTranslation();
  const { formatCommission } = useFormatters();
  const getIssueMessage = useIssueMessage();
  const eventBasisPoints = useAppSelector(state => selectEvent(state).commissionBasisPoints);
  const {
    form,
    otherSellers,
    validationIssue,
    setHidden,
    saveSeller,
    isSaving,
    removeSeller,
    isRemoving,
  } = useSellerForm(options);
  const { control, formState } = form;
  const [color, hidden, commission] = useWatch({
    control,
    name: ['color', 'hidden', 'commission'],
  });
  const [isCommissionShown, setIsCommissionShown] = useState(
    eventBasisPoints > 0 || commission !== '',
  );
  const guardDiscard = useDiscardGuard(formState.isDirty);

  const openStatement = () =>
    guardDiscard(() => {
      onClose();
      onOpenStatement?.();
    });

  return (
    <Sheet
      title={t(seller ? 'sellerForm.editTitle' : 'sellerForm.newTitle')}
      deletion={seller && { label: t('sellerForm.delete'), onPress: () => removeSeller(seller) }}
      onClose={onClose}
      isDirty={formState.isDirty}
      isBusy={isSaving || isRemoving}
      error={getIssueMessage(validationIssue)}
      footer={
        <>
          {onOpenStatement && (
            <Button
              flex={1}
              variant="secondary"
              label={t('sellerForm.statement')}
              onPress={openStatement}
            />
          )}
          <Button flex={1} label={t('common.save')} isBusy={isSaving} onPress={saveSeller} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        validate={name => validateSellerName(name, otherSellers)}
        autoFocus={!seller && !options.initialName}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ColorPicker
        value={color}
        otherSellers={otherSellers}
        onChange={value => form.setValue('color', value, { shouldDirty: true })}
      />
      {isCommissionShown ? (
        <CommissionField
          control={control}
          name="commission"
          label={t('common.commission')}
          placeholder={t('sellerForm.sameAsEvent', { rate: formatCommission(eventBasisPoints) })}
        />
      ) : (
        <TextButton
          label={t('sellerForm.addCommission')}
          onPress={() => setIsCommissionShown(true)}
        />
      )}
      {seller && (
        <SwitchRow
          title={t('sellerForm.hide')}
          subtitle={t('sellerForm.hideHint')}
          value={hidden}
          onChange={setHidden}
        />
      )}
    </Sheet>
  );
}
