import { useContext, useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { useGuardedPress } from './useGuardedPress';
import { IsClosingContext } from './OverlayProvider';

interface ScrimProps {
  onPress(): void;
  children?: ReactNode;
}

/** Dims the screen behind an overlay, and fades in and out together with `children`. */
export function Scrim({ onPress, children }: ScrimProps) {
  const colors = useColors();
  const isClosing = useContext(IsClosingContext);
  const handlePress = useGuardedPress(onPress);
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withTiming(isClosing ? 0 : 1, { duration: MOTION_DURATION_MS }));
  }, [isClosing, opacity]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={handlePress}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      {children}
    </Animated.View>
  );
}
