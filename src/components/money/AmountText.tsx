import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { typography } from '../../theme/typography';
import { useFontScale } from '../../theme/fontScale';
import { Text, type TextProps } from '../ui/Text';

const DEFAULT_MAX_WIDTH = 140;

/** Returns an upper bound of the width of `text` in Inter Bold with tabular figures, in ems. */
function estimateWidthInEms(text: string): number {
  const narrowCount = text.match(/[\s.,'’]/g)?.length ?? 0;
  const digitCount = text.match(/[\d$€£¥]/g)?.length ?? 0;
  return narrowCount * 0.31 + digitCount * 0.7 + (text.length - narrowCount - digitCount) * 0.76;
}

interface AmountTextProps extends Pick<TextProps, 'variant' | 'color' | 'align' | 'style'> {
  text: string;
  maxWidth?: number;
  isStruck?: boolean;
  /** A styled rendering of `text`. */
  children?: ReactNode;
}

/**
 * An amount on one line, which shrinks to fit `maxWidth`. The size is calculated, so the line
 * height stays the same and nothing around it moves.
 */
export function AmountText({
  text,
  variant = 'heading',
  maxWidth = DEFAULT_MAX_WIDTH,
  isStruck = false,
  style,
  children = text,
  ...props
}: AmountTextProps) {
  const fontScale = useFontScale();
  const { fontSize, lineHeight } = typography[variant];
  const size = {
    fontSize: Math.min(fontSize * fontScale, maxWidth / estimateWidthInEms(text)),
    lineHeight: lineHeight * fontScale,
  };
  return (
    <Text
      variant={variant}

      numberOfLines={1}
      style={[styles.amount, isStruck && styles.struck, size, style]}
      {...props}
    >
      {children}
    </Text>
  );
}

/** An `AmountText` that fits the width of its parent. */
export function FittedAmount(props: Omit<AmountTextProps, 'maxWidth'>) {
  const [width, setWidth] = useState(0);
  return (
    <View style={styles.container} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <AmountText {...props} maxWidth={width || Infinity} />
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
  container: { alignSelf: 'stretch' },
});
