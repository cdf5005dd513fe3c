import { StyleSheet, View } from 'react-native';
import { getSellerBadgeText } from '../../domain/sellers';
import type { Seller } from '../../domain/types';
import { radius } from '../../theme/metrics';
import { useSellerShades } from '../../theme/theme';
import { Text } from './Text';

/** The font size as a fraction of the diameter, by the length of the text. */
const FONT_RATIOS = [0.46, 0.46, 0.42, 0.38, 0.3];

interface SellerDotProps {
  seller: Pick<Seller, 'name' | 'color'>;
  size?: number;
  /** Adds a ring, for a dot on the seller's own color. */
  isOutlined?: boolean;
}

export function SellerDot({ seller, size = 40, isOutlined = false }: SellerDotProps) {
  const { fill, onFill } = useSellerShades(seller.color);
  const text = getSellerBadgeText(seller.name);
  const fontSize = Math.min(size * (FONT_RATIOS[text.length] ?? 0.3), 16);
  return (
    <View
      aria-hidden
      style={[
        styles.dot,
        { width: size, height: size, backgroundColor: fill, borderColor: onFill },
        isOutlined && styles.outlined,
      ]}
    >
      <Text
        variant="heading"

        style={{ color: onFill, fontSize, lineHeight: Math.round(fontSize * 1.25) }}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  outlined: { borderWidth: 1.5 },
});
