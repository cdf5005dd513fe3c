import { SELLER_COLORS } from '../domain/sellerColors';
import { darkColors, lightColors } from './colors';
import { getSellerShades } from './sellerPalette';

/** The relative luminance of WCAG 2. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

// The browser's contrast check cannot judge a gradient, and meets only some seller colors.
describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (colorScheme, colors) => {
  it.each(['headerStart', 'headerEnd'])(
    'has a contrast of 4.5 for header text on %s',
    background => {
      expect(calculateContrast(colors.onHeader, colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(Object.entries(SELLER_COLORS))('has a contrast of 4.5 on the %s fill', (_name, color) => {
    const { fill, onFill } = getSellerShades(color, colorScheme);
    expect(calculateContrast(fill, onFill)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries(SELLER_COLORS))('has a contrast of 4.5 on the %s tint', (_name, color) => {
    const { tint, onTint } = getSellerShades(color, colorScheme);
    expect(calculateContrast(tint, onTint)).toBeGreaterThanOrEqual(4.5);
  });
});
