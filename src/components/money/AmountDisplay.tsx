import type { ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, Text } from 'react-native';
import { countUntypedCharacters } from '../../domain/amountEntry';
import { useMoney } from '../../i18n/hooks';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useContentWidth } from '../hooks/useContentWidth';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { joinLabel } from '../ui/joinLabel';
import { AmountText } from './AmountText';
import type { AmountInput } from './useAmountInput';

interface AmountDisplayProps {
  /** The accessible name of the amount. */
  label: string;
  input: AmountInput;
  isError?: boolean;
  /** Shown beside the amount, in at most a third of the width. */
  accessory?: ReactNode;
}

/** The amount being typed, with its untyped decimals dimmed. A tap brings back the keypad. */
export function AmountDisplay({ label, input, isError = false, accessory }: AmountDisplayProps) {
  const colors = useColors();
  const money = useMoney();
  const isShortWindow = useIsShortWindow();
  const width = useContentWidth();
  const text = money.format(input.amountMinor ?? 0);
  const digitsEnd = text.search(/\D*$/);
  const typedEnd = digitsEnd - countUntypedCharacters(input.entry, money.decimals);
  const typedColor = input.amountMinor === null ? 'textSecondary' : 'text';
  useAnnouncement(input.amountMinor === null ? '' : text);

  return (
    <Pressable
      role="group"
      aria-label={joinLabel(label, text)}
      onPress={Keyboard.dismiss}
      style={styles.display}
    >
      <AmountText
        text={text}
        variant={isShortWindow ? 'amountLarge' : 'amountMain'}
        color={isError ? 'error' : typedColor}
        maxWidth={accessory ? width * 0.62 : width}
      >
        {text.slice(0, typedEnd)}
        <Text style={{ color: colors.textSecondary }}>{text.slice(typedEnd, digitsEnd)}</Text>
        {text.slice(digitsEnd)}
      </AmountText>
      {accessory}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  display: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
