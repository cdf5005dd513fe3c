import { AmountText } from '../../../components/money/AmountText';
import { Chevron } from '../../../components/ui/Row';
import { SecondaryText } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { joinLabel } from '../../../components/ui/joinLabel';
import { radius, spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';

interface CartNoticeProps {
  label: string;
  value: string;
  isError?: boolean;
  onPress(): void;
}

/** The tappable row above the cart's total. */
export function CartNotice({ label, value, isError = false, onPress }: CartNoticeProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={joinLabel(label, value)}
      onPress={onPress}
      style={[styles.notice, isError && styles.errorNotice]}
    >
      <SecondaryText
        color={isError ? 'error' : 'textSecondary'}
        numberOfLines={3}
        style={styles.label}
      >
        {label}
      </SecondaryText>
      <AmountText text={value} color={isError ? 'error' : 'text'} maxWidth={180} />
      <Chevron />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceVariant,
  },
  errorNotice: { backgroundColor: colors.errorTint },
  label: { flex: 1 },
}));
