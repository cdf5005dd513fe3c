import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { Button } from './Button';
import { IconCircle, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon?: IconName;
  /** Replaces the icon. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  isError?: boolean;
  action?: { label: string; icon?: IconName; onPress(): void };
}

/** Explains an empty or failed view and offers the next step. */
export function EmptyState({
  icon,
  illustration,
  title,
  message,
  isError,
  action,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        {icon ? <IconCircle name={icon} size={72} isError={isError} /> : illustration}
      </View>
      <Text role="heading" variant={illustration ? 'amountSmall' : 'title'} align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function LoadingState({ message }: { message: string }) {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={message} size="large" color={colors.primary} />
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  illustration: { marginBottom: spacing.sm },
  message: { maxWidth: 320 },
  action: { minWidth: 240, marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
