import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';

/** Returns the width inside the padding of a screen or sheet. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, sizes.maxContentWidth) - 2 * spacing.lg;
}
