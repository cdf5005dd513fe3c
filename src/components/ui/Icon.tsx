import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radius } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A color outside the theme, such as a seller's. Replaces `color`. */
  customColor?: string;
}

export function Icon({ name, size = 22, color = 'textSecondary', customColor }: IconProps) {
  const colors = useColors();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={customColor ?? colors[color]} />
  );
}

interface IconCircleProps {
  name: IconName;
  size?: number;
  isError?: boolean;
}

export function IconCircle({ name, size = 40, isError = false }: IconCircleProps) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isError && styles.errorCircle, { width: size, height: size }]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={isError ? 'error' : 'primaryText'} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  errorCircle: { backgroundColor: colors.errorTint },
}));
