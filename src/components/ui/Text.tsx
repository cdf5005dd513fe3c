import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { MAX_CONTROL_FONT_SCALE, MAX_FONT_SCALE, useFontScale } from '../../theme/fontScale';
import { useColors } from '../../theme/theme';
import { typography, type TextVariant } from '../../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/**
 * Follows the system text size, with a lower limit when `numberOfLines` restricts its space. The
 * scale is applied here, because Android's `maxFontSizeMultiplier` does not limit the line height.
 */
export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const colors = useColors();
  const fontScale = useFontScale(props.numberOfLines ? MAX_CONTROL_FONT_SCALE : MAX_FONT_SCALE);
  const { fontFamily, fontSize, lineHeight } = typography[variant];
  const variantStyle = {
    fontFamily,
    fontSize: fontSize * fontScale,
    lineHeight: lineHeight * fontScale,
    color: colors[color],
    textAlign: align,
  };
  return <NativeText allowFontScaling={false} style={[variantStyle, style]} {...props} />;
}

export function SecondaryText(props: TextProps) {
  return <Text variant="secondary" color="textSecondary" {...props} />;
}
