import { useState } from 'react';
import {
  applyKeypadKey,
  createAmountEntry,
  getEntryAmount,
  type AmountEntry,
  type KeypadKey,
} from '../../domain/amountEntry';
import { validateAmount } from '../../domain/money';
import type { ValidationIssue } from '../../domain/validation';
import { useIssueMessage, useMoney } from '../../i18n/hooks';
import { showToast } from '../overlays/toast';

export interface AmountInput {
  entry: AmountEntry;
  /** `null` while nothing is entered. */
  amountMinor: number | null;
  pressKey(key: KeypadKey): void;
  setAmount(amountMinor: number | null): void;
}

/** The state of one keypad amount. A key that fails `validateLimit` is ignored, with a message. */
export function useAmountInput(
  initialMinor: number | null,
  validateLimit: (amountMinor: number) => ValidationIssue | null = validateAmount,
): AmountInput {
  const { decimals } = useMoney();
  const getIssueMessage = useIssueMessage();
  const [entry, setEntry] = useState(() => createAmountEntry(initialMinor, decimals));

  function pressKey(key: KeypadKey) {
    const nextEntry = applyKeypadKey(entry, key, decimals);
    const message = getIssueMessage(validateLimit(getEntryAmount(nextEntry, decimals) ?? 0));
    if (message) {
      showToast({ tone: 'error', message });
    } else {
      setEntry(nextEntry);
    }
  }

  return {
    entry,
    amountMinor: getEntryAmount(entry, decimals),
    pressKey,
    setAmount: amountMinor => setEntry(createAmountEntry(amountMinor, decimals)),
  };
}
