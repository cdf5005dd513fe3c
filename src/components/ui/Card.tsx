import { Children, Fragment, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, shadows, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** Renders each child as a row, with dividers between them. */
export function DividedRows({ children }: { children: ReactNode }) {
  return Children.toArray(children).map((row, index) => (
    <Fragment key={index}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));
}

/** A card of divided rows. `isInset` tints it for use on a sheet. */
export function RowCard({ children, isInset = false }: { children: ReactNode; isInset?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[isInset ? styles.inset : styles.card, styles.rows]}>
      <DividedRows>{children}</DividedRows>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { borderRadius: radius.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  inset: { borderRadius: radius.card, backgroundColor: colors.surfaceVariant },
  padded: { padding: spacing.lg, gap: spacing.md },
  rows: { paddingHorizontal: spacing.lg },
  divider: { height: 1, backgroundColor: colors.border },
}));
