import { View } from 'react-native';
import { radius, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

/** One of a set of exclusive filters. */
export function Chip({ label, isSelected, onPress }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <Text variant="chip" color={isSelected ? 'onPrimary' : 'text'} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

export function Badge({ label, icon }: { label: string; icon?: IconName }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      {icon && <Icon name={icon} size={15} color="primaryText" />}
      <Text variant="secondaryStrong" color="primaryText" numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md - spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
}));
