import { Dimensions } from 'react-native';
import { typography } from '../src/theme/typography';

/**
 * Imitates the phone's text size setting, which react-native-web does not implement. Amounts and
 * seller dots are left out, because they size their own text.
 */
export function applyFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  const style = document.createElement('style');
  style.textContent = Object.values(typography)
    .map(
      ({ fontSize, lineHeight }) =>
        `[style*='font-size: ${fontSize}px; line-height: ${lineHeight}px']:not([class*='fontVariant']) {
          font-size: ${fontSize * fontScale}px !important;
          line-height: ${lineHeight * fontScale}px !important;
        }`,
    )
    .join('\n');
  document.head.append(style);
}
