import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface BannerProps {
  message: string;
  tone?: 'warning' | 'error';
  onDismiss?(): void;
}

export function Banner({ message, tone = 'warning', onDismiss }: BannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="alert" style={[styles.banner, styles[tone]]}>
      <Icon name="alert-circle-outline" size={20} color={tone} />
      <Text variant="secondary" color={tone} style={styles.message}>
        {message}
      </Text>
      {onDismiss && (
        <IconButton
          icon="close"
          size={20}
          color={tone}
          label={t('common.close')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
  },
  warning: { backgroundColor: colors.warningTint },
  error: { backgroundColor: colors.errorTint },
  message: { flex: 1, paddingVertical: spacing.md - spacing.xxs },
}));
