import { View } from 'react-native';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { joinLabel } from '../ui/joinLabel';
import { FittedAmount } from './AmountText';

const TONE_COLORS = { neutral: 'textSecondary', success: 'primaryText', error: 'error' } as const;

interface AmountBoxProps {
  label: string;
  amount: string;
  tone?: keyof typeof TONE_COLORS;
  /** The color of the amount in a neutral box. */
  amountColor?: 'text' | 'textSecondary' | 'error';
  /** Makes the box one of several that can receive the keypad's input. */
  selection?: { isSelected: boolean; onSelect(): void };
}

export function AmountBox({
  label,
  amount,
  tone = 'neutral',
  amountColor = 'text',
  selection,
}: AmountBoxProps) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const style = [
    styles.box,
    styles[tone],
    isShortWindow && styles.shortBox,
    selection?.isSelected && styles.selected,
  ];
  const content = (
    <>
      <Text variant="secondary" color={TONE_COLORS[tone]} numberOfLines={2}>
        {label}
      </Text>
      <FittedAmount
        text={amount}
        variant={isShortWindow ? 'amountSmall' : 'amount'}
        color={tone === 'neutral' ? amountColor : TONE_COLORS[tone]}
      />
    </>
  );
  return selection ? (
    <Touchable
      role="radio"
      aria-checked={selection.isSelected}
      label={joinLabel(label, amount)}
      onPress={selection.onSelect}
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

const useStyles = createThemedStyles(colors => ({
  box: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.md - spacing.xxs,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  shortBox: { paddingVertical: spacing.xs },
  neutral: { backgroundColor: colors.surfaceVariant },
  success: { backgroundColor: colors.primaryTint },
  error: { backgroundColor: colors.errorTint },
  selected: { borderColor: colors.primary },
}));
