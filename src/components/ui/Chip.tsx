import { radius, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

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
}));
