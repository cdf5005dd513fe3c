import { View } from 'react-native';
import { radius, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { useFontScale } from '../../theme/fontScale';
import { useContentWidth } from '../hooks/useContentWidth';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { AmountInput } from './useAmountInput';

/** The width of one character of a label, and the padding of its key, in points. */
const CHARACTER_WIDTH = 9.5;
const KEY_PADDING = 12;

interface AmountShortcut {
  label: string;
  amountMinor: number;
}

/** Returns the leading `shortcuts` that fit in a row of `rowWidth`; at least one. */
function takeFittingShortcuts(shortcuts: AmountShortcut[], rowWidth: number, fontScale: number) {
  let usedWidth = 0;
  return shortcuts.filter(({ label }, index) => {
    usedWidth += label.length * CHARACTER_WIDTH * fontScale + KEY_PADDING;
    return index === 0 || usedWidth <= rowWidth;
  });
}

interface AmountShortcutsProps {
  shortcuts: AmountShortcut[];
  input: AmountInput;
}

export function AmountShortcuts({ shortcuts, input }: AmountShortcutsProps) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();

  const rowWidth = useContentWidth();
  const fontScale = useFontScale();
  return (
    <View style={[styles.row, isShortWindow && styles.shortRow]}>
      {takeFittingShortcuts(shortcuts, rowWidth, fontScale).map(({ label, amountMinor }) => {
        const isSelected = input.entry.isPreset && input.amountMinor === amountMinor;
        return (
          <Touchable
            key={label}
            label={label}
            accessibilityState={{ selected: isSelected }}
            onPress={() => input.setAmount(amountMinor)}
            style={[styles.shortcut, isSelected && styles.selectedShortcut]}
          >
            <Text variant="chip" color={isSelected ? 'onPrimary' : 'primaryText'} numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { height: 48, flexDirection: 'row', gap: spacing.sm - spacing.xxs },
  shortRow: { height: sizes.touchTarget },
  shortcut: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.key,
    backgroundColor: colors.primaryTint,
  },
  selectedShortcut: { backgroundColor: colors.primary },
}));
