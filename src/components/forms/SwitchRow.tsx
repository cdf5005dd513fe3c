import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { joinLabel } from '../ui/joinLabel';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control, which makes a larger touch target than the switch alone. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={joinLabel(rowProps.title, rowProps.subtitle)}
      onPress={() => onChange(!value)}
    >
      <Row
        {...rowProps}
        trailing={
          <View aria-hidden style={[styles.track, value && styles.checkedTrack]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 52,
    padding: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 28, height: 28, borderRadius: radius.pill, backgroundColor: colors.switchThumb },
}));
