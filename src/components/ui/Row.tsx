import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { sizes, spacing } from '../../theme/metrics';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AmountText } from '../money/AmountText';
import { Icon, type IconName } from './Icon';
import { SecondaryText, Text } from './Text';
import { Touchable } from './Touchable';
import { joinLabel } from './joinLabel';

interface RowProps {
  title: string;
  titleColor?: ColorName;
  titleLineCount?: number;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Secondary text at the end of the row, such as a setting's current choice. */
  value?: string;
  amount?: string;
  onPress?(): void;
  hasChevron?: boolean;
  /** Makes the row one of a set of exclusive choices. */
  isChecked?: boolean;
  /** Added to the accessible name, for information that `trailing` shows without text. */
  labelSuffix?: string;
}

export function Row({
  title,
  titleColor,
  titleLineCount = 2,
  subtitle,
  leading,
  trailing,
  value,
  amount,
  onPress,
  isChecked,
  hasChevron = onPress !== undefined && isChecked === undefined,
  labelSuffix,
}: RowProps) {
  const isValueStacked = useIsLargeText();
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={titleLineCount}>
          {title}
        </Text>
        {subtitle !== undefined && <SecondaryText>{subtitle}</SecondaryText>}
        {value !== undefined && isValueStacked && <SecondaryText>{value}</SecondaryText>}
      </View>
      {trailing}
      {value !== undefined && !isValueStacked && (
        <Text
          variant="detail"
          color="textSecondary"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {amount !== undefined && <AmountText text={amount} />}
      {isChecked && <Icon name="check" color="primaryText" />}
      {hasChevron && <Chevron />}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      label={joinLabel(title, subtitle, value, amount, labelSuffix)}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

interface AmountRowProps {
  label: string;
  amount: string;
  leading?: ReactNode;
  isTotal?: boolean;
  isDense?: boolean;
  action?: { icon: IconName; label: string; onPress(): void };
}

/** One line of a calculation. */
export function AmountRow({ label, amount, leading, isTotal, isDense, action }: AmountRowProps) {
  const style = [styles.row, isDense ? styles.denseRow : styles.amountRow];
  const content = (
    <>
      {leading}
      <Text variant={isTotal ? 'heading' : 'body'} style={styles.texts}>
        {label}
      </Text>
      <AmountText text={amount} variant={isTotal ? 'heading' : 'bodyStrong'} />
      {action && <Icon name={action.icon} size={20} />}
    </>
  );
  return action ? (
    <Touchable
      label={joinLabel(label, amount, action.label)}
      onPress={action.onPress}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={joinLabel(label, amount)} style={style}>
      {content}
    </View>
  );
}

export function Chevron() {
  return (
    <View style={styles.chevron}>
      <Icon name="chevron-right" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  amountRow: { minHeight: 48 },
  denseRow: { minHeight: 40, paddingVertical: spacing.xs },
  texts: { flex: 1 },
  value: { maxWidth: '40%' },
  chevron: { marginHorizontal: -spacing.xs - spacing.xxs },
});
