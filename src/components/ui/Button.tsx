import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radius, sizes, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { joinLabel } from './joinLabel';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primaryText' },
  neutral: { background: 'surfaceVariant', foreground: 'text' },
  danger: { background: 'errorTint', foreground: 'error' },
  destructive: { background: 'error', foreground: 'onError' },
  disabled: { background: 'border', foreground: 'textSecondary' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  /** Added to the accessible name, to tell buttons with the same label apart. */
  labelSuffix?: string;
  onPress(): void;
  variant?: Exclude<keyof typeof VARIANT_COLORS, 'disabled'>;
  icon?: IconName;
  isSmall?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** The button's share of the width of a row. */
  flex?: number;
  /** The width ignores the label, so the button stays in place when the label changes. */
  isEvenWidth?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  labelSuffix,
  onPress,
  variant = 'primary',
  icon,
  isSmall = false,
  isDisabled = false,
  isBusy = false,
  flex,
  isEvenWidth = false,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      label={joinLabel(label, labelSuffix)}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isSmall && styles.small,
        flex !== undefined && [styles.flexible, { flexGrow: flex }],
        isEvenWidth && styles.evenWidth,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} color={foreground} />}
      <Text
        variant={isSmall ? 'chip' : 'button'}
        color={foreground}
        align="center"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 24,
  isDisabled,
}: IconButtonProps) {
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={styles.iconButton}>
      <Icon name={icon} size={size} color={isDisabled ? 'outline' : color} />
    </Touchable>
  );
}

interface TextButtonProps {
  label: string;
  onPress(): void;
  color?: ColorName;
  /** Whether a parent's gesture can interrupt the press. */
  cancelable?: boolean;
}

export function TextButton({ label, color = 'primaryText', ...props }: TextButtonProps) {
  return (
    <Touchable label={label} style={styles.textButton} {...props}>
      <Text variant="chip" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  small: { minHeight: sizes.touchTarget, borderRadius: radius.key },
  // Starting from the label's width lets a long translation take space from its neighbor.
  flexible: { flexShrink: 1, flexBasis: 'auto', minWidth: '30%' },
  evenWidth: { flexBasis: 0 },
  label: { flexShrink: 1 },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  textButton: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
});
