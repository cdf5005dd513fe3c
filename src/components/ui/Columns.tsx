import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';

/** Lays out cards, fields or buttons side by side. */
export function Columns({ children }: { children: ReactNode }) {
  return <View style={styles.columns}>{children}</View>;
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.sm },
});
