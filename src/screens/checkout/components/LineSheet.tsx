import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountDisplay } from '../../../components/money/AmountDisplay';
import { Keypad } from '../../../components/money/Keypad';
import { Sheet } from '../../../components/overlays/Sheet';
import { showToast } from '../../../components/overlays/toast';
import { Button } from '../../../components/ui/Button';
import type { CartLine } from '../../../domain/types';
import type { CartKind } from '../../../state/selectors/cart';
import { SellerField } from '../../shared/SellerField';
import { useCartActions } from '../hooks/useCartActions';
import { useLineInput } from '../hooks/useLineInput';
import { LineFields } from './LineFields';

interface LineSheetProps {
  cartKind: CartKind;
  line: CartLine;
  onClose(): void;
}

export function LineSheet({ cartKind, line, onClose }: LineSheetProps) {
  const { t } = useTranslation();
  const actions = useCartActions(cartKind);
  const input = useLineInput(line);
  const [sellerId, setSellerId] = useState(line.sellerId);
  const isDirty =
    sellerId !== line.sellerId ||
    input.description !== line.description ||
    input.quantity !== line.quantity ||
    input.price.amountMinor !== line.unitPriceMinor;

  function saveLine() {
    if (!input.values) {
      showToast({ tone: 'error', message: t('validation.priceRequired') });
    } else if (actions.updateLine(line.id, { ...input.values, sellerId })) {
      onClose();
    }
  }

  function removeLine() {
    onClose();
    actions.removeLine(line);
  }

  return (
    <Sheet
      title={t('cart.editLine')}
      onClose={onClose}
      isDirty={isDirty}
      keys={<Keypad onKeyPress={input.price.pressKey} />}
      footer={
        <>
          <Button
            flex={1}
            variant="danger"
            icon="trash-can-outline"
            label={t('cart.remove')}
            onPress={removeLine}
          />
          <Button flex={3} label={t('common.save')} onPress={saveLine} />
        </>
      }
    >
      <AmountDisplay label={t('common.price')} input={input.price} />
      <LineFields input={input} />
      <SellerField
        label={t('common.seller')}
        isLabelHidden
        selectedSellerId={sellerId}
        hasHiddenSellers={cartKind === 'draft'}
        onSelect={setSellerId}
      />
    </Sheet>
  );
}
