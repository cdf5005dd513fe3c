import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useGuardedPress } from '../overlays/useGuardedPress';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. It starts with the visible text, for voice control. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a name and press feedback. */
export function Touchable({ label, role = 'button', style, onPress, ...props }: TouchableProps) {
  const handlePress = useGuardedPress(onPress);
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
