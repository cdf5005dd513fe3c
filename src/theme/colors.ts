export const lightColors = {
  background: '#F3F4F6',
  surface: '#FFFFFF',
  surfaceVariant: '#F3F4F6',
  border: '#E5E7EB',
  outline: '#9CA3AF',
  text: '#111827',
  textSecondary: '#4B5563',
  primary: '#15803D',
  onPrimary: '#FFFFFF',
  primaryTint: '#DCFCE7',
  primaryText: '#166534',
  error: '#B91C1C',
  onError: '#FFFFFF',
  errorTint: '#FEE2E2',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  headerStart: '#14532D',
  headerEnd: '#15803D',
  onHeader: '#FFFFFF',
  /** The background of toasts and count badges, with the colors that are legible on it. */
  inverseSurface: '#111827',
  onInverse: '#FFFFFF',
  inversePrimary: '#4ADE80',

  switchThumb: '#FFFFFF',
  scrim: 'rgba(11, 15, 25, 0.55)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0B0B0D',
  surface: '#1F1F23',
  surfaceVariant: '#2D2D30',
  border: '#3A3A3D',
  outline: '#71717A',
  text: '#FFFFFF',
  textSecondary: '#B4B4BC',
  primary: '#4ADE80',
  onPrimary: '#052E16',
  primaryTint: '#14351F',
  primaryText: '#86EFAC',
  error: '#FCA5A5',
  onError: '#431A1A',
  errorTint: '#431A1A',
  warning: '#FCD34D',
  warningTint: '#3D2E0C',
  headerStart: '#0A2E18',
  headerEnd: '#166534',
  onHeader: '#FFFFFF',
  inverseSurface: '#FFFFFF',
  onInverse: '#111827',
  inversePrimary: '#15803D',

  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** The colors of the logo and the launch screen, which are the same in both themes. */
export const brandColors = { green: '#15803D', white: '#FFFFFF' };
