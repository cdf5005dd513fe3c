import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { SecondaryText, Text } from '../ui/Text';

export interface FieldTexts {
  label: string;
  /** Hides the label from view; it remains the accessible name of the control. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control and the hint or error beneath it. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldTexts & { children: ReactNode }) {
  useAnnouncement(error ?? '');
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="secondaryStrong">{label}</Text>}
      {children}
      {error !== undefined && (
        <SecondaryText role="alert" color="error">
          {error}
        </SecondaryText>
      )}
      {error === undefined && hint !== undefined && <SecondaryText>{hint}</SecondaryText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + spacing.xxs },
});

/** The outline that text fields and select fields share. */
export const useFieldBoxStyles = createThemedStyles(colors => ({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  disabled: { backgroundColor: colors.surfaceVariant },
}));
