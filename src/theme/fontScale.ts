import { createContext, useContext } from 'react';

/** Limits of the system text size: for running text, and for text in a space of fixed size. */
export const MAX_FONT_SCALE = 2;
export const MAX_CONTROL_FONT_SCALE = 1.3;

/** The system text size. A context spares every `Text` its own window subscription. */
export const FontScaleContext = createContext(1);

export function useFontScale(maxFontScale = MAX_CONTROL_FONT_SCALE): number {
  return Math.min(useContext(FontScaleContext), maxFontScale);
}
