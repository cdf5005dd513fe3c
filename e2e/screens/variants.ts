const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 16 } };
const TABLET = { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } };

function createVariant(
  device: typeof PHONE,
  locale: string,
  colorScheme: 'light' | 'dark',
  fontScale = 1,
) {
  return {
    options: { viewport: device.viewport, locale, colorScheme },
    insets: device.insets,
    fontScale,
  };
}

export const VARIANTS = {
  light: createVariant(PHONE, 'en-US', 'light'),
  dark: createVariant(PHONE, 'en-US', 'dark'),
  'small-german': createVariant(SMALL_PHONE, 'de-DE', 'light'),
  'large-text-german': createVariant(SMALL_PHONE, 'de-DE', 'light', 1.3),
  'small-french': createVariant(SMALL_PHONE, 'fr-FR', 'light'),
  'small-spanish': createVariant(SMALL_PHONE, 'es-ES', 'light'),
  tablet: createVariant(TABLET, 'en-US', 'light'),
};

export type Variant = ReturnType<typeof createVariant>;
