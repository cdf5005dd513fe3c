import { View } from 'react-native';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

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
