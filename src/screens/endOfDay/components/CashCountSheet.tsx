import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { useIsShortWindow } from '../../../components/hooks/useIsShortWindow';
import { AmountBox } from '../../../components/money/AmountBox';
import { AmountText } from '../../../components/money/AmountText';
import { Keypad } from '../../../components/money/Keypad';
import { useAmountInput, type AmountInput } from '../../../components/money/useAmountInput';
import { Sheet } from '../../../components/overlays/Sheet';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { DividedRows } from '../../../components/ui/Card';
import { Columns } from '../../../components/ui/Columns';
import { AmountRow } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { joinLabel } from '../../../components/ui/joinLabel';
import {
  calculateCashVariance,
  calculateClosingCash,
  type EndOfDay,
} from '../../../domain/endOfDay';
import type { CashCount } from '../../../domain/types';
import { useMoney } from '../../../i18n/hooks';
import { useAppDispatch } from '../../../state/hooks';
import { saveCashCount } from '../../../state/thunks/settlement';
import { radius, sizes, spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { useVarianceText } from '../useVarianceText';

interface CashCountSheetProps {
  endOfDay: EndOfDay;
  cashCount?: CashCount;
  onClose(): void;
}

export function CashCountSheet({ endOfDay, cashCount, onClose }: CashCountSheetProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const dispatch = useAppDispatch();
  const isDense = useIsShortWindow();
  const initialFloatMinor = cashCount?.openingFloatMinor ?? null;
  const initialCountedMinor = cashCount?.countedCashMinor ?? null;
  const inputs = {
    startingCash: useAmountInput(initialFloatMinor),
    counted: useAmountInput(initialCountedMinor),
  } satisfies Record<string, AmountInput>;
  const [activeInput, setActiveInput] = useState<keyof typeof inputs>(
    cashCount ? 'counted' : 'startingCash',
  );
  const openingFloatMinor = inputs.startingCash.amountMinor ?? 0;
  const countedCashMinor = inputs.counted.amountMinor;
  const cashVarianceMinor =
    countedCashMinor === null
      ? null
      : calculateCashVariance(endOfDay, openingFloatMinor, countedCashMinor);

  const [saveCount, isSaving] = useAsyncAction(async () => {
    await dispatch(saveCashCount({ date: endOfDay.date, openingFloatMinor, countedCashMinor }));
    onClose();
  });

  return (
    <Sheet
      title={t('cashCount.title')}
      onClose={onClose}
      isDirty={
        inputs.startingCash.amountMinor !== initialFloatMinor ||
        countedCashMinor !== initialCountedMinor
      }
      isBusy={isSaving}
      keys={
        <>
          <VarianceRow cashVarianceMinor={cashVarianceMinor} />
          <Keypad onKeyPress={inputs[activeInput].pressKey} />
        </>
      }
      footer={<Button flex={1} label={t('cashCount.save')} isBusy={isSaving} onPress={saveCount} />}
    >
      <Columns>
        {(['startingCash', 'counted'] as const).map(name => (
          <AmountBox
            key={name}
            label={t(`cashCount.${name}`)}
            amount={money.format(inputs[name].amountMinor ?? 0)}
            amountColor={inputs[name].amountMinor === null ? 'textSecondary' : 'text'}
            selection={{ isSelected: name === activeInput, onSelect: () => setActiveInput(name) }}
          />
        ))}
      </Columns>
      {endOfDay.paidLaterMinor > 0 && (
        <Banner
          message={t('cashCount.paidLater', { amount: money.format(endOfDay.paidLaterMinor) })}
        />
      )}
      <View>
        <DividedRows>
          <AmountRow
            isDense={isDense}
            label={t('cashCount.sales')}
            amount={money.formatSigned(endOfDay.revenueMinor)}
          />
          <AmountRow
            isDense={isDense}
            label={t('cashCount.payouts')}
            amount={money.formatSigned(-endOfDay.paidMinor)}
          />
          <AmountRow
            isDense={isDense}
            isTotal
            label={t('cashCount.closingCash')}
            amount={money.format(calculateClosingCash(endOfDay, openingFloatMinor))}
          />
        </DividedRows>
      </View>
    </Sheet>
  );
}

function getVarianceColor(cashVarianceMinor: number) {
  if (cashVarianceMinor === 0) {
    return 'primaryText';
  }
  return cashVarianceMinor < 0 ? 'error' : 'warning';
}

function VarianceRow({ cashVarianceMinor }: { cashVarianceMinor: number | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, amount } = useVarianceText()(cashVarianceMinor ?? 0);
  useAnnouncement(cashVarianceMinor === null ? '' : joinLabel(label, amount));

  if (cashVarianceMinor === null) {
    return (
      <View style={styles.variance}>
        <Text variant="secondary" color="textSecondary" numberOfLines={2} style={styles.label}>
          {t('cashCount.prompt')}
        </Text>
      </View>
    );
  }
  const color = getVarianceColor(cashVarianceMinor);
  return (
    <View
      accessible
      role="group"
      aria-label={joinLabel(label, amount)}
      style={[styles.variance, styles[color]]}
    >
      <Text variant="bodyStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <AmountText text={amount} variant="title" color={color} maxWidth={180} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  variance: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.key,
    backgroundColor: colors.surfaceVariant,
  },
  label: { flex: 1 },
  primaryText: { backgroundColor: colors.primaryTint },
  error: { backgroundColor: colors.errorTint },
  warning: { backgroundColor: colors.warningTint },
}));
