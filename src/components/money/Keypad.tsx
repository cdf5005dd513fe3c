import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KeypadKey } from '../../domain/amountEntry';
import { useMoney } from '../../i18n/hooks';
import { radius, shrinkFirst, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
] as const;

const KEY_GAP = spacing.sm - spacing.xxs;
const getKeypadHeight = (keyHeight: number) => 4 * keyHeight + 3 * KEY_GAP;

interface TextKeyProps {
  label: string;
  onPress(): void;
}

interface KeypadProps {
  onKeyPress(key: KeypadKey): void;
  /** Replaces the decimal key. */
  cornerKey?: TextKeyProps;
}

export function Keypad({ onKeyPress, cornerKey }: KeypadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { decimals, decimalSeparator } = useMoney();
  const decimalKey = {
    label: decimals === 0 ? '00' : decimalSeparator,
    onPress: () => onKeyPress(decimals === 0 ? '00' : '.'),
  };
  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(digit => (
            <TextKey key={digit} label={digit} onPress={() => onKeyPress(digit)} />
          ))}
        </View>
      ))}
      <View style={styles.row}>
        <TextKey {...(cornerKey ?? decimalKey)} />
        <TextKey label="0" onPress={() => onKeyPress('0')} />
        <Touchable
          label={t('keypad.backspace')}
          onPress={() => onKeyPress('backspace')}
          onLongPress={() => onKeyPress('clear')}
          accessibilityActions={[{ name: 'clear', label: t('common.clear') }]}
          onAccessibilityAction={() => onKeyPress('clear')}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={24} color="text" />
        </Touchable>
      </View>
    </View>
  );
}

function TextKey({ label, onPress }: TextKeyProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.key}>
      <Text variant={label.length > 2 ? 'button' : 'key'} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  keypad: {
    height: getKeypadHeight(sizes.button),
    minHeight: getKeypadHeight(sizes.touchTarget),
    // The keys shrink to `minHeight` before the rest of the sheet has to scroll.
    ...shrinkFirst,
    gap: KEY_GAP,
  },
  row: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.key,
    backgroundColor: colors.surfaceVariant,
  },
}));
