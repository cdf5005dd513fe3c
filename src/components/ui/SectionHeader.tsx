import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { SecondaryText, Text } from './Text';

export function SectionHeader({ title, detail }: { title: string; detail?: string }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {detail !== undefined && <SecondaryText>{detail}</SecondaryText>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
});
