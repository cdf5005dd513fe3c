import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import {
  MAX_CONTROL_FONT_SCALE,
  MAX_FONT_SCALE,
  typography,
  type TextVariant,
} from '../../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Text that is limited to `numberOfLines` sits in a control, so it scales less than running text. */
export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={props.numberOfLines ? MAX_CONTROL_FONT_SCALE : MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

export function SecondaryText(props: TextProps) {
  return <Text variant="secondary" color="textSecondary" {...props} />;
}
