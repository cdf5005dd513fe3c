import { SELLER_COLOR_NAMES, SELLER_COLORS, type SellerColorName } from '../domain/sellerColors';

interface Tint {
  tint: string;
  onTint: string;
}

const WHITE = '#FFFFFF';
const DARK = '#111827';

const createTint = (tint: string, onTint: string): Tint => ({ tint, onTint });

// prettier-ignore
const PALETTE: Record<SellerColorName, { onFill: string; light: Tint; dark: Tint }> = {
  blue:   { onFill: WHITE, light: createTint('#DBEAFE', '#1E40AF'), dark: createTint('#172A54', '#93C5FD') },
  red:    { onFill: WHITE, light: createTint('#FEE2E2', '#991B1B'), dark: createTint('#4A1717', '#FCA5A5') },
  yellow: { onFill: DARK,  light: createTint('#FEF3B4', '#713F12'), dark: createTint('#423608', '#FDE047') },
  violet: { onFill: WHITE, light: createTint('#E9E2FE', '#5B21B6'), dark: createTint('#2F1B57', '#C4B5FD') },
  teal:   { onFill: DARK,  light: createTint('#CCFBF1', '#115E59'), dark: createTint('#0C3B37', '#5EEAD4') },
  orange: { onFill: DARK,  light: createTint('#FFE6C7', '#9A3412'), dark: createTint('#4A2510', '#FDBA74') },
  pink:   { onFill: DARK,  light: createTint('#FCE0F0', '#9D174D'), dark: createTint('#4A1731', '#F9A8D4') },
  green:  { onFill: WHITE, light: createTint('#D3F8DF', '#166534'), dark: createTint('#12381F', '#86EFAC') },
  sky:    { onFill: DARK,  light: createTint('#E0F2FE', '#075985'), dark: createTint('#0E3347', '#7DD3FC') },
  brown:  { onFill: WHITE, light: createTint('#F0E2D3', '#78350F'), dark: createTint('#3B2412', '#E4BC95') },
  lime:   { onFill: DARK,  light: createTint('#ECFCCB', '#3F6212'), dark: createTint('#28380C', '#BEF264') },
  slate:  { onFill: WHITE, light: createTint('#E2E8F0', '#334155'), dark: createTint('#272F3C', '#CBD5E1') },
};

export interface SellerShades extends Tint {
  fill: string;
  onFill: string;
}

/** Returns the shades of a stored seller `color`. A color outside the palette is drawn in slate. */
export function getSellerShades(color: string, colorScheme: 'light' | 'dark'): SellerShades {
  const name = SELLER_COLOR_NAMES.find(candidate => SELLER_COLORS[candidate] === color) ?? 'slate';
  return { fill: SELLER_COLORS[name], onFill: PALETTE[name].onFill, ...PALETTE[name][colorScheme] };
}
