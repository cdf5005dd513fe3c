import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { radius, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { typography } from '../../theme/typography';
import { MAX_CONTROL_FONT_SCALE } from '../../theme/fontScale';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';
import { joinLabel } from '../ui/joinLabel';

interface QuantityStepperProps {
  quantity: number;
  onChange(quantity: number): void;
  /** The item's description, added to the buttons' accessible names. */
  itemName?: string;
  /** The quantity can also be typed: empty is 0, and anything but digits is NaN. Minus stops at 1. */
  isEditable?: boolean;
}

export function QuantityStepper({
  quantity,
  onChange,
  itemName,
  isEditable,
}: QuantityStepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        size={20}
        color="text"
        label={joinLabel(t('quantity.decrease'), itemName)}
        isDisabled={isEditable && quantity <= 1}
        onPress={() => onChange(quantity - 1)}
      />
      {isEditable ? (
        <TextInput
          aria-label={t('quantity.label')}
          value={quantity === 0 ? '' : String(quantity)}
          onChangeText={text => onChange(/^\s*\d*\s*$/.test(text) ? Number(text) : NaN)}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.input}
        />
      ) : (
        <Text variant="heading" align="center" numberOfLines={1} style={styles.quantity}>
          {quantity}
        </Text>
      )}
      <IconButton
        icon="plus"
        size={20}
        color="text"
        label={joinLabel(t('quantity.increase'), itemName)}
        onPress={() => onChange(quantity + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  quantity: { minWidth: 20, marginHorizontal: -spacing.sm, pointerEvents: 'none' },
  input: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginHorizontal: -spacing.sm,
    padding: 0,
    textAlign: 'center',
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    color: colors.text,
  },
}));
