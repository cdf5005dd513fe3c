import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { FittedAmount } from '../money/AmountText';
import { Card } from './Card';
import { IconCircle, type IconName } from './Icon';
import { SecondaryText } from './Text';
import { joinLabel } from './joinLabel';

/** A longer value would shrink below a legible size beside the icon. */
const MAX_LENGTH_WITH_ICON = 11;

interface StatCardProps {
  icon: IconName;
  label: string;
  value: string;
}

export function StatCard({ icon, label, value }: StatCardProps) {
  return (
    <Card style={styles.card}>
      {value.length <= MAX_LENGTH_WITH_ICON && <IconCircle name={icon} />}
      <View accessible role="group" aria-label={joinLabel(label, value)} style={styles.texts}>
        <SecondaryText numberOfLines={2}>{label}</SecondaryText>
        <FittedAmount text={value} variant="title" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  texts: { flex: 1 },
});
