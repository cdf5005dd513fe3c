import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAmountInput } from '../../../components/money/useAmountInput';
import { validatePrice } from '../../../domain/money';
import { cleanText } from '../../../domain/text';
import type { LineValues } from '../../../domain/types';

/** The description, price and quantity being entered for a new line or for `line`. */
export function useLineInput(line?: LineValues) {
  const { t } = useTranslation();
  const price = useAmountInput(line?.unitPriceMinor ?? null, validatePrice);
  const [description, setDescription] = useState(line?.description ?? '');
  const [quantity, setQuantity] = useState(line?.quantity ?? 1);

  return {
    price,
    description,
    setDescription,
    quantity,
    setQuantity,
    /** `null` while no price is typed. */
    values:
      price.amountMinor === null
        ? null
        : {
            description: cleanText(description) || t('customItem.defaultDescription'),
            unitPriceMinor: price.amountMinor,
            quantity,
          },
    reset() {
      price.setAmount(null);
      setDescription('');
      setQuantity(1);
    },
  };
}

export type LineInput = ReturnType<typeof useLineInput>;
