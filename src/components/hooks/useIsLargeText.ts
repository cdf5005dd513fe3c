import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.15;

/** True when the system text size needs the layouts that leave more room for each word. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
