import { StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '../../../components/hooks/useIsShortWindow';
import { IconCircle } from '../../../components/ui/Icon';
import { SecondaryText, Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/metrics';

export function EmptyCart({ title, message }: { title: string; message: string }) {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.empty}>
      {!isShortWindow && <IconCircle name="cart-outline" size={44} />}
      <Text variant="bodyStrong" align="center" numberOfLines={2}>
        {title}
      </Text>
      <SecondaryText align="center" numberOfLines={2}>
        {message}
      </SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
