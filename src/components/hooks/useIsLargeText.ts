import { useFontScale } from '../../theme/fontScale';

const LARGE_FONT_SCALE = 1.15;

/** True when the system text size needs the layouts that leave more room for each word. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
